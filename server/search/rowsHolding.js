import { holdingWords, wordsOf } from '../db/filters.js'
import { findBySections } from './findBySections.js'
import { lists } from './lists.js'

// With more matches than this, reading the list in its order soon fills a page.
const MOST_PROPOSED = 500

async function proposedIds(db, table, q) {
  const words = wordsOf(q)
  if (words.length === 0) return null
  const ids = await findBySections(db, lists[table], {
    words,
    wanted: MOST_PROPOSED + 1,
  })
  return ids?.length <= MOST_PROPOSED ? ids : null
}

// To select from, in place of a table too long to read through: its rows that hold every word of `q`.
export async function rowsHolding(db, table, q) {
  const ids = await proposedIds(db, table, q)
  // SQL has no empty list. The limit cuts nothing, but makes SQLite start from these rows.
  const onlyProposed = (rows) =>
    rows
      .where(lists[table].id, 'in', [null, ...ids])
      .limit(Number.MAX_SAFE_INTEGER)
  return db
    .selectFrom(table)
    .selectAll()
    .$call(holdingWords('searchText', q))
    .$if(Boolean(ids), onlyProposed)
    .as(table)
}
