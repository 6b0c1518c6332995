import { compact, difference, keyBy } from 'es-toolkit'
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
import { outdateSections } from '../search/sections.js'
import { indexedColumns, queueForIndex } from './indexProducts.js'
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

const idsOf = (rows) => rows.map(({ id }) => id)

const summarisedColumns = ['minLevel', 'retired']

const readStored = (db, products) =>
  overTexts(db, compact(idsOf(products)), (ids) =>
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

// Products may swap barcodes, so whoever still holds one gives it up first.
const freeBarcodes = (trx, keys) =>
  overTexts(trx, compact(keys), (wanted) =>
    trx
      .updateTable('products')
      .set({ barcodeKey: null })
      .where('barcodeKey', 'in', wanted)
  )

// Overwrites the products whose `id` is stored, and adds the others. Each is whole,
// as the API takes it, with no clash of code or barcode. Gives their ids.
export async function saveProducts(trx, products) {
  const stored = await readStored(trx, products)
  const rows = products.map(rowOf)
  const rowWith = keyBy(rows, ({ id }) => id)
  const changedIn = (columns) =>
    stored.filter((old) =>
      columns.some((name) => old[name] !== rowWith[old.id][name])
    )
  const renamed = changedIn(indexedColumns)
  const addedIds = difference(idsOf(rows), idsOf(stored))

  const relabelledIds = [...addedIds, ...idsOf(changedIn(['barcodeKey']))]
  await freeBarcodes(
    trx,
    relabelledIds.map((id) => rowWith[id].barcodeKey)
  )
  await insertRows(trx, 'products', rows, {
    shared: { version: await nextVersion(trx) },
    unique: ['id'],
  })
  await overTexts(trx, [...addedIds, ...idsOf(renamed)], (ids) =>
    queueForIndex(trx, (all) => all.where('id', 'in', ids))
  )
  await summariseProducts(trx, idsOf(changedIn(summarisedColumns)))
  await outdateSections(trx, 'products', renamed)
  trx.signal('backlog')
  return idsOf(rows)
}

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
