import dayjs from 'dayjs'
import { groupsOf } from '#rules/reports/figures.js'
import { outputOf } from '#rules/reports/output.js'
import { daysInRange } from '#rules/time.js'
import { dateLabel, shiftLabel, shiftNumbers } from '../filters/labels'

// More bars than this are too thin for a phone, so longer ranges stack their shifts.
const MAX_SHIFT_BARS = 45
const MAX_STACKS = 62
const daysIn = { shift: 1, day: 1, week: 7, fourWeeks: 28 }

const stepFor = (days, shifts) =>
  days * shifts.length <= MAX_SHIFT_BARS
    ? 'shift'
    : ['day', 'week', 'fourWeeks'].find(
        (step) => days / daysIn[step] <= MAX_STACKS
      )

const daysBefore = (date, days) =>
  dayjs(date).subtract(days, 'day').format('YYYY-MM-DD')

// Counted back from the last day, so that only the oldest can be short.
function groupsOfDays({ from, to }, length) {
  const groups = []
  for (let last = to; last >= from; last = daysBefore(last, length)) {
    const first = daysBefore(last, length - 1)
    groups.unshift({ from: first < from ? from : first, to: last })
  }
  return groups
}

function datePattern(step, days) {
  if (step === 'fourWeeks') return 'month'
  return days <= 7 ? 'weekdayAndDay' : 'day'
}

// The places on the axis. Each of a place's `slots` is one bar's shift, or null for all.
function axisOf(scope, step, shifts) {
  const { from, to } = scope
  if (from === to)
    return shifts.map((shift) => ({
      from,
      to,
      slots: [shift],
      label: shiftLabel(shift),
    }))
  return groupsOfDays(scope, daysIn[step]).map((days) => ({
    ...days,
    slots: step === 'shift' ? shifts : [scope.shift],
    label: dateLabel(days.from, datePattern(step, daysInRange(scope))),
  }))
}

// `bars` leaves out the slots with no data.
export default function chartData({ scope, series }) {
  const shifts = scope.shift ? [scope.shift] : shiftNumbers(scope)
  const step = stepFor(daysInRange(scope), shifts)
  const groups = axisOf(scope, step, shifts)

  const bars = groups.flatMap(({ from, to, slots }, group) => {
    const inGroup = series.shifts.filter(
      ({ date }) => date >= from && date <= to
    )
    return slots.flatMap((shift, slot) => {
      const rows = inGroup.filter((row) => !shift || row.shift === shift)
      if (rows.length === 0) return []
      const parts = [...groupsOf(rows, (row) => row.shift)]
        .map(([number, own]) => ({ shift: number, cures: outputOf(own).cures }))
        .sort((left, right) => left.shift - right.shift)
      const key = `${from} ${to} ${shift}`
      return { key, from, to, shift, group, slot, parts, ...outputOf(rows) }
    })
  })
  return { step, shifts, groups, slotCount: groups[0].slots.length, bars }
}
