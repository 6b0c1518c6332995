import { breakDown, percentOf, totalOf } from './figures.js'

export function outputOf(rows) {
  const cures = totalOf(rows, 'cures')
  const defects = totalOf(rows, 'defects')
  return { cures, defects, defectPercent: percentOf(defects, cures) }
}

export const outputReport = (pressTotals) => ({
  totals: outputOf(pressTotals),
  byLine: breakDown(pressTotals, ['line'], outputOf),
  byPress: breakDown(pressTotals, ['line', 'pressCode', 'pressId'], outputOf),
})
