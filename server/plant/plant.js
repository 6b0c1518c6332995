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

export const createPlant = (trx, settings) =>
  trx
    .insertInto('plant')
    .values({ id: 1, settings: JSON.stringify(settings) })
    .execute()

export const changePlant = (db, admin, changes) =>
  db.write(async (trx) => {
    const before = await readPlant(trx)
    const after = { ...before, ...changes }
    await trx
      .updateTable('plant')
      .set({ settings: JSON.stringify(after) })
      .execute()
    const change = { kind: 'plant', label: after.name, before, after }
    await recordChange(trx, admin, { ...change, fields: Object.keys(defaults) })
    return after
  })
