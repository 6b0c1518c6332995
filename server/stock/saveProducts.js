import { chunk, difference, keyBy, noop } from 'es-toolkit'
import { found, refusal } from '#rules/errors.js'
import { barcodeKey } from '#rules/barcodes.js'
import { searchKeys } from '#rules/productSearch.js'
import { toThousandths } from '#rules/quantities.js'
import { naturalKey } from '#rules/text.js'
import { recordChange } from '../audit/recordChange.js'
import { refuseTakenCode } from '../db/codes.js'
import { overTexts } from '../db/given.js'
import { newId } from '../db/ids.js'
import { insertPacked, packRows } from '../db/insertRows.js'
import { outdateSections } from '../search/sections.js'
import { indexedColumns, queueForIndex } from './indexProducts.js'
import { findProduct } from './records.js'
import { nextVersion, summariseProducts } from './summarise.js'

const PRODUCTS_PER_DRAFT = 1000

// Gives `{ index, error }` for each product whose barcode would be another's once
// all were saved. Two products may swap theirs.
export async function barcodeClashes(db, products) {
  const keys = products.map(({ barcode }) => barcode && barcodeKey(barcode))
  const stored = await overTexts(db, keys.filter(Boolean), (wanted) =>
    db
      .selectFrom('products')
      .select(['id', 'code', 'name', 'barcodeKey'])
      .where('barcodeKey', 'in', wanted)
  )
  const changing = new Set(products.map(({ id }) => id))
  const holders = new Map(
    stored
      .filter(({ id }) => !changing.has(id))
      .map((holder) => [holder.barcodeKey, holder])
  )
  return products.flatMap((product, index) => {
    if (!keys[index]) return []
    const holder = holders.get(keys[index])
    if (!holder) {
      holders.set(keys[index], product)
      return []
    }
    const params = { code: holder.code, name: holder.name }
    return {
      index,
      error: refusal('barcode_taken', { field: 'barcode', params }),
    }
  })
}

const rowOf = (product) => ({
  id: product.id ?? newId(),
  code: product.code,
  sortKey: naturalKey(product.code),
  barcode: product.barcode || null,
  name: product.name,
  unit: product.unit,
  minLevel: toThousandths(product.minLevel),
  retired: Number(product.retired ?? false),
  ...searchKeys(product),
})

const idsOf = (rows) => rows.map(({ id }) => id)

const summarisedColumns = ['minLevel', 'retired']

async function draftOf(db, products) {
  const storedIds = products.map(({ id }) => id).filter(Boolean)
  const stored = await overTexts(db, storedIds, (ids) =>
    db
      .selectFrom('products')
      .select([
        'id',
        'seq',
        'barcodeKey',
        ...indexedColumns,
        ...summarisedColumns,
      ])
      .where('id', 'in', ids)
  )
  const rows = products.map(rowOf)
  const rowWith = keyBy(rows, ({ id }) => id)
  const changedIn = (columns) =>
    stored.filter((old) =>
      columns.some((name) => old[name] !== rowWith[old.id][name])
    )
  const renamed = changedIn(indexedColumns)
  return {
    ids: idsOf(rows),
    packed: packRows(db, rows),
    renamed,
    unindexedIds: [
      ...difference(idsOf(rows), idsOf(stored)),
      ...idsOf(renamed),
    ],
    newBarcodeIds: idsOf(changedIn(['barcodeKey'])),
    unsummarisedIds: idsOf(changedIn(summarisedColumns)),
  }
}

// The part of saving that needs no write. The drafts hold until a product is changed.
export async function draftProducts(db, products) {
  const drafts = []
  for (const part of chunk(products, PRODUCTS_PER_DRAFT))
    drafts.push(await draftOf(db, part))
  return drafts
}

const withIds = (ids) => (products) => products.where('id', 'in', ids)

export async function saveDrafts(trx, drafts, onSaved = noop) {
  // They give up their old barcodes first, as they may swap them.
  await overTexts(
    trx,
    drafts.flatMap(({ newBarcodeIds }) => newBarcodeIds),
    (ids) =>
      trx
        .updateTable('products')
        .set({ barcodeKey: null })
        .where('id', 'in', ids)
  )
  const options = {
    shared: { version: await nextVersion(trx) },
    unique: ['id'],
  }
  const savedIds = []
  for (const { ids, packed, unindexedIds, unsummarisedIds } of drafts) {
    await insertPacked(trx, 'products', packed, options)
    if (unindexedIds.length > 0) await queueForIndex(trx, withIds(unindexedIds))
    await summariseProducts(trx, unsummarisedIds)
    onSaved(savedIds.push(...ids))
  }
  await outdateSections(
    trx,
    'products',
    drafts.flatMap(({ renamed }) => renamed)
  )
  trx.signal('backlog')
  return savedIds
}

// Adds the products that have no `id`, and overwrites the others. Each is whole,
// as the API takes it, with no clash of code or barcode. Gives their ids.
export const saveProducts = async (trx, products) =>
  saveDrafts(trx, await draftProducts(trx, products))

async function saveOne(trx, admin, product, before) {
  await refuseTakenCode(trx, 'products', product)
  const [clash] = await barcodeClashes(trx, [product])
  if (clash) throw clash.error
  const [id] = await saveProducts(trx, [product])
  const after = await findProduct(trx, id)
  await recordChange(trx, admin, {
    kind: 'product',
    label: after.code,
    before,
    after,
    fields: ['code', 'barcode', 'name', 'unit', 'minLevel', 'retired'],
  })
  return after
}

export const insertProduct = (trx, admin, input) => saveOne(trx, admin, input)

export async function updateProduct(trx, admin, id, changes) {
  const before = found(await findProduct(trx, id))
  return saveOne(trx, admin, { ...before, ...changes }, before)
}
