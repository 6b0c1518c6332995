import { found, refusal } from '#rules/errors.js'
import { barcodeKey } from '#rules/barcodes.js'
import { searchKeys } from '#rules/productSearch.js'
import { toThousandths } from '#rules/quantities.js'
import { naturalKey } from '#rules/text.js'
import { recordChange } from '../audit/recordChange.js'
import { refuseTakenCode } from '../db/codes.js'
import { overTexts } from '../db/given.js'
import { newId } from '../db/ids.js'
import { insertRows } from '../db/insertRows.js'
import { indexerOf } from './indexProducts.js'
import { findProduct } from './records.js'
import { nextVersion, summariseProducts } from './summarise.js'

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

// The part of saving that needs no write. It holds until a product changes.
export async function draftProducts(db, products) {
  const ids = products.map(({ id }) => id).filter(Boolean)
  const stored = await overTexts(db, ids, (wanted) =>
    db
      .selectFrom('products')
      .select(['id', 'barcodeKey', 'searchText'])
      .where('id', 'in', wanted)
  )
  const storedById = new Map(stored.map((row) => [row.id, row]))
  return products.map(rowOf).map((row) => {
    const before = storedById.get(row.id)
    const isIndexed = before?.searchText === row.searchText
    return {
      row,
      isStored: Boolean(before),
      freesBarcode: Boolean(before) && before.barcodeKey !== row.barcodeKey,
      entry: isIndexed ? null : indexerOf(db).entryOf(row.searchText),
    }
  })
}

export async function saveDrafts(trx, drafts) {
  const idsWhere = (flag) =>
    drafts.filter((draft) => draft[flag]).map(({ row }) => row.id)
  await overTexts(trx, idsWhere('freesBarcode'), (ids) =>
    trx.updateTable('products').set({ barcodeKey: null }).where('id', 'in', ids)
  )
  const version = await nextVersion(trx)
  const saved = await insertRows(
    trx,
    'products',
    drafts.map(({ row }) => ({ version, ...row })),
    { unique: ['id'], returning: ['id', 'seq'] }
  )
  const seqById = new Map(saved.map(({ id, seq }) => [id, seq]))
  await indexerOf(trx).add(
    trx,
    drafts
      .filter(({ entry }) => entry)
      .map(({ row, entry }) => ({ seq: seqById.get(row.id), entry }))
  )
  await summariseProducts(trx, idsWhere('isStored'))
  return drafts.map(({ row }) => row.id)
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
