import { HOUR, SECOND } from '#rules/time.js'
import { t } from '../../contexts/language'
import { formatDuration, formatNumber } from '../../utils/format'

export const NO_FIGURE = '–'

export const rounded = (value, decimals) => Number(value.toFixed(decimals))

export const percentText = (value) =>
  value == null
    ? NO_FIGURE
    : t('dashboard.percent', { value: formatNumber(rounded(value, 1)) })

// Plants reckon downtime in hours and tenths, so that a column can be added up.
export function hoursText(seconds) {
  const ms = seconds * SECOND
  if (ms === 0) return t('time.minutes', { count: 0 })
  if (ms < HOUR) return formatDuration(ms)
  return t('time.hours', { count: formatNumber(rounded(ms / HOUR, 1)) })
}
