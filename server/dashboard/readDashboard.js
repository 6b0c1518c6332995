import { percentOf } from '#rules/reports/figures.js'
import { outputOf } from '#rules/reports/output.js'
import { isoTime } from '#rules/time.js'
import { prepared } from '../db/prepared.js'
import { readPlantNow } from './readPlantNow.js'
import { inShiftOf, readScope } from './readScope.js'

const shiftTotals = prepared((db, slot) =>
  db
    .selectFrom('shiftTotals')
    .select(['date', 'shift', 'cures', 'defects'])
    .where((eb) => eb.between('date', slot('from'), slot('to')))
    .orderBy('date')
    .orderBy('shift')
)

// One row a shift and a few counts: quick enough to need no thread.
export async function readDashboard(db, filter, now) {
  const scope = await readScope(db, filter, now)
  const [{ kpis, recorded }, totals] = await Promise.all([
    readPlantNow(db, scope),
    shiftTotals(db, scope),
  ])
  const shiftCount = Math.max(
    scope.shiftCount,
    ...totals.map(({ shift }) => shift)
  )
  const shifts = totals.filter(inShiftOf(scope))
  for (const row of shifts)
    row.defectPercent = percentOf(row.defects, row.cures)
  const { cures, defectPercent } = outputOf(shifts)
  return {
    takenAt: isoTime(now),
    scope: { ...scope, shiftCount },
    kpis: { ...kpis, output: cures, defectPercent },
    recorded,
    series: { shifts },
  }
}
