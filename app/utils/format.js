import dayjs from 'dayjs'
import 'dayjs/locale/es'
import 'dayjs/locale/vi'
import { numberText } from '#rules/text.js'
import { DAY, HOUR, MINUTE } from '#rules/time.js'
import { currentLanguage, t } from '../contexts/language'
import { plantNow } from '../services/clock'

export const formatNumber = (value) => numberText(value, currentLanguage())

export const formatSigned = (value) =>
  (value > 0 ? '+' : '') + formatNumber(value)

export const formatClock = (time) => dayjs(time).format('HH:mm')

export const formatDate = (time, pattern) =>
  dayjs(time).locale(currentLanguage()).format(pattern)

// Takes a time, or a date as YYYY-MM-DD.
export function formatDay(time) {
  const isThisYear = dayjs(time).isSame(plantNow(), 'year')
  return formatDate(
    time,
    t(isThisYear ? 'time.dayPattern' : 'time.dayAndYearPattern')
  )
}

export const formatDayOfWeek = (date) =>
  `${formatDate(date, t('time.weekdayPattern'))} ${formatDay(date)}`

// "today 09:12", "yesterday 22:30" or "4 Jan 09:12".
export function formatMoment(time) {
  const daysAgo = dayjs(plantNow())
    .startOf('day')
    .diff(dayjs(time).startOf('day'), 'day')
  const dayKey = ['time.today', 'time.yesterday'][daysAgo]
  return `${dayKey ? t(dayKey) : formatDay(time)} ${formatClock(time)}`
}

// "12 min", "3 h 5 min" or "2 d 4 h".
export function formatDuration(ms) {
  const part = (key, count) => count > 0 && t(`time.${key}`, { count })
  const days = part('days', Math.floor(ms / DAY))
  const hours = part('hours', Math.floor((ms % DAY) / HOUR))
  const minutes = !days && part('minutes', Math.floor((ms % HOUR) / MINUTE))
  return (
    [days, hours, minutes].filter(Boolean).join(' ') || t('time.underAMinute')
  )
}
