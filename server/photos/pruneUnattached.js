import { DAY } from '#rules/time.js'

const UNATTACHED_LIFE = 7 * DAY

// An outbox loses nothing by this: it keeps a photo until it is attached, and
// uploads it before each try.
export const pruneUnattached = (db) =>
  db.write((trx) =>
    trx
      .deleteFrom('photos')
      .where('issueId', 'is', null)
      .where('createdAt', '<', Date.now() - UNATTACHED_LIFE)
      .execute()
  )
