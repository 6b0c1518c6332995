import { reasonText } from '#rules/presses.js'
import { t } from '../../../contexts/language'
import { colors, pressStatusColors } from '../../../styles/theme'
import { linkTo, outputByLine, outputColumns, pressRow } from './rows'

const reasonName = (code) =>
  code ? t(`reasons.${code}`) : t('reports.otherReason')

function stopName({ status, reasonCode }) {
  if (status === 'down') return reasonName(reasonCode)
  const name = t(`pressStatuses.${status}`)
  return reasonCode ? `${name}: ${reasonName(reasonCode)}` : name
}

const byPress = (rows, columns, color) => ({
  title: t('reports.byPress'),
  columns: ['press', ...columns],
  rows: rows.map(pressRow),
  meter: { color },
})

const downtimeColumns = [
  'downtimeSeconds',
  'availabilityPercent',
  'stops',
  'failures',
  'mtbfSeconds',
  'mttrSeconds',
]
const issueColumns = [
  'reported',
  'open',
  'resolved',
  'rejected',
  'acknowledgeSeconds',
  'resolveSeconds',
]

export const reportKinds = {
  output: {
    icon: 'bar-chart-outline',
    figures: outputColumns,
    tablesOf: (report) => [
      outputByLine(report.byLine),
      byPress(report.byPress, [...outputColumns, 'line'], colors.action),
    ],
  },
  downtime: {
    icon: 'stopwatch-outline',
    figures: downtimeColumns,
    tablesOf: (report) => [
      {
        title: t('reports.byReason'),
        columns: ['reason', 'downtimeSeconds', 'stops'],
        rows: report.byReason.map((row) => ({
          ...row,
          reason: stopName(row),
          color: pressStatusColors[row.status],
        })),
        meter: { color: colors.danger },
        none: t('handover.noStops'),
      },
      byPress(report.byPress, downtimeColumns, colors.amber),
    ],
  },
  'bladder-life': {
    icon: 'hourglass-outline',
    figures: ['scrapped', 'earlyFailures', 'meanCures', 'lifePercent'],
    tablesOf: (report) =>
      [
        {
          title: t('reports.bySize'),
          columns: [
            'size',
            'lifePercent',
            'meanCures',
            'meanLimit',
            'scrapped',
            'earlyFailures',
          ],
          rows: report.bySize,
          meter: { color: colors.action, full: 100 },
        },
        {
          title: t('reports.byCause'),
          columns: ['reason', 'earlyFailures', 'meanCures', 'lifePercent'],
          rows: report.byCause.map((row) => ({
            ...row,
            reason: reasonName(row.reasonCode),
          })),
          meter: { color: colors.danger },
        },
        {
          title: t('reports.shortestLives'),
          columns: [
            'bladder',
            'lifePercent',
            'reason',
            'size',
            'cureCount',
            'cureLimit',
          ],
          rows: report.shortestLives.map((row) => ({
            ...row,
            bladder: row.code,
            reason: reasonText(t, row.reasonCode, row.reason),
            link: linkTo('Bladder', row.id),
          })),
          meter: { color: colors.amber, full: 100 },
        },
      ].filter(({ rows }) => rows.length > 0),
  },
  issues: {
    icon: 'warning-outline',
    figures: issueColumns,
    tablesOf: (report) => [
      {
        title: t('reports.byCategory'),
        columns: ['category', ...issueColumns],
        rows: report.byCategory.map((row) => ({
          ...row,
          category: t(`issueCategories.${row.category}`),
        })),
        meter: { color: colors.info },
      },
      byPress(report.byPress, issueColumns, colors.info),
    ],
  },
}

// Null when the report has no rows at all.
export function reportDocument(name, report) {
  const { figures, tablesOf } = reportKinds[name]
  const tables = tablesOf(report)
  if (tables.every(({ rows }) => rows.length === 0)) return null
  const { scope, takenAt, totals } = report
  const title = t(`reports.${name}.title`)
  return { name, title, scope, takenAt, totals, figures, tables }
}
