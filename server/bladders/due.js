import { sortBy, uniq } from 'es-toolkit'
import { curesLeft } from '#rules/bladders.js'
import { dueGroup, dueGroups, dueTime } from '#rules/forecast.js'
import { compareNaturally } from '#rules/text.js'
import { isoTime } from '#rules/time.js'
import { readPaces } from '../cures/readPaces.js'
import { readCalendar } from '../plant/plant.js'
import { toShift } from '../plant/shifts.js'
import { countSpares } from './spares.js'

function needsBySize(items, spares) {
  const sizes = items.map(({ bladder }) => bladder.size)
  return uniq(sizes)
    .sort(compareNaturally)
    .map((size) => ({
      size,
      needed: sizes.filter((each) => each === size).length,
      spares: spares.get(size) ?? 0,
    }))
}

// The bladders that reach their limit by the end of the next shift, soonest first.
export default async function readBladdersDue(db, now = Date.now()) {
  const calendar = await readCalendar(db)
  const thisShift = calendar.shiftAt(now)
  const shifts = [thisShift, calendar.shiftAt(thisShift.to)]
  const presses = await readPaces(db, calendar, now)
  const forecasts = presses.map((press) => {
    const dueAt = dueTime(press, now)
    return {
      ...press,
      pressId: press.id,
      pressCode: press.code,
      curesLeft: curesLeft(press.bladder),
      dueAt: isoTime(dueAt),
      when: dueGroup(press.bladder, dueAt, shifts),
    }
  })
  const items = sortBy(
    forecasts.filter(({ when }) => when),
    [({ when }) => dueGroups.indexOf(when), 'dueAt', 'curesLeft']
  )
  return {
    shifts: shifts.map(toShift),
    items,
    sizes: needsBySize(items, await countSpares(db)),
    pressesWithoutRate: presses.filter(
      ({ status, rate }) => status === 'running' && !rate
    ).length,
  }
}
