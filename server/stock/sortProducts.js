import { compact } from 'es-toolkit'
import { holdsWords } from '../db/filters.js'
import { readPage, rowsAfter } from '../db/paging.js'
import { lists } from '../search/lists.js'
import { findInOrder } from './findInOrder.js'
import { hasUnindexed } from './indexProducts.js'
import { toProduct } from './records.js'
import { isSmall, selectScope } from './scopes.js'

export const productSorts = { code: 'productsByCode', name: 'productsByName' }

// A page of each way to match. The page of all ways is among them.
async function readCandidates(db, { search, scope }, list, page) {
  const all = selectScope(db, scope)
  const rows = await all.where('barcodeKey', '=', search.barcodeKey).execute()
  const isIndexed = !(await hasUnindexed(db))
  const find = (await isSmall(db, scope))
    ? (words) => rowsAfter(all.where(holdsWords(db, words)), page)
    : (words) => findInOrder(db, { scope, words, list, page, isIndexed })
  for (const words of compact([search.words, search.sizeWords]))
    rows.push(...(await find(words)))
  return rows.map(({ seq }) => seq)
}

export async function sortProducts(db, request) {
  const list = productSorts[request.sort]
  const page = { by: lists[list].by, ...request.page }
  let products = selectScope(db, request.scope)
  if (request.search) {
    const seqs = await readCandidates(db, request, list, page)
    if (seqs.length === 0) return { items: [], next: null }
    products = products.where('seq', 'in', seqs)
  }
  return readPage(products, { toItem: toProduct, ...page })
}
