import { groupBy, isEqual, partition } from 'es-toolkit'
import { periodsOfTotals } from '#rules/cureSheets.js'
import { holds, recordedIn, shareOut } from '#rules/curePeriods.js'
import { cureProblem, negated, totalOf } from '#rules/cures.js'
import { refusal } from '#rules/errors.js'
import { cappedAt } from '#rules/time.js'
import { flagIfUnexpected } from './flagIfUnexpected.js'
import { itemRefusal } from './itemRefusal.js'
import { postCures } from './postCures.js'
import { readFacts } from './readFacts.js'
import { replaceSpans } from './sheetSpans.js'

const refuse = ({ index, press, pressId }, problem) =>
  itemRefusal(problem, index, [press?.code ?? pressId])

function withTimes(sheet, window) {
  const now = Date.now()
  return sheet.items.map((item) => {
    const asOf = cappedAt(now, item.asOf ?? sheet.asOf)
    if (asOf < window.from) throw refusal('shift_not_begun')
    return { ...item, asOf, readAt: item.readAt ?? asOf }
  })
}

async function checkedTotals(trx, items) {
  const ids = items.map(({ pressId }) => pressId)
  const rows = await trx
    .selectFrom('presses')
    .select(['id', 'code', 'status', 'statusSince'])
    .where('id', 'in', ids)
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

// Gives one press's totals, each with its periods and the spans now in them.
const locate = (totals, facts, window) =>
  periodsOfTotals(totals, facts.stints, window).map((periods, index) => {
    if (periods.length === 0) {
      throw refuse(totals[index], { code: 'not_on_sheet', field: 'bladderId' })
    }
    const oldSpans = facts.spans.filter(({ from }) =>
      periods.some((period) => holds(period, from))
    )
    return { ...totals[index], facts, periods, oldSpans }
  })

const isOutdated = ({ oldSpans, asOf }) =>
  oldSpans.some((span) => span.asOf > asOf)

const spansOf = (total, user) =>
  shareOut(total, total.periods, total.facts.entries).map((share) => ({
    ...total,
    ...share,
    userId: user.id,
  }))

const differenceOf = (span) => ({
  ...span,
  ...totalOf([span, negated(recordedIn(span, span.facts))]),
  kind: 'sheet',
  at: span.to - 1,
})

// Sets each row's total as of its time. Gives the rows that it leaves alone
// because they already have another total as of a later time.
export async function saveSheet(trx, user, window, sheet) {
  if (sheet.items.length === 0) return []
  const totals = await checkedTotals(trx, withTimes(sheet, window))
  const byPress = groupBy(totals, ({ pressId }) => pressId)
  const factsOf = await readFacts(trx, Object.keys(byPress), window)
  const [outdated, standing] = partition(
    Object.entries(byPress).flatMap(([id, own]) =>
      locate(own, factsOf(id), window)
    ),
    isOutdated
  )

  const oldSpans = standing.flatMap((total) => total.oldSpans)
  const spans = standing.flatMap((total) => spansOf(total, user))
  await replaceSpans(trx, oldSpans, spans)
  await postCures(trx, spans.map(differenceOf))
  for (const { press, from, count } of spans) {
    if (count > 0) await flagIfUnexpected(trx, press, from)
  }
  return outdated.filter(
    (total) => !isEqual(totalOf([total]), totalOf(total.oldSpans))
  )
}
