import dayjs from 'dayjs'
import { t } from '../../../contexts/language'
import { plantNow } from '../../../services/clock'
import { formatDate, formatDayOfWeek } from '../../../utils/format'
import { unbroken } from '../../../utils/unbroken'

export const dateLabel = (date, pattern) =>
  formatDate(date, t(`time.${pattern}Pattern`))

// A narrow chip wraps between two dates, not inside one.
const wholeDay = (date, withYear) =>
  unbroken(dateLabel(date, withYear ? 'dayAndYear' : 'day'))

// "2 to 6 Jan" or "31 Dec to 6 Jan". Years show once a range began too long ago to guess them.
export function rangeLabel({ from, to }) {
  if (from === to) return formatDayOfWeek(to)
  const start = dayjs(from)
  const isOld = dayjs(plantNow()).diff(start, 'month') >= 6
  return t('dashboard.filters.range', {
    from: start.isSame(to, 'month')
      ? start.date()
      : wholeDay(from, isOld && !start.isSame(to, 'year')),
    to: wholeDay(to, isOld),
  })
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
