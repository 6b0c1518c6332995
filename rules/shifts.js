import { LRUCache } from 'lru-cache'
import { DateTime } from 'luxon'
import { DAY } from './time.js'

// For the server only: the phone is told which shift it is.

const REMEMBERED_DAYS = 4000

const utcDateOf = (ms) => new Date(ms).toISOString().split('T')[0]

export const addDays = (date, days) => utcDateOf(Date.parse(date) + days * DAY)

// When clocks go back and a time comes twice, it is the first one.
function wallClockTime(date, clock, zone) {
  const readings = DateTime.fromISO(`${date}T${clock}`, { zone })
  return Math.min(...readings.getPossibleOffsets())
}

// A pattern is `{ timeZone, shiftStarts }`. Each one after the first also has
// the production date `fromDate` and the time `startsAt` at which it took over.
// A window is `{ date, shift, from, to }`, and holds `from` but not `to`.
export function shiftCalendar(patterns) {
  function startsOn(date) {
    const pattern = patterns.findLast(({ fromDate = '' }) => fromDate <= date)
    const { timeZone, shiftStarts, fromDate, startsAt = -Infinity } = pattern
    return shiftStarts.map((clock, index) => {
      if (index === 0 && date === fromDate) return startsAt
      const day = clock < shiftStarts[0] ? addDays(date, 1) : date
      return Math.max(startsAt, wallClockTime(day, clock, timeZone))
    })
  }

  // A change of clocks or of pattern can squeeze a shift out of its day.
  function windowsOn(date) {
    const [dayStart, ...laterStarts] = startsOn(date)
    const [dayEnd] = startsOn(addDays(date, 1))
    const windows = []
    let from = dayStart
    for (const [index, end] of [...laterStarts, dayEnd].entries()) {
      const to = Math.min(end, dayEnd)
      if (to <= from) continue
      windows.push({ date, shift: index + 1, from, to })
      from = to
    }
    return windows
  }

  const days = new LRUCache({
    max: REMEMBERED_DAYS,
    memoMethod: (dayNumber) => windowsOn(utcDateOf(dayNumber * DAY)),
  })

  return {
    shiftAt(at) {
      // No zone is a whole day ahead of UTC.
      for (let day = Math.floor(at / DAY) + 1; ; day--) {
        const window = days.memo(day).findLast(({ from }) => from <= at)
        if (window) return window
      }
    },

    shiftsBetween(fromDate, toDate) {
      const [first, last] = [fromDate, toDate].map((d) => Date.parse(d) / DAY)
      const windows = []
      for (let day = first; day <= last; day++) windows.push(...days.memo(day))
      return windows
    },
  }
}

// The patterns once `pattern` is set to take over when today's production day ends.
export function withNextPattern(patterns, pattern, now) {
  const begun = patterns.filter(({ startsAt = -Infinity }) => startsAt <= now)
  const calendar = shiftCalendar(begun)
  const { date } = calendar.shiftAt(now)
  const startsAt = calendar.shiftsBetween(date, date).at(-1).to
  return [...begun, { ...pattern, fromDate: addDays(date, 1), startsAt }]
}
