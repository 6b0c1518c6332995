import { keyBy, sortBy, sum } from 'es-toolkit'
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

// An opening figure and some movements, which end at the level `qty`.
function historyOf(product, place, qty, turn, now) {
  const usual =
    turn < BUSY_PRODUCTS
      ? SWINGS.slice(Math.round(qty) % 4)
      : SWINGS.slice(0, 1)
  const swings = qty < product.minLevel ? ONE_FALL : usual
  const changes = swings.map((share) =>
    toThousandths(Math.round(share * product.minLevel))
  )
  const newest = now - 5 * HOUR - ((turn * 197 + qty * 7) % 1200) * MINUTE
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
    await postEntries(trx, sortBy(entries, ['at']), now - 5 * HOUR)
    return { products, locations }
  })
