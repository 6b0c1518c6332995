import { outputReport } from '#rules/reports/output.js'
import { matching } from '../db/filters.js'

export async function readOutput(db, { from, to, shift }) {
  const totals = db
    .selectFrom('shiftOutput')
    .select(({ fn }) => [
      'pressId',
      fn.sum('cures').as('cures'),
      fn.sum('defects').as('defects'),
    ])
    .where((eb) => eb.between('date', from, to))
    .$call(matching({ shift: shift ?? undefined }))
    .groupBy('pressId')
  return outputReport(
    await db
      .selectFrom(totals.as('totals'))
      .innerJoin('presses', 'presses.id', 'pressId')
      .select(['pressId', 'code as pressCode', 'line', 'cures', 'defects'])
      .execute()
  )
}
