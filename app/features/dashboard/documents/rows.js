import { t } from '../../../contexts/language'
import { colors } from '../../../styles/theme'

export const outputColumns = ['cures', 'defects', 'defectPercent']

export const linkTo = (route, id) => (id ? { route, id } : undefined)

export const pressRow = (row) => ({
  ...row,
  press: row.pressCode ?? t('reports.noPress'),
  link: linkTo('Press', row.pressId),
})

export const outputByLine = (rows) => ({
  title: t('reports.outputByLine'),
  columns: ['line', ...outputColumns],
  rows: rows.map((row) => ({
    ...row,
    line: t('presses.line', { line: row.line }),
  })),
  meter: { color: colors.action },
  none: t('reports.output.empty'),
})
