import { isEqual, pick } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import { shiftCalendar, withNextPattern } from '#rules/shifts.js'
import { recordChange } from '../audit/recordChange.js'
import { prepared } from '../db/prepared.js'

const defaults = {
  name: 'Tyre plant',
  timeZone: 'UTC',
  shiftStarts: ['06:00', '14:00', '22:00'],
  mailAfterSeconds: 120,
  escalateAfterSeconds: [300, 900],
}

const selectPlant = prepared((db) => db.selectFrom('plant').select('settings'))

export async function readPlant(db) {
  const [row] = await selectPlant(db)
  return { ...defaults, ...(row && JSON.parse(row.settings)) }
}

const patternOf = (plant) => pick(plant, ['timeZone', 'shiftStarts'])
const patternsOf = (plant) => plant.shiftHistory ?? [patternOf(plant)]

export function withPendingChange(plant) {
  const { startsAt, fromDate } = patternsOf(plant).at(-1)
  return { ...plant, shiftsApplyFrom: startsAt > Date.now() ? fromDate : null }
}

const calendars = new LRUCache({
  max: 2,
  memoMethod: (patterns) => shiftCalendar(JSON.parse(patterns)),
})

export const readCalendar = async (db) =>
  calendars.memo(JSON.stringify(patternsOf(await readPlant(db))))

export const createPlant = (trx, settings) =>
  trx
    .insertInto('plant')
    .values({ id: 1, settings: JSON.stringify(settings) })
    .execute()

const hasOutput = (trx) =>
  trx.selectFrom('shiftOutput').select('shift').limit(1).executeTakeFirst()

// Until there are figures to keep, a new pattern has always applied.
async function shiftHistoryAfter(trx, before, after) {
  if (isEqual(patternOf(before), patternOf(after))) return before.shiftHistory
  if (!(await hasOutput(trx))) return undefined
  return withNextPattern(patternsOf(before), patternOf(after), Date.now())
}

export const changePlant = (db, admin, changes) =>
  db.write(async (trx) => {
    const before = await readPlant(trx)
    const after = { ...before, ...changes }
    after.shiftHistory = await shiftHistoryAfter(trx, before, after)
    await trx
      .updateTable('plant')
      .set({ settings: JSON.stringify(after) })
      .execute()
    const change = { kind: 'plant', label: after.name, before, after }
    await recordChange(trx, admin, { ...change, fields: Object.keys(defaults) })
    return after
  })
