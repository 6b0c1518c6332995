// A phone keeps a location's name with each product that is kept there.
import { uniq } from 'es-toolkit'
import { partsOf } from '../bulk/parts.js'
import { overTexts } from '../db/given.js'
import { latestVersion, summariseProducts } from './summarise.js'

const PRODUCTS_PER_PART = 80

// The parts that must follow a change to those locations.
export async function resendParts(db, locationIds) {
  if (locationIds.length === 0) return []
  const version = await latestVersion(db)
  const levels = await overTexts(db, locationIds, (ids) =>
    db
      .selectFrom('stockLevels')
      .select('productId')
      .where('locationId', 'in', ids)
  )
  const productIds = uniq(levels.map(({ productId }) => productId)).sort()
  return [
    // These may have come there since.
    ...partsOf('productsChanged', [version], { locationIds }),
    ...partsOf('productsToResend', productIds, {}, PRODUCTS_PER_PART),
  ]
}

// A retired location keeps nothing, so that no product stays low there for ever.
export async function resendProducts(trx, productIds) {
  const isRetired = trx
    .selectFrom('locations')
    .select('retired')
    .whereRef('locations.id', '=', 'locationId')
  await overTexts(trx, productIds, (ids) =>
    trx
      .deleteFrom('stockLevels')
      .where('productId', 'in', ids)
      .where('qty', '=', 0)
      .where(isRetired, '=', 1)
  )
  await summariseProducts(trx, productIds)
}

export async function resendChanged(trx, [version], { locationIds }) {
  const wanted = new Set(locationIds)
  const levels = await trx
    .selectFrom('products')
    .crossJoin('stockLevels')
    .select(['productId', 'locationId'])
    .where('version', '>', version)
    .whereRef('productId', '=', 'products.id')
    .execute()
  const there = levels.filter(({ locationId }) => wanted.has(locationId))
  await resendProducts(
    trx,
    there.map(({ productId }) => productId)
  )
}
