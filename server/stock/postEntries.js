import { sortBy } from 'es-toolkit'
import { fromThousandths } from '#rules/quantities.js'
import { enter, raisesLowStock } from '#rules/stock.js'
import { raiseAlerts } from '../alerts/raiseAlert.js'
import { partsOf } from '../bulk/parts.js'
import { overTexts } from '../db/given.js'
import { insertRows } from '../db/insertRows.js'
import { openBooks, placeTypes } from './books.js'
import { summariseProducts } from './summarise.js'

const ENTRIES_PER_PART = 160
const placeColumns = Object.keys(placeTypes)

const entryColumns = [
  ...placeColumns,
  'kind',
  'change',
  'qty',
  'superseded',
  'at',
  'clientId',
  'refId',
  'reason',
  'userId',
  'createdAt',
]

const levelColumns = [...placeColumns, 'qty', 'checkpointAt', 'updatedAt']

async function readById(trx, table, columns, ids) {
  const rows = await overTexts(trx, ids, (wanted) =>
    trx
      .selectFrom(table)
      .select(['id', 'code', 'name', ...columns])
      .where('id', 'in', wanted)
  )
  return new Map(rows.map((row) => [row.id, row]))
}

const isImportedAgain = (book, { kind, at, qty }) =>
  kind === 'import' &&
  book.entries.findLast((old) => old.kind === kind && old.at === at)?.qty ===
    qty

const dropLevel = (trx, { productId, locationId }) =>
  trx
    .deleteFrom('stockLevels')
    .where((eb) => eb.and({ productId, locationId }))
    .execute()

const lowStockAlert = (product, location, qty, at) => ({
  refId: product.id,
  at,
  params: {
    productName: product.name,
    productCode: product.code,
    locationName: location.name,
    qty: fromThousandths(qty),
    minLevel: fromThousandths(product.minLevel),
    unit: product.unit,
  },
})

// The one way into the ledger. Each entry is `{ kind, productId, locationId, at }`
// with a movement's `change` or a checkpoint's `qty` in thousandths, and any of
// `clientId`, `refId`, `reason` and `userId`. The caller refuses an overflow.
// Gives each entry's level `{ before, after }`, with null for one that is not kept.
export async function postEntries(trx, entries, now = Date.now()) {
  const { books, bookOf } = await openBooks(trx, entries)
  const products = await readById(
    trx,
    'products',
    ['unit', 'minLevel', 'retired'],
    books.map((book) => book.productId)
  )
  const locations = await readById(
    trx,
    'locations',
    ['retired'],
    books.map((book) => book.locationId)
  )

  const rows = []
  const levels = []
  const changedIds = []
  const alerts = []
  for (const entry of entries) {
    const book = bookOf(entry)
    const before = book.isKept ? book.qty : null
    if (isImportedAgain(book, entry)) {
      levels.push({ before, after: before })
      continue
    }
    const product = products.get(entry.productId)
    const location = locations.get(entry.locationId)
    const row = enter(book, entry)
    book.isKept ||= !row.superseded
    // Else the product would stay low for ever where nobody can count it.
    if (location.retired && book.qty === 0) book.isKept = false
    const after = book.isKept ? book.qty : null
    if (before !== null && after === null) await dropLevel(trx, book)
    if (after !== before) book.updatedAt = now
    if (after !== before || row.change !== 0 || row.kind !== 'import') {
      changedIds.push(product.id)
    }
    rows.push({ ...row, superseded: Number(row.superseded), createdAt: now })
    levels.push({ before, after })

    const { kind } = entry
    const { minLevel } = product
    const isWatched = book.isKept && !product.retired
    if (isWatched && raisesLowStock({ kind, before, after, minLevel })) {
      alerts.push(lowStockAlert(product, location, after, now))
    }
  }

  await insertRows(trx, 'stockMovements', rows, { columns: entryColumns })
  await insertRows(
    trx,
    'stockLevels',
    books.filter((book) => book.isKept),
    { columns: levelColumns, unique: placeColumns }
  )
  await summariseProducts(trx, changedIds, now)
  await raiseAlerts(trx, 'low_stock', alerts)
  return levels
}

// Neighbouring products share pages of the database, and each is summed up once.
export const entryParts = (saver, entries) =>
  partsOf(saver, sortBy(entries, ['productId']), {}, ENTRIES_PER_PART)
