import { refusal } from '#rules/errors.js'
import { toThousandths } from '#rules/quantities.js'
import { MAX_MINUTES_AHEAD, isTooFarAhead } from '#rules/time.js'
import { overRows } from '../db/given.js'
import { atGivenPlaces, placeTypes } from './books.js'
import { locationsByCode, productsByCode } from './byCode.js'
import { postEntries } from './postEntries.js'

const identityOf = ({ productId, locationId, at, clientId }) =>
  [productId, locationId, at, clientId].join()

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
      locationId: location.id,
      change: toThousandths(item.change),
      at: item.at,
      clientId: item.clientId,
    }
  })
}

async function postNewMovements(trx, movements) {
  const stored = await overRows(
    trx,
    { ...placeTypes, at: 'bigint', clientId: 'text' },
    movements,
    (given) =>
      atGivenPlaces(trx, given, 'stockMovements')
        .whereRef('stockMovements.at', '=', 'given.at')
        .whereRef('stockMovements.clientId', '=', 'given.clientId')
        .select(['given.at', 'given.clientId'])
  )
  const seen = new Set(stored.map(identityOf))
  const fresh = movements.filter((movement) => {
    const identity = identityOf(movement)
    return !seen.has(identity) && seen.add(identity)
  })
  await postEntries(trx, fresh)
  return { created: fresh.length, repeated: movements.length - fresh.length }
}

export default async function feedMovements(db, items) {
  const movements = await toMovements(db, items)
  return db.writeStock((trx) => postNewMovements(trx, movements))
}
