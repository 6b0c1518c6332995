import { groupBy, keyBy } from 'es-toolkit'
import { hourlyRate } from '#rules/forecast.js'
import { addDays } from '#rules/shifts.js'
import { prepared } from '../db/prepared.js'
import { selectPresses, toPress } from '../presses/records.js'

// Long enough to reach back over a weekend.
const RECENT_DAYS = 3

const loadedPresses = prepared((db) =>
  selectPresses(db)
    .select(({ selectFrom }) => [
      selectFrom('cureLedger')
        .select(({ fn }) => fn.max('at').as('at'))
        .whereRef('cureLedger.pressId', '=', 'presses.id')
        .as('lastCureAt'),
      selectFrom('bladderStints')
        .select(({ fn }) => fn.max('installedAt').as('at'))
        .whereRef('bladderStints.pressId', '=', 'presses.id')
        .as('installedAt'),
    ])
    .where('installedBladderId', 'is not', null)
    .orderBy('presses.sortKey')
)

const outputSince = prepared((db, slot) =>
  db.selectFrom('shiftOutput').selectAll().where('date', '>=', slot('date'))
)

const shiftKey = ({ date, shift }) => `${date} ${shift}`

// Every press that holds a bladder, with its recent `rate` of cures an hour and
// the time `countedAt` up to which its bladder's count is known.
export async function readPaces(db, calendar, now) {
  const current = calendar.shiftAt(now)
  const previous = calendar.shiftAt(current.from - 1)
  const date = addDays(current.date, -RECENT_DAYS)
  const windows = keyBy(
    calendar.shiftsBetween(date, addDays(current.date, 1)),
    shiftKey
  )
  const output = groupBy(
    (await outputSince(db, { date })).filter((row) => windows[shiftKey(row)]),
    ({ pressId }) => pressId
  )

  return (await loadedPresses(db)).map((row) => {
    const shifts = (output[row.id] ?? []).map((shift) => {
      const { from, to } = windows[shiftKey(shift)]
      return {
        cures: shift.cures,
        duration: Math.min(to, row.lastCureAt) - from,
      }
    })
    return {
      ...toPress(row),
      rate: hourlyRate(shifts),
      // A longer silence is more likely a shutdown than cures yet to be entered.
      countedAt: Math.max(
        row.lastCureAt,
        row.installedAt,
        row.statusSince,
        previous.from
      ),
    }
  })
}
