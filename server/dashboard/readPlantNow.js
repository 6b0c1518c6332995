import { sql } from 'kysely'
import { prepared } from '../db/prepared.js'

const counts = prepared((db, slot) => {
  const countOf = (table) => db.selectFrom(table).select(db.fn.countAll())
  const anyIn = (table) =>
    db
      .selectFrom(table)
      .select(sql`1`)
      .limit(1)
  const presses = countOf('presses').where('retired', '=', 0)
  const openIssues = countOf('issues').where('urgency', '>', 0)
  const lowProducts = countOf('products').where('lowSince', 'is not', null)
  return db.selectNoFrom([
    db
      .selectFrom('shiftTotals')
      .select(db.fn.sum('cures'))
      .where('date', '=', slot('today'))
      .as('curesToday'),
    presses.as('presses'),
    presses.where('status', '=', 'running').as('pressesRunning'),
    presses.where('status', '=', 'down').as('pressesDown'),
    openIssues.as('openIssues'),
    openIssues.where('severity', '=', 'critical').as('criticalIssues'),
    lowProducts.as('lowStockItems'),
    lowProducts
      .where('lowSince', '>=', slot('todayBeganAt'))
      .as('lowSinceToday'),
    anyIn('shiftTotals').as('hasCures'),
    anyIn('issues').as('hasIssues'),
    anyIn('stockLevels').as('hasStock'),
  ])
})

// The figures that no filter changes.
export async function readPlantNow(db, scope) {
  const [{ curesToday, hasCures, hasIssues, hasStock, ...kpis }] = await counts(
    db,
    scope
  )
  return {
    kpis: { ...kpis, outputToday: curesToday ?? 0 },
    recorded: {
      presses: kpis.presses > 0,
      cures: Boolean(hasCures),
      curesToday: curesToday !== null,
      issues: Boolean(hasIssues),
      stock: Boolean(hasStock),
    },
  }
}
