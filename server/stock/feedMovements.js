import { refusal } from '#rules/errors.js'
import { toThousandths } from '#rules/quantities.js'
import { enter } from '#rules/stock.js'
import { MAX_MINUTES_AHEAD, isTooFarAhead } from '#rules/time.js'
import { writeFeed } from '../bulk/writeFeed.js'
import { openBooks } from './books.js'
import { locationsByCode, productsByCode } from './byCode.js'
import { withoutRepeats } from './newMovements.js'
import { refuseOverflow } from './overflow.js'
import { entryParts } from './postEntries.js'

async function toMovements(db, items) {
  const codes = (field) => items.map((item) => item[field])
  const productOf = await productsByCode(db, codes('productCode'))
  const locationOf = await locationsByCode(db, codes('locationCode'))
  const now = Date.now()

  return items.map((item, index) => {
    const refused = (code, field) =>
      refusal(code, {
        field: `items.${index}.${field}`,
        params: { ...item, minutes: MAX_MINUTES_AHEAD },
      })
    const product = productOf(item.productCode)
    const location = locationOf(item.locationCode)
    if (!product) throw refused('unknown_product', 'productCode')
    if (!location) throw refused('unknown_location', 'locationCode')
    // It would be added to every count until its date.
    if (isTooFarAhead(item.at, now)) throw refused('movement_ahead', 'at')
    return {
      kind: 'movement',
      productId: product.id,
      productCode: product.code,
      locationId: location.id,
      locationCode: location.code,
      change: toThousandths(item.change),
      at: item.at,
      clientId: item.clientId,
    }
  })
}

async function movementParts(db, movements) {
  const fresh = await withoutRepeats(db, movements)
  const { bookOf } = await openBooks(db, fresh)
  for (const movement of fresh) {
    const book = bookOf(movement)
    const before = book.qty
    enter(book, movement)
    // Two large batches at once can pass the limit, and the way back must stay open.
    if (Math.abs(book.qty) > Math.abs(before))
      refuseOverflow(book.qty, movement.productCode, movement.locationCode)
  }
  return entryParts('movements', fresh)
}

export default async function feedMovements(db, items) {
  const movements = await toMovements(db, items)
  return writeFeed(db, items, (db) => movementParts(db, movements))
}
