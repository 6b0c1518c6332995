import { isRunning, varianceOf } from '#rules/counts.js'
import { fromThousandths } from '#rules/quantities.js'
import { enter, isLow } from '#rules/stock.js'
import { isoTime } from '#rules/time.js'
import { prepared } from '../db/prepared.js'
import { openBooks } from '../stock/books.js'

export const lineKey = ['sessionId', 'productId']

export const lineColumns = [
  'id',
  'clientId',
  'sessionId',
  'productId',
  'entries',
  'removed',
  'countedQty',
  'expectedQty',
  'levelAfter',
  'scannedBy',
  'scannedAt',
  'revision',
]

export const productColumns = [
  'products.code as productCode',
  'products.name as productName',
  'barcode',
  'unit',
  'minLevel',
  'retired',
]

const selectLines = (db, slot) =>
  db
    .selectFrom('countLines')
    .leftJoin('products', 'products.id', 'productId')
    .selectAll('countLines')
    .select(productColumns)
    .where('sessionId', '=', slot('sessionId'))

export const lineOfProduct = prepared((db, slot) =>
  selectLines(db, slot).where('productId', '=', slot('productId'))
)

export const linesChangedSince = prepared((db, slot) =>
  selectLines(db, slot)
    .where('revision', '>', slot('since'))
    .orderBy('revision')
)

export const countedLines = prepared((db, slot) =>
  selectLines(db, slot).where('removed', '=', 0).orderBy('revision')
)

// What closing the count posts for a line.
export const checkpointOf = (session, row) => ({
  kind: 'count',
  productId: row.productId,
  locationId: session.locationId,
  qty: row.countedQty,
  at: row.scannedAt,
  refId: session.id,
})

export async function againstBooks(db, session, rows) {
  const checkpoints = rows.map((row) => checkpointOf(session, row))
  const { bookOf } = await openBooks(db, checkpoints)
  return checkpoints.map((checkpoint, index) => {
    const book = bookOf(checkpoint)
    const trial = { ...book, entries: [...book.entries] }
    const expectedQty = checkpoint.qty - enter(trial, checkpoint).change
    return { ...rows[index], expectedQty, levelAfter: trial.qty }
  })
}

export function toLine(row) {
  const line = {
    ...row,
    entries: JSON.parse(row.entries),
    countedQty: fromThousandths(row.countedQty),
    expectedQty: fromThousandths(row.expectedQty),
    levelAfter: fromThousandths(row.levelAfter),
    low: !row.retired && isLow(row.levelAfter, row.minLevel),
    scannedAt: isoTime(row.scannedAt),
    late: Boolean(row.late),
  }
  return Object.assign(line, varianceOf(line))
}

// Until a count ends, a movement that is fed late can still change its figures.
export const currentLines = async (db, session, rows) =>
  (isRunning(session) ? await againstBooks(db, session, rows) : rows).map(
    toLine
  )
