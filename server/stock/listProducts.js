import { refusal } from '#rules/errors.js'
import {
  parseSearch,
  rankProducts,
  tierOf,
  tiers,
} from '#rules/productSearch.js'
import { decodeCursor, encodeCursor } from '../db/paging.js'
import { toProduct } from './records.js'
import { readIfSmall, readTier } from './searchTiers.js'
import { sortProducts } from './sortProducts.js'

function readCursor(after) {
  if (!after) return { tier: tiers[0] }
  const [tier, key, seq] = decodeCursor(after, 3)
  if (!tiers.includes(tier)) throw refusal('bad_cursor', { field: 'after' })
  return { tier, cursor: { key, seq } }
}

async function searchProducts(db, { search, scope }, { limit, after }) {
  const request = { search, scope, few: await readIfSmall(db, scope) }
  const from = readCursor(after)
  const matches = []
  for (const tier of tiers.slice(tiers.indexOf(from.tier))) {
    const cursor = tier === from.tier ? from.cursor : null
    const wanted = limit + 1 - matches.length
    if (wanted <= 0) break
    matches.push(...(await readTier(db, request, tier, cursor, wanted)))
  }
  const last = matches.length > limit ? matches[limit - 1] : null
  return {
    items: rankProducts(matches.slice(0, limit), search).map(toProduct),
    next:
      last && encodeCursor([tierOf(last, search), last.key ?? '', last.seq]),
  }
}

// A search with no `sort` gives the best match first.
export function listProducts(db, { q, low, retired, sort, ...page }) {
  const scope = (low && 'low') || (retired && 'retired') || 'current'
  const request = { search: parseSearch(q), scope }
  return request.search && !sort
    ? searchProducts(db, request, page)
    : sortProducts(db, { ...request, sort: sort ?? 'code', page })
}
