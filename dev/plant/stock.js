import { keyBy, partition, sortBy, sum } from 'es-toolkit'
import { toThousandths } from '#rules/quantities.js'
import { DAY, HOUR, MINUTE } from '#rules/time.js'
import { saveLocations } from '#server/stock/locations.js'
import { postEntries } from '#server/stock/postEntries.js'
import { saveProducts } from '#server/stock/saveProducts.js'
import { demoLocations, demoProducts } from './products.js'

const BUSY_PRODUCTS = 9
// Newest first, as shares of the minimum.
const SWINGS = [-0.25, -0.4, -0.15, -0.8, 0.75, -0.3, -0.5, 0.75]
const ONE_FALL = [-1, -0.5]
// How long ago each low product fell below its minimum.
const fellAgo = {
  'CH-1043': 50 * MINUTE,
  'SP-2214': 27 * HOUR,
  'SP-4120': 70 * HOUR,
}

// An opening figure and some movements, which end at the level `qty`.
function historyOf(product, place, qty, turn, now) {
  const usual =
    turn < BUSY_PRODUCTS
      ? SWINGS.slice(Math.round(qty) % 4)
      : SWINGS.slice(0, 1)
  const isLow = qty < product.minLevel
  const swings = isLow ? ONE_FALL : usual
  const changes = swings.map((share) =>
    toThousandths(Math.round(share * product.minLevel))
  )
  const newest = isLow
    ? now - fellAgo[product.code]
    : now - 5 * HOUR - ((turn * 197 + qty * 7) % 1200) * MINUTE
  return [
    {
      ...place,
      kind: 'import',
      qty: toThousandths(qty) - sum(changes),
      at: now - 30 * DAY,
    },
    ...changes.map((change, age) => ({
      ...place,
      kind: 'movement',
      change,
      isFall: isLow && age === 0,
      at: newest - age * 41 * HOUR,
    })),
  ]
}

const withIds = (records, ids) =>
  keyBy(
    records.map((record, index) => ({ ...record, id: ids[index] })),
    ({ code }) => code
  )

export const seedStock = ({ db, now }) =>
  db.write(async (trx) => {
    const locations = withIds(
      demoLocations,
      await saveLocations(trx, demoLocations)
    )
    const products = withIds(
      demoProducts,
      await saveProducts(trx, demoProducts)
    )
    const entries = Object.values(products).flatMap((product, turn) =>
      Object.entries(product.levels).flatMap(([code, qty]) => {
        const place = { productId: product.id, locationId: locations[code].id }
        return historyOf(product, place, qty, turn, now)
      })
    )
    // Each fall is posted at its own time, which dates its alert.
    const [falls, others] = partition(
      sortBy(entries, ['at']),
      ({ isFall }) => isFall
    )
    await postEntries(trx, others, now - 5 * HOUR)
    for (const fall of falls) await postEntries(trx, [fall], fall.at)
    return { products, locations }
  })
