import { groupBy, isEqual, partition } from 'es-toolkit'
import { periodsOfTotals, rangeUpTo } from '#rules/cureSheets.js'
import {
  cureProblem,
  holds,
  negated,
  recordedIn,
  shareOut,
  totalOf,
} from '#rules/cures.js'
import { refusal } from '#rules/errors.js'
import { cappedAt } from '#rules/time.js'
import { flagIfUnexpected } from './flagIfUnexpected.js'
import { itemRefusal } from './itemRefusal.js'
import { postCures } from './postCures.js'
import { readFacts } from './readFacts.js'
import { replaceSpans } from './sheetSpans.js'

const refuse = ({ index, press, pressId }, problem) =>
  itemRefusal(problem, index, [press?.code ?? pressId])

async function checkedTotals(trx, items) {
  const rows = await trx
    .selectFrom('presses')
    .select(['id', 'code', 'status', 'statusSince'])
    .where(
      'id',
      'in',
      items.map(({ pressId }) => pressId)
    )
    .execute()
  const presses = new Map(rows.map((press) => [press.id, press]))
  const seen = new Set()
  return items.map((item, index) => {
    const total = { ...item, index, press: presses.get(item.pressId) }
    const row = `${item.pressId} ${item.bladderId}`
    const problem =
      (!total.press && { code: 'unknown_press', field: 'pressId' }) ||
      (seen.has(row) && { code: 'row_given_twice', field: 'bladderId' }) ||
      cureProblem(item)
    if (problem) throw refuse(total, problem)
    seen.add(row)
    return total
  })
}

// Gives each total with its press's facts, its periods and the spans now in them.
async function locate(trx, totals, range, asOf) {
  const byPress = groupBy(totals, ({ pressId }) => pressId)
  const factsOf = await readFacts(trx, Object.keys(byPress), range)
  return Object.entries(byPress).flatMap(([pressId, own]) => {
    const facts = factsOf(pressId)
    return periodsOfTotals(own, facts.stints, range, asOf).map(
      (periods, index) => {
        if (periods.length === 0) {
          throw refuse(own[index], { code: 'not_on_sheet', field: 'bladderId' })
        }
        const oldSpans = facts.spans.filter(({ from }) =>
          periods.some((period) => holds(period, from))
        )
        return { ...own[index], facts, periods, oldSpans }
      }
    )
  })
}

const differenceOf = (span) => ({
  ...span,
  ...totalOf([span, negated(recordedIn(span, span.facts))]),
  kind: 'sheet',
  at: span.to - 1,
})

// Sets each row's total as of `asOf`. Gives the rows that it leaves as they are
// because a sheet that was opened later has another total for them.
export async function saveSheet(trx, user, window, input) {
  const asOf = cappedAt(Date.now(), input.asOf)
  if (asOf < window.from) throw refusal('shift_not_begun')
  if (input.items.length === 0) return []
  const range = rangeUpTo(window, asOf)
  const totals = await locate(
    trx,
    await checkedTotals(trx, input.items),
    range,
    asOf
  )
  const [outdated, standing] = partition(totals, ({ oldSpans }) =>
    oldSpans.some((span) => span.asOf > asOf)
  )

  const spans = standing.flatMap((total) =>
    shareOut(total, total.periods, total.facts.entries).map((share) => ({
      ...total,
      ...share,
      asOf,
      userId: user.id,
    }))
  )
  await replaceSpans(
    trx,
    standing.flatMap(({ oldSpans }) => oldSpans),
    spans
  )
  await postCures(trx, spans.map(differenceOf))
  for (const { press, from, count } of spans) {
    if (count > 0) await flagIfUnexpected(trx, press, from)
  }
  return outdated.filter(
    (total) => !isEqual(totalOf([total]), totalOf(total.oldSpans))
  )
}
