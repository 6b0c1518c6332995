import { setImmediate as letOthersRun } from 'node:timers/promises'
import { mapValues, sortBy } from 'es-toolkit'
import { sql } from 'kysely'
import { tierOf } from '#rules/productSearch.js'
import { encodeCursor } from '../db/paging.js'
import { prepared } from '../db/prepared.js'
import { noneHolds } from '../search/findBySections.js'
import { lists } from '../search/lists.js'
import { findInOrder } from './findInOrder.js'
import { hasUnindexed } from './indexProducts.js'
import { isSmall, scopes, searchedColumns, selectScope } from './scopes.js'
import { sqliteQueryOf } from './searchIndex.js'

const LAST_CHARACTER = '\u{10ffff}'
const FURTHER_CANDIDATES = 200

const fromProducts = (db) => db.selectFrom('products')

// A source reads candidates in the order of an index, from the cursor `key` and
// `seq` onwards. So a page costs the same however many products match.
function reader(build) {
  const readIn = mapValues(scopes, (scope) =>
    prepared((db, slot) =>
      build(db, slot).select(searchedColumns).where(scope).limit(slot('limit'))
    )
  )
  return (db, scope, batch) => readIn[scope](db, batch)
}

const equalTo = (column) => ({
  read: reader((db, slot) =>
    fromProducts(db)
      .where(column, '=', slot('value'))
      .where('seq', '!=', slot('seq'))
  ),
  values: (search) => ({ value: search[column] }),
})

const startingWith = (column, searchKey) => ({
  read: reader((db, slot) =>
    fromProducts(db)
      .select(`${column} as key`)
      .where(sql`(${sql.ref(column)}, seq) > (${slot('key')}, ${slot('seq')})`)
      .where(column, '<', slot('end'))
      .orderBy(column)
      .orderBy('seq')
  ),
  values: ({ [searchKey]: start }) =>
    start && { key: start, end: start + LAST_CHARACTER },
})

const alongSqliteIndex = reader((db, slot) =>
  db
    .selectFrom('productSearch')
    .crossJoin('products')
    .whereRef('products.seq', '=', 'productSearch.rowid')
    .where('productSearch', 'match', slot('query'))
    .where('productSearch.rowid', '>', sql`cast(${slot('seq')} as bigint)`)
    .orderBy('productSearch.rowid')
)

async function readHolding(db, scope, { words, seq, limit }) {
  const isIndexed = !(await hasUnindexed(db))
  if (isIndexed && db.engine === 'sqlite') {
    // The index would run through the whole lists of two words that never meet.
    if (words.length > 1 && (await noneHolds(db, lists.productsByName, words)))
      return []
    const query = sqliteQueryOf(words)
    return alongSqliteIndex(db, scope, { query, seq, limit })
  }
  const page = { limit: limit - 1, after: encodeCursor([seq]) }
  const list = 'productsByAge'
  return findInOrder(db, { scope, words, list, page, isIndexed })
}

const holding = (searchKey) => ({
  read: readHolding,
  values: ({ [searchKey]: words }) => words && { words },
})

const sourceOfTier = {
  code: equalTo('codeKey'),
  barcode: equalTo('barcodeKey'),
  codeStart: startingWith('codeKey', 'codeKey'),
  nameStart: startingWith('nameKey', 'phrase'),
  tyreSize: holding('sizeWords'),
  words: holding('words'),
}

export const readIfSmall = async (db, scope) =>
  (await isSmall(db, scope))
    ? sortBy(await selectScope(db, scope).execute(), ['seq'])
    : null

// At least `wanted` products whose best match is in `tier`, if there are as many.
export async function readTier(
  db,
  { search, scope, few },
  tier,
  cursor,
  wanted
) {
  const isInTier = (row) => tierOf(row, search) === tier
  if (few)
    return few.filter((row) => row.seq > (cursor?.seq ?? 0) && isInTier(row))
  const source = sourceOfTier[tier]
  const values = source.values(search)
  if (!values) return []
  const matches = []
  let batch = { seq: 0, ...values, ...cursor, limit: wanted }
  for (;;) {
    const rows = await source.read(db, scope, batch)
    matches.push(...rows.filter(isInTier))
    if (rows.length < batch.limit || matches.length >= wanted) return matches
    const { key, seq } = rows.at(-1)
    const limit = Math.min(batch.limit * 2, FURTHER_CANDIDATES)
    batch = { ...values, key, seq, limit }
    await letOthersRun()
  }
}
