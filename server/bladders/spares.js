import { round, sumBy, uniq } from 'es-toolkit'
import { LOW_SPARE_DAYS } from '#rules/forecast.js'
import { compareNaturally } from '#rules/text.js'
import { DAY } from '#rules/time.js'
import { readPaces } from '../cures/readPaces.js'
import { readCalendar } from '../plant/plant.js'
import { onlyInstallable } from './records.js'

const SCRAP_DAYS = 7

async function countBySize(db, narrow) {
  const rows = await db
    .selectFrom('bladders')
    .select('size')
    .$call(narrow)
    .execute()
  const counts = new Map()
  for (const { size } of rows) counts.set(size, (counts.get(size) ?? 0) + 1)
  return counts
}

export const countSpares = (db) => countBySize(db, onlyInstallable)

// For each size, how many days its spares will last. Bladders go as fast as the
// presses wear them out, or as fast as they were lately scrapped if that is faster.
export default async function listSpares(db, now = Date.now()) {
  const spares = await countSpares(db)
  const scrapped = await countBySize(db, (all) =>
    all.where('scrappedAt', '>', now - SCRAP_DAYS * DAY)
  )
  const presses = await readPaces(db, await readCalendar(db), now)
  const inUse = presses.map(({ bladder }) => bladder.size)
  const sizes = uniq([...inUse, ...spares.keys(), ...scrapped.keys()])

  return sizes.sort(compareNaturally).map((size) => {
    const wornPerDay = sumBy(
      presses.filter(({ bladder }) => bladder.size === size),
      ({ rate, bladder }) => (rate * 24) / bladder.cureLimit
    )
    const usedPerDay = Math.max(
      wornPerDay,
      (scrapped.get(size) ?? 0) / SCRAP_DAYS
    )
    const count = spares.get(size) ?? 0
    const daysLeft =
      usedPerDay > 0 ? Math.floor((count * 10) / usedPerDay) / 10 : null
    return {
      size,
      spares: count,
      usedPerDay: round(usedPerDay, 1),
      daysLeft,
      low: count === 0 || (daysLeft !== null && daysLeft < LOW_SPARE_DAYS),
    }
  })
}
