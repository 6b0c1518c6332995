import { sumBy } from 'es-toolkit'
import { byShiftsInQuestion } from '#rules/cureOverlaps.js'
import { isoTime } from '#rules/time.js'
import { fromGiven, overRows } from '../db/given.js'
import { readCalendar } from '../plant/plant.js'

const MAX_OVERLAPS_NAMED = 200

const keyOf = (pressId, { date, shift }) => `${pressId} ${date} ${shift}`

async function readRecorded(db, groups) {
  const rows = await overRows(
    db,
    { date: 'text', shift: 'integer', pressId: 'text' },
    groups.flatMap(({ pressId, shifts }) =>
      shifts.map(({ date, shift }) => ({ date, shift, pressId }))
    ),
    (given) =>
      fromGiven(db, given, 'shiftOutput')
        .whereRef('shiftOutput.date', '=', 'given.date')
        .whereRef('shiftOutput.shift', '=', 'given.shift')
        .whereRef('shiftOutput.pressId', '=', 'given.pressId')
        .selectAll('shiftOutput')
  )
  return new Map(rows.map((row) => [keyOf(row.pressId, row), row.cures]))
}

// Finds where a file would add cures to shifts that have some from another
// source: it may sum those, or date them differently. `entries` are all of the
// file's, as `{ row, pressId, pressCode, at, count }`, and `created` has the
// `row` of each that is not yet recorded. Gives those `rows`, and the first `overlaps`.
export async function findOverlaps(db, entries, created) {
  const calendar = await readCalendar(db)
  const newRows = new Set(created.map(({ row }) => row))
  const adds = ({ row, count }) => newRows.has(row) && count > 0
  const groups = byShiftsInQuestion(entries, calendar).filter((group) =>
    group.entries.some(adds)
  )

  const fromElsewhere = await readRecorded(db, groups)
  for (const { row, pressId, at, count } of entries) {
    if (newRows.has(row)) continue
    const key = keyOf(pressId, calendar.shiftAt(at))
    fromElsewhere.set(key, (fromElsewhere.get(key) ?? count) - count)
  }

  const rows = new Set()
  const overlaps = []
  for (const { pressId, shifts, entries: all } of groups) {
    const recorded = sumBy(
      shifts,
      (shift) => fromElsewhere.get(keyOf(pressId, shift)) ?? 0
    )
    if (recorded <= 0) continue
    const added = all.filter(adds)
    for (const { row } of added) rows.add(row)
    if (overlaps.length === MAX_OVERLAPS_NAMED) continue
    overlaps.push({
      row: added[0].row,
      pressCode: added[0].pressCode,
      from: isoTime(shifts[0].from),
      to: isoTime(shifts.at(-1).to),
      cures: sumBy(added, ({ count }) => count),
      recorded,
    })
  }
  return { rows, overlaps }
}
