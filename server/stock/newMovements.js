import { overRows } from '../db/given.js'
import { atGivenPlaces, placeTypes } from './books.js'
import { postEntries } from './postEntries.js'

const identityOf = ({ productId, locationId, at, clientId }) =>
  [productId, locationId, at, clientId].join()

export async function withoutRepeats(db, movements) {
  const stored = await overRows(
    db,
    { ...placeTypes, at: 'bigint', clientId: 'text' },
    movements,
    (given) =>
      atGivenPlaces(db, given, 'stockMovements')
        .whereRef('stockMovements.at', '=', 'given.at')
        .whereRef('stockMovements.clientId', '=', 'given.clientId')
        .select(['given.at', 'given.clientId'])
  )
  const seen = new Set(stored.map(identityOf))
  return movements.filter((movement) => {
    const identity = identityOf(movement)
    return !seen.has(identity) && seen.add(identity)
  })
}

// Gives the number of repeats.
export async function postNewMovements(trx, movements) {
  const fresh = await withoutRepeats(trx, movements)
  await postEntries(trx, fresh)
  return movements.length - fresh.length
}
