import { setImmediate as letOthersRun } from 'node:timers/promises'
import { identity, mapValues } from 'es-toolkit'
import { sql } from 'kysely'
import { refusal } from '#rules/errors.js'
import {
  parseSearch,
  rankProducts,
  tierOf,
  tiers,
} from '#rules/productSearch.js'
import { decodeCursor, encodeCursor, readPage } from '../db/paging.js'
import { prepared } from '../db/prepared.js'
import { productColumns, toProduct } from './records.js'
import { searchIndexOf } from './searchIndex.js'

export const productSorts = { code: 'sortKey', name: 'nameKey' }

const LAST_CHARACTER = '\u{10ffff}'
const FURTHER_CANDIDATES = 200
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
        // SQLite prepares a statement anew for each value of a bare limit.
        .limit(sql`${slot('limit')} + 0`)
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

// Up to `wanted` products whose best match is in `tier`.
async function readTier(db, { search, scope }, tier, cursor, wanted) {
  const source = sourceOfTier[tier]
  const values = source.values(db, search)
  if (!values) return []
  const matches = []
  let batch = { seq: 0, ...values, ...cursor, limit: wanted }
  for (;;) {
    const rows = await source.read[scope](db, batch)
    matches.push(...rows.filter((row) => tierOf(row, search) === tier))
    if (rows.length < batch.limit || matches.length >= wanted) return matches
    const { key, seq } = rows.at(-1)
    const limit = Math.min(batch.limit * 2, FURTHER_CANDIDATES)
    batch = { ...values, key, seq, limit }
    await letOthersRun()
  }
}

function readCursor(after) {
  if (!after) return { tier: tiers[0] }
  const [tier, key, seq] = decodeCursor(after, 3)
  if (!tiers.includes(tier)) throw refusal('bad_cursor', { field: 'after' })
  return { tier, cursor: { key, seq } }
}

async function searchProducts(db, request, { limit, after }) {
  const from = readCursor(after)
  const matches = []
  for (const tier of tiers.slice(tiers.indexOf(from.tier))) {
    const cursor = tier === from.tier ? from.cursor : null
    const wanted = limit + 1 - matches.length
    if (wanted <= 0) break
    matches.push(...(await readTier(db, request, tier, cursor, wanted)))
  }
  const { search } = request
  const last = matches.length > limit ? matches[limit - 1] : null
  return {
    items: rankProducts(matches.slice(0, limit), search).map(toProduct),
    next:
      last && encodeCursor([tierOf(last, search), last.key ?? '', last.seq]),
  }
}

function proposedFor(db, search) {
  const index = searchIndexOf(db)
  const lists = [search.words, search.sizeWords]
    .filter(Boolean)
    .map((words) => {
      const values = index.values(words)
      return index.select(db, (name) => values[name]).select('seq')
    })
  return fromProducts(db)
    .select('seq')
    .where('barcodeKey', '=', search.barcodeKey)
    .unionAll(lists)
}

async function sortProducts(db, { search, scope }, sort, page) {
  const query = fromProducts(db)
    .select([...productColumns, ...keyColumns])
    .where(scopes[scope])
    .$if(Boolean(search), (all) =>
      all.where('seq', 'in', proposedFor(db, search))
    )
  const by = [productSorts[sort], 'seq']
  const { items, next } = await readPage(query, {
    ...page,
    by,
    toItem: identity,
  })
  const matches = items.filter((row) => !search || tierOf(row, search))
  return { items: matches.map(toProduct), next }
}

// A search with no `sort` gives the best match first.
export function listProducts(db, { q, low, retired, sort, ...page }) {
  const scope = (low && 'low') || (retired && 'retired') || 'current'
  const request = { search: parseSearch(q), scope }
  return request.search && !sort
    ? searchProducts(db, request, page)
    : sortProducts(db, request, sort ?? 'code', page)
}
