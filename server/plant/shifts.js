import { found } from '#rules/errors.js'
import { addDays } from '#rules/shifts.js'
import { isoTime } from '#rules/time.js'
import { readCalendar } from './plant.js'

const RECENT_DAYS = 7

export const toShift = (window) => ({
  ...window,
  from: isoTime(window.from),
  to: isoTime(window.to),
})

export async function findShift(db, { date, shift }) {
  const windows = (await readCalendar(db)).shiftsBetween(date, date)
  return found(windows.find((window) => window.shift === shift))
}

export async function listRecentShifts(db) {
  const calendar = await readCalendar(db)
  const current = calendar.shiftAt(Date.now())
  return calendar
    .shiftsBetween(addDays(current.date, -RECENT_DAYS), current.date)
    .filter(({ from }) => from <= current.from)
    .reverse()
    .map(toShift)
}
