import { setImmediate as letOthersRun } from 'node:timers/promises'
import { mapValues, sortBy } from 'es-toolkit'
import { sql } from 'kysely'
import { tierOf } from '#rules/productSearch.js'
import { prepared } from '../db/prepared.js'
import { productColumns } from './records.js'
import { searchIndexOf } from './searchIndex.js'

const LAST_CHARACTER = '\u{10ffff}'
const FURTHER_CANDIDATES = 200
const SMALL_SCOPE = 1000
const keyColumns = ['seq', 'codeKey', 'barcodeKey', 'nameKey', 'searchText']

const scopes = {
  current: sql`retired = 0`,
  retired: sql`retired = 1`,
  low: sql`"lowSince" is not null`,
}

const fromProducts = (db) => db.selectFrom('products')

// A source reads candidates in the order of an index, from the cursor `key` and
// `seq` onwards. So a page costs the same however many products match.
const reader = (build) =>
  mapValues(scopes, (scope) =>
    prepared((db, slot) =>
      build(db, slot)
        .select([...productColumns, ...keyColumns])
        .where(scope)
        .limit(slot('limit'))
    )
  )

const equalTo = (column) => ({
  read: reader((db, slot) =>
    fromProducts(db)
      .where(column, '=', slot('value'))
      .where('seq', '!=', slot('seq'))
  ),
  values: (_db, search) => ({ value: search[column] }),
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
  values: (_db, { [searchKey]: start }) =>
    start && { key: start, end: start + LAST_CHARACTER },
})

const holding = (searchKey) => ({
  read: reader((db, slot) =>
    searchIndexOf(db)
      .select(db, slot)
      .where(searchIndexOf(db).order, '>', sql`cast(${slot('seq')} as bigint)`)
      .orderBy(searchIndexOf(db).order)
  ),
  values: (db, { [searchKey]: words }) =>
    words && searchIndexOf(db).values(words),
})

const sourceOfTier = {
  code: equalTo('codeKey'),
  barcode: equalTo('barcodeKey'),
  codeStart: startingWith('codeKey', 'codeKey'),
  nameStart: startingWith('nameKey', 'phrase'),
  tyreSize: holding('sizeWords'),
  words: holding('words'),
}

export const selectScope = (db, scope) =>
  fromProducts(db)
    .select([...productColumns, ...keyColumns])
    .where(scopes[scope])

// When few products are low or retired, an index would pass over all the others
// to find them. So these few are read whole.
export async function readIfSmall(db, scope) {
  if (scope === 'current') return null
  const members = fromProducts(db).select('seq').where(scopes[scope])
  const isLarge = await members.limit(1).offset(SMALL_SCOPE).executeTakeFirst()
  return isLarge
    ? null
    : sortBy(await selectScope(db, scope).execute(), ['seq'])
}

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
  const values = source.values(db, search)
  if (!values) return []
  const matches = []
  let batch = { seq: 0, ...values, ...cursor, limit: wanted }
  for (;;) {
    const rows = await source.read[scope](db, batch)
    matches.push(...rows.filter(isInTier))
    if (rows.length < batch.limit || matches.length >= wanted) return matches
    const { key, seq } = rows.at(-1)
    const limit = Math.min(batch.limit * 2, FURTHER_CANDIDATES)
    batch = { ...values, key, seq, limit }
    await letOthersRun()
  }
}
