import { rangeUpTo, sheetRowsOf } from '#rules/cureSheets.js'
import { isoTime } from '#rules/time.js'
import { readFacts } from './readFacts.js'

async function bladderCodesOf(db, rows) {
  const ids = rows.map(({ bladderId }) => bladderId).filter(Boolean)
  if (ids.length === 0) return new Map()
  const bladders = await db
    .selectFrom('bladders')
    .select(['id', 'code'])
    .where('id', 'in', ids)
    .execute()
  return new Map(bladders.map(({ id, code }) => [id, code]))
}

export async function readSheet(db, window) {
  const asOf = Date.now()
  const range = rangeUpTo(window, asOf)
  const allPresses = db.selectFrom('presses').select('id')
  const factsOf = await readFacts(db, allPresses, range)
  const presses = await allPresses
    .select(['code', 'line', 'retired'])
    .orderBy('sortKey')
    .execute()
  const rows = presses.flatMap(({ id, code, line, retired }) =>
    sheetRowsOf(factsOf(id), range)
      .filter((row) => !retired || row.bladderId || row.source)
      .map((row) => ({ ...row, pressId: id, pressCode: code, line }))
  )
  const bladderCodes = await bladderCodesOf(db, rows)
  return {
    asOf: isoTime(asOf),
    items: rows.map((row) => ({
      ...row,
      bladderCode: bladderCodes.get(row.bladderId) ?? null,
      from: isoTime(row.from),
      to: isoTime(row.to),
    })),
  }
}
