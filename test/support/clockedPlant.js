import { randomUUID } from 'node:crypto'
import { isoTime } from '#rules/time.js'
import { newKey, openPlant, savePressEdit } from './plant.js'

// A plant in Berlin whose clock stands where `at(time)` puts it, so that a test
// can live through days of work by the API.
export async function openClockedPlant(t, engine, start) {
  let now = Date.parse(start)
  t.mock.method(Date, 'now', () => now)
  const plant = await openPlant(t, engine)
  const key = await newKey(plant.admin, 'cures', 'stock')
  const feed = plant.as(key)
  const technician = await plant.addUser('technician')
  return {
    ...plant,
    feed,
    technician,
    manager: await plant.addUser('manager'),
    at: (time) => void (now = new Date(time).getTime()),
    edit: (press, changes) => savePressEdit(technician, press, changes),

    cure: ({ code }, count, defects = 0, at = isoTime(now)) =>
      feed.ok.post('/cures', {
        items: [
          { clientId: randomUUID(), pressCode: code, at, count, defects },
        ],
      }),
  }
}

// The named fields of each row as an array, with figures to two decimals.
export const tableOf = (rows, fields) =>
  rows.map((row) =>
    fields.map((field) =>
      typeof row[field] === 'number'
        ? Number(row[field].toFixed(2))
        : row[field]
    )
  )
