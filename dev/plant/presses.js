import { range } from 'es-toolkit'
import { addDays } from '#rules/shifts.js'
import { MINUTE } from '#rules/time.js'
import { insertBladders } from '#server/bladders/saveBladder.js'
import { readCalendar } from '#server/plant/plant.js'
import { editPress } from '#server/presses/editPress.js'
import { findPress } from '#server/presses/records.js'
import { imaginePast } from './imaginePast.js'
import { lines } from './lines.js'
import { storePast } from './storePast.js'

const wornOut = { to: 'scrapped', reasonCode: 'life_reached' }

// The presses that the browser tests rely on. All others are running.
const notable = {
  'P-10': { minutesAgo: 3, stop: { status: 'down', reasonCode: 'steam_leak' } },
  'P-11': {
    cures: 446,
    minutesAgo: 18,
    stop: { status: 'bladder_change', bladderOut: wornOut },
  },
  'P-12': { bladderCode: 'B-204', cures: 412, alerts: true },
  'P-13': {
    minutesAgo: 200,
    stop: { status: 'maintenance', statusReason: 'Platen seals, planned' },
  },
  'P-14': { bladderCode: 'B-163', cures: 451, alerts: true },
  'P-15': { minutesAgo: 75, stop: { status: 'idle' } },
  'P-47': {
    minutesAgo: 178,
    stop: { status: 'down', reasonCode: 'loader_jam' },
  },
}

const lineASpares = { 'B-231': 0, 'B-232': 0, 'B-152': 210, 'B-118': 450 }

const codesAfter = (serial) => () => `B-${++serial}`

async function seedPress(trx, { users, now }, number, from, nextCode) {
  const code = `P-${String(number).padStart(2, '0')}`
  const line = lines.find(({ last }) => number <= last)
  const {
    bladderCode = `B-${300 + number}`,
    cures = Math.floor((((number * 137) % 450) * line.cureLimit) / 450),
    minutesAgo = 0,
    stop,
    alerts,
  } = notable[code] ?? {}
  const press = { ...line, code, alerts }
  const changedAt = now - minutesAgo * MINUTE

  const past = imaginePast(press, { from, to: changedAt - 1, cures })
  for (const stay of past.stays)
    stay.code = stay.removedAt ? nextCode() : bladderCode
  const { id, updatedAt } = await storePast(trx, users, press, past)
  if (stop)
    await editPress(trx, users.technician, id, {
      ...stop,
      updatedAt,
      changedAt,
    })
  return findPress(trx, id)
}

function seedSpares(trx, admin, at) {
  const nextCode = codesAfter(400)
  const fresh = lines.flatMap((line) =>
    range(line.spares).map(() => ({ ...line, code: nextCode() }))
  )
  const known = Object.entries(lineASpares).map(([code, cureCount]) => ({
    ...lines[0],
    code,
    cureCount,
  }))
  return insertBladders(trx, admin, [...known, ...fresh], at)
}

export const seedPresses = (plant) =>
  plant.db.write(async (trx) => {
    const calendar = await readCalendar(trx)
    const firstDay = addDays(
      calendar.shiftAt(plant.now).date,
      -Math.max(1, plant.days)
    )
    const [{ from }] = calendar.shiftsBetween(firstDay, firstDay)
    const nextCode = codesAfter(1000)
    const presses = {}
    for (const number of range(1, lines.at(-1).last + 1)) {
      const press = await seedPress(trx, plant, number, from, nextCode)
      presses[press.code] = press
    }
    await seedSpares(trx, plant.users.admin, from)
    return { presses }
  })
