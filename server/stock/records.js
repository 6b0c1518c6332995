import { scanKeys } from '#rules/barcodes.js'
import { fromThousandths } from '#rules/quantities.js'
import { isLow } from '#rules/stock.js'
import { isoTime } from '#rules/time.js'
import { prepared } from '../db/prepared.js'

export const productColumns = [
  'id',
  'code',
  'barcode',
  'name',
  'unit',
  'minLevel',
  'onHand',
  'lowSince',
  'retired',
].map((column) => `products.${column}`)

export const toProduct = (row) => ({
  id: row.id,
  code: row.code,
  barcode: row.barcode,
  name: row.name,
  unit: row.unit,
  minLevel: fromThousandths(row.minLevel),
  onHand: fromThousandths(row.onHand),
  low: row.lowSince !== null,
  retired: Boolean(row.retired),
})

const placeColumns = [
  'locationId',
  'locations.code as locationCode',
  'locations.name as locationName',
]

export const movementColumns = [
  'stockMovements.seq',
  'kind',
  'change',
  'qty',
  'superseded',
  'reason',
  'at',
  ...placeColumns,
]

export const toMovement = (row) => ({
  ...row,
  change: fromThousandths(row.change),
  qty: fromThousandths(row.qty),
  at: isoTime(row.at),
})

// Each row is a product with its last movement.
export const selectDetails = (db) =>
  db
    .selectFrom('products')
    .leftJoin('stockMovements', 'stockMovements.seq', 'lastMovementSeq')
    .leftJoin('locations', 'locations.id', 'locationId')
    .select([...productColumns, ...movementColumns])

export const selectLevels = (db) =>
  db
    .selectFrom('stockLevels')
    .innerJoin('locations', 'locations.id', 'locationId')
    .select([...placeColumns, 'qty', 'updatedAt'])
    .orderBy('locations.sortKey')

export const toDetail = (row, levels) => ({
  stock: levels.map((level) => ({
    productId: row.id,
    low: !row.retired && isLow(level.qty, row.minLevel),
    ...level,
    qty: fromThousandths(level.qty),
    updatedAt: isoTime(level.updatedAt),
  })),
  lastMovement: row.kind ? toMovement(row) : null,
  ...toProduct(row),
})

const levelsOf = prepared((db, slot) =>
  selectLevels(db).where('productId', '=', slot('id'))
)

function finderBy(column) {
  const read = prepared((db, slot) =>
    selectDetails(db).where(`products.${column}`, '=', slot('value'))
  )
  return async (db, value) => {
    const [row] = await read(db, { value })
    return row && toDetail(row, await levelsOf(db, row))
  }
}

export const findProduct = finderBy('id')
const findByBarcodeKey = finderBy('barcodeKey')
const findByCodeKey = finderBy('codeKey')

export async function findScannedProduct(db, scan) {
  const { barcodeKey, codeKey } = scanKeys(scan)
  return (await findByBarcodeKey(db, barcodeKey)) ?? findByCodeKey(db, codeKey)
}
