import dayjs from 'dayjs'
import 'dayjs/locale/es.js'
import 'dayjs/locale/vi.js'
import { daysInRange } from './time.js'

export const MAX_LEAVE_TEXT = 500

export const leaveDays = ({ fromDate, toDate }) =>
  daysInRange({ from: fromDate, to: toDate })

// "11 to 13 January 2027". The first date leaves out what the last one repeats.
export function leaveDates(t, language, { fromDate, toDate }) {
  const write = (date, pattern) =>
    dayjs(date)
      .locale(language)
      .format(t(`leaveDates.${pattern}`))
  const to = write(toDate, 'whole')
  if (fromDate === toDate) return to
  const share = (unit) => dayjs(fromDate).isSame(toDate, unit)
  const pattern = share('month')
    ? 'day'
    : share('year')
      ? 'dayAndMonth'
      : 'whole'
  return t('leaveDates.range', { from: write(fromDate, pattern), to })
}
