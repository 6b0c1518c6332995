import { TOKEN_LIFE } from './sessions.js'

export const pruneExpired = (db) =>
  db.write(async (trx) => {
    const now = Date.now()
    for (const table of ['attempts', 'oneTimeCodes']) {
      await trx.deleteFrom(table).where('expiresAt', '<', now).execute()
    }
    await trx
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', now - TOKEN_LIFE)
      .execute()
  })
