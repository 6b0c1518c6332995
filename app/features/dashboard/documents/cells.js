// The screen, the PDF and the CSV are all made from one document:
//   { name, title, subtitle?, shift?, scope, takenAt, totals, figures, tables }
// `figures` names columns of `totals`. A table is { title, columns, rows, none?, meter? }.
// The ending of a column's name says what it holds: Seconds, Percent or At.
import { MINUTE, SECOND, isoTime } from '#rules/time.js'
import { t } from '../../../contexts/language'
import { formatDay, formatDuration, formatNumber } from '../../../utils/format'
import { NO_FIGURE, hoursText, percentText, rounded } from '../figureText'

// By the plant's clock, wherever the reader is.
export function plantTime(time, { utcOffsets }) {
  const { minutes } = utcOffsets.findLast(({ from }) => from <= time)
  const [date, clock] = isoTime(Date.parse(time) + minutes * MINUTE).split('T')
  return { date, clock: clock.slice(0, 'hh:mm'.length) }
}

export function columnLabel(column, { short } = {}) {
  const label = t(`reports.columns.${column}`)
  return short
    ? t(`reports.shortColumns.${column}`, { defaultValue: label })
    : label
}

export function cellText({ scope, shift }, column, row) {
  const value = row[column]
  if (value == null) return NO_FIGURE
  if (column.endsWith('Seconds'))
    return shift ? formatDuration(value * SECOND) : hoursText(value)
  if (column.endsWith('Percent')) return percentText(value)
  if (column.endsWith('At')) {
    const { date, clock } = plantTime(value, scope)
    const isInShift = value >= shift.from && value < shift.to
    return isInShift ? clock : `${formatDay(date)} ${clock}`
  }
  return typeof value === 'number' ? formatNumber(Math.round(value)) : value
}

// A spreadsheet gets numbers that it can add, with their unit in the heading.
export function sheetLabel(column) {
  const label = columnLabel(column)
  if (column.endsWith('Seconds')) return t('reports.inMinutes', { label })
  return column.endsWith('Percent') ? `${label} (%)` : label
}

export function sheetValue({ scope }, column, row) {
  const value = row[column]
  if (value == null) return ''
  if (column.endsWith('At')) {
    const { date, clock } = plantTime(value, scope)
    return `${date} ${clock}`
  }
  if (typeof value !== 'number') return value
  return rounded(column.endsWith('Seconds') ? value / 60 : value, 2)
}
