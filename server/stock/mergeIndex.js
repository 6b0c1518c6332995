import { sql } from 'kysely'
import { inShortWrites, letOthersWrite } from '../db/shortWrites.js'

const mergeSomePages = sql`insert into "productSearch" ("productSearch", rank) values ('merge', 200)`

const changesSoFar = async (trx) =>
  (await sql`select total_changes() as count`.execute(trx)).rows[0].count

// SQLite's index grows by segments, and a search reads each. Left to itself, it
// would merge them inside one write, for up to half a second.
export async function mergeIndex(db) {
  if (db.engine !== 'sqlite') return
  await letOthersWrite()
  await inShortWrites(db, async (trx) => {
    const before = await changesSoFar(trx)
    await mergeSomePages.execute(trx)
    // FTS5 counts one change if there was nothing to merge.
    return (await changesSoFar(trx)) - before > 1
  })
}
