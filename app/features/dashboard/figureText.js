import { DAY, SECOND } from '#rules/time.js'
import { t } from '../../contexts/language'
import { formatDuration, formatNumber } from '../../utils/format'

export const NO_FIGURE = '–'

export const rounded = (value, decimals) => Number(value.toFixed(decimals))

export const percentText = (value) =>
  value == null
    ? NO_FIGURE
    : t('dashboard.percent', { value: formatNumber(rounded(value, 1)) })

// Plants reckon downtime in hours, however many days they make.
export function hoursText(seconds) {
  if (seconds === 0) return t('time.minutes', { count: 0 })
  if (seconds * SECOND < DAY) return formatDuration(seconds * SECOND)
  return t('dashboard.hours', {
    hours: formatNumber(rounded(seconds / 3600, 1)),
  })
}
