import { DAY, MINUTE } from '#rules/time.js'
import { prepared } from '../db/prepared.js'
import { findUser } from './records.js'
import { hashSecret, newSecret } from './secrets.js'

export const TOKEN_LIFE = 30 * DAY
// Noting every use would turn each read into a write.
export const USE_NOTED_EVERY = 5 * MINUTE

export const sessionByHash = prepared((db, slot) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('credentials', 'credentials.authUid', 'users.authUid')
    .select(['id', 'users.authUid', 'displayName', 'role', 'language'])
    .select(['active', 'mustChangePassword', 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', '=', slot('tokenHash'))
)

const noteUse = prepared((db, slot) =>
  db
    .updateTable('sessions')
    .set({ lastUsedAt: slot('now') })
    .where('tokenHash', '=', slot('tokenHash'))
)

export async function userOfToken(db, token) {
  const tokenHash = hashSecret(token)
  const [user] = await sessionByHash(db, { tokenHash })
  const now = Date.now()
  if (!user || now - user.lastUsedAt > TOKEN_LIFE) return null
  if (now - user.lastUsedAt > USE_NOTED_EVERY) {
    // The request does not wait for this, and the next one tries again.
    db.write((trx) => noteUse(trx, { tokenHash, now })).catch(() => {})
  }
  return user
}

export async function startSession(trx, userId) {
  const token = newSecret()
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: Date.now() })
    .execute()
  return { token, user: await findUser(trx, userId) }
}

// Ends one of the user's sessions, or all of them when no hash is given.
export async function endSessions(trx, userId, tokenHash) {
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(tokenHash), (query) =>
      query.where('tokenHash', '=', tokenHash)
    )
    .execute()
  await trx
    .updateTable('users')
    .set({ pushEndpoint: null })
    .where('id', '=', userId)
    .execute()
  trx.signal('access', [userId])
}
