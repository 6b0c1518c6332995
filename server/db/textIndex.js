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

// As `holdingWords`, for a table that is too long to read through.
export async function holdingIndexedWords(db, table, q) {
  const keys = await proposedKeys(db, table, q)
  return (query) =>
    query
      .$call(holdingWords(`${table}.searchText`, q))
      .$if(Boolean(keys), (all) =>
        all.where(`${table}.${keyOfTable[table]}`, 'in', keys)
      )
}
