import { holdingWords, wordsOf } from './filters.js'

const keyOfTable = { auditLog: 'seq', bladders: 'id' }
const SHORTEST_INDEXED = 3
// With more matches than this, reading the list in its order soon fills a page.
const MOST_PROPOSED = 500

async function proposedKeys(db, table, q) {
  const words = wordsOf(q).filter(
    (word) => [...word].length >= SHORTEST_INDEXED
  )
  // PostgreSQL turns to its index by itself.
  if (db.engine === 'postgres' || words.length === 0) return null
  const phrases = words.map((word) => `"${word.replaceAll('"', '""')}"`)
  const keys = db
    .selectFrom(`${table}Text`)
    .select('key')
    .where('text', 'match', phrases.join(' '))
  const tooMany = await keys.limit(1).offset(MOST_PROPOSED).executeTakeFirst()
  return tooMany ? null : keys
}

// To select from, in place of a table too long to read through: its rows that hold every word of `q`.
export async function rowsHolding(db, table, q) {
  const keys = await proposedKeys(db, table, q)
  // The limit cuts nothing. It makes SQLite start from these rows, whatever the other filters.
  const onlyProposed = (rows) =>
    rows.where(keyOfTable[table], 'in', keys).limit(Number.MAX_SAFE_INTEGER)
  return db
    .selectFrom(table)
    .selectAll()
    .$call(holdingWords('searchText', q))
    .$if(Boolean(keys), onlyProposed)
    .as(table)
}
