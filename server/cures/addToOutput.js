import { groupBy, pick } from 'es-toolkit'
import { sql } from 'kysely'
import { totalOf } from '#rules/cures.js'
import { insertRows } from '../db/insertRows.js'
import { readCalendar } from '../plant/plant.js'

const addTo = (trx, table, keys, rows) =>
  insertRows(
    trx,
    table,
    rows.map((row) => ({
      ...pick(row, [...keys, 'defects']),
      cures: row.count,
    })),
    { unique: keys, merge: (stored, given) => sql`${stored} + ${given}` }
  )

// Reports read these sums, so that none of them has to read the ledger.
export async function addToOutput(trx, postings) {
  const calendar = await readCalendar(trx)
  const ofShifts = []
  const ofPresses = []
  const byShift = groupBy(postings, ({ at }) => calendar.shiftAt(at).from)
  for (const inShift of Object.values(byShift)) {
    const window = calendar.shiftAt(inShift[0].at)
    const byPress = groupBy(inShift, ({ pressId }) => pressId)
    ofShifts.push({ ...window, ...totalOf(inShift) })
    for (const [pressId, made] of Object.entries(byPress)) {
      ofPresses.push({ ...window, pressId, ...totalOf(made) })
    }
  }
  await addTo(trx, 'shiftOutput', ['date', 'shift', 'pressId'], ofPresses)
  await addTo(trx, 'shiftTotals', ['date', 'shift'], ofShifts)
}
