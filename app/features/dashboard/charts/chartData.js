import dayjs from 'dayjs'
import { groupsOf } from '#rules/reports/figures.js'
import { outputOf } from '#rules/reports/output.js'
import { daysInRange } from '#rules/reports/period.js'
import { shiftNumbers } from '../filters/labels'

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

// `groups` are the places on the date axis. `bars` leaves out those with no data.
export default function chartData({ scope, series }) {
  const shifts = scope.shift ? [scope.shift] : shiftNumbers(scope)
  const step = stepFor(daysInRange(scope), shifts)
  const groups = groupsOfDays(scope, daysIn[step])
  const slots = step === 'shift' ? shifts : [scope.shift]

  const bars = groups.flatMap(({ from, to }, group) => {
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
  return { step, shifts, groups, slotCount: slots.length, bars }
}
