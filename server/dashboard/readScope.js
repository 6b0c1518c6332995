import { refusal } from '#rules/errors.js'
import { DEFAULT_RANGE_DAYS, rangeProblem } from '#rules/reports/period.js'
import { addDays } from '#rules/shifts.js'
import { readCalendar, readPlant } from '../plant/plant.js'

// Fills in what a filter leaves open, and refuses a range that cannot be shown.
export async function readScope(db, filter, now) {
  const [{ name, timeZone }, calendar] = await Promise.all([
    readPlant(db),
    readCalendar(db),
  ])
  const today = calendar.shiftAt(now).date
  const {
    days = DEFAULT_RANGE_DAYS,
    to = today,
    from = addDays(to, 1 - days),
    shift = null,
  } = filter
  const problem = rangeProblem({ from, to })
  if (problem) throw refusal(problem.code, problem)

  // The range may start under an earlier pattern, which had more shifts.
  const shiftCount = Math.max(
    ...[from, to]
      .flatMap((date) => calendar.shiftsBetween(date, date))
      .map((window) => window.shift)
  )
  const todayBeganAt = calendar.shiftsBetween(today, today)[0].from
  return {
    plantName: name,
    timeZone,
    today,
    todayBeganAt,
    shiftCount,
    from,
    to,
    shift,
  }
}

export const inShiftOf = (scope) => (row) =>
  !scope.shift || row.shift === scope.shift
