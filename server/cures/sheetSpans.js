import { groupBy } from 'es-toolkit'
import { DAY } from '#rules/time.js'
import { overRows } from '../db/given.js'
import { insertRows } from '../db/insertRows.js'

// A day's only shift, stretched by a change of time zone.
const LONGEST_SHIFT = 4 * DAY

const keys = ['pressId', 'to']
const values = ['from', 'count', 'defects', 'asOf', 'userId']

// Each press's spans that touch a range, oldest first. `pressIds` is a list or a query.
export async function spansByPress(db, pressIds, { from, to }) {
  const spans = await db
    .selectFrom('sheetSpans')
    .selectAll()
    .where('pressId', 'in', pressIds)
    .where('to', '>', from)
    .where('to', '<', to + LONGEST_SHIFT)
    .where('from', '<', to)
    .orderBy('to')
    .execute()
  return groupBy(spans, ({ pressId }) => pressId)
}

export async function replaceSpans(trx, oldSpans, newSpans) {
  await overRows(trx, { pressId: 'text', to: 'bigint' }, oldSpans, (given) =>
    trx
      .deleteFrom('sheetSpans')
      .where((eb) =>
        eb(eb.refTuple(...keys), 'in', trx.selectFrom(given).selectAll())
      )
  )
  await insertRows(trx, 'sheetSpans', newSpans, {
    columns: [...keys, ...values],
  })
}
