import dayjs from 'dayjs'
import { currentLanguage, t } from '../../../contexts/language'
import { formatDay } from '../../../utils/format'

export const dateLabel = (date, pattern) =>
  dayjs(date)
    .locale(currentLanguage())
    .format(t(`dashboard.datePatterns.${pattern}`))

// A narrow chip wraps between two dates, not inside one.
const wholeDay = (date) => formatDay(date).replace(/ /g, '\u00a0')

export function rangeLabel({ from, to }) {
  if (from === to) return `${dateLabel(to, 'weekday')} ${formatDay(to)}`
  const first = dayjs(from).isSame(to, 'month')
    ? dayjs(from).date()
    : wholeDay(from)
  return t('dashboard.filters.range', { from: first, to: wholeDay(to) })
}

export function presetLabel(days) {
  if (days === 1) return t('dashboard.filters.today')
  return days > 31
    ? t('dashboard.filters.lastWeeks', { weeks: days / 7 })
    : t('dashboard.filters.lastDays', { days })
}

export const shiftLabel = (shift) =>
  shift
    ? t('dashboard.filters.shift', { shift })
    : t('dashboard.filters.allShifts')

export const scopeLabel = (scope) =>
  `${rangeLabel(scope)} · ${shiftLabel(scope.shift)}`

export const shiftNumbers = ({ shiftCount }) =>
  Array.from({ length: shiftCount }, (_, index) => index + 1)
