import { groupBy, memoize, uniq } from 'es-toolkit'
import { periodsOf } from '#rules/curePeriods.js'
import { cureProblem, negated, totalOf } from '#rules/cures.js'
import { identityKey } from '#rules/text.js'
import { stintsByPress } from '../bladders/stints.js'
import { overTexts } from '../db/given.js'
import { flagIfUnexpected } from './flagIfUnexpected.js'
import { itemRefusal } from './itemRefusal.js'
import { spansByPress } from './sheetSpans.js'
import { ledgerRowsAt, momentOf } from './ledgerRowsAt.js'
import { postCures } from './postCures.js'

async function pressFinder(trx, items) {
  const keys = uniq(items.map(({ pressCode }) => pressCode)).map(identityKey)
  const rows = await overTexts(trx, keys, (wanted) =>
    trx
      .selectFrom('presses')
      .select(['id', 'codeKey', 'status', 'statusSince'])
      .where('codeKey', 'in', wanted)
  )
  const presses = new Map(rows.map((press) => [press.codeKey, press]))
  return memoize((code) => presses.get(identityKey(code)))
}

async function checkedEntries(trx, items) {
  const pressOf = await pressFinder(trx, items)
  const now = Date.now()
  return items.map((item, index) => {
    const { clientId, pressCode, at, count, defects = 0 } = item
    const press = pressOf(pressCode)
    const problem = press
      ? cureProblem(item, now)
      : { code: 'unknown_press', field: 'pressCode' }
    if (problem) throw itemRefusal(problem, index, [clientId, pressCode])
    return {
      kind: 'entry',
      press,
      pressId: press.id,
      clientId,
      at,
      count,
      defects,
      stint: null,
      bladderId: null,
    }
  })
}

// An entry with no clientId repeats any entry of its press and time. Once stored,
// it is repeated by a numbered one of the same count, as when a controller catches up.
async function withoutRepeats(trx, entries) {
  const seen = new Set()
  const identityOf = (entry) => `${momentOf(entry)} ${entry.clientId ?? ''}`
  const see = (entry) => seen.add(momentOf(entry)).add(identityOf(entry))
  const unnumberedCounts = new Map()
  for (const stored of await ledgerRowsAt(trx, entries, ['entry'])) {
    see(stored)
    if (!stored.clientId) unnumberedCounts.set(momentOf(stored), stored.count)
  }
  return entries.filter((entry) => {
    const isRepeat =
      seen.has((entry.clientId ? identityOf : momentOf)(entry)) ||
      unnumberedCounts.get(momentOf(entry)) === entry.count
    see(entry)
    return !isRepeat
  })
}

// Pairs each range with the entries in it, in one pass: both are in time order.
function* entriesOfEach(ranges, entries) {
  let next = 0
  for (const range of ranges) {
    while (entries[next]?.at < range.from) next++
    const first = next
    while (entries[next]?.at < range.to) next++
    if (next > first) yield [range, entries.slice(first, next)]
  }
}

function postingsOf(entries, periods, spans) {
  for (const [{ stint, bladderId }, made] of entriesOfEach(periods, entries)) {
    for (const entry of made) Object.assign(entry, { stint, bladderId })
  }
  // A sheet's total already stands for these, so the sheet's own part shrinks.
  const offsets = [...entriesOfEach(spans, entries)].map(([span, covered]) => ({
    ...covered[0],
    ...negated(totalOf(covered)),
    kind: 'sheet',
    clientId: null,
    userId: span.userId,
  }))
  return [...entries, ...offsets]
}

// Records `{ clientId?, pressCode, at, count, defects? }` items, or refuses them all.
export async function recordCures(trx, items) {
  const sent = (await checkedEntries(trx, items)).sort((a, b) => a.at - b.at)
  const entries = await withoutRepeats(trx, sent)
  const counts = {
    created: entries.length,
    repeated: sent.length - entries.length,
  }
  if (entries.length === 0) return counts
  const byPress = groupBy(entries, ({ pressId }) => pressId)
  const range = { from: entries[0].at, to: entries.at(-1).at + 1 }
  const stints = await stintsByPress(trx, Object.keys(byPress), range)
  const spans = await spansByPress(trx, Object.keys(byPress), range)

  const postings = []
  for (const [pressId, fresh] of Object.entries(byPress)) {
    const periods = periodsOf(stints[pressId] ?? [], range)
    postings.push(postingsOf(fresh, periods, spans[pressId] ?? []))
    const latest = fresh.findLast(({ count }) => count > 0)
    if (latest) await flagIfUnexpected(trx, latest.press, latest.at)
  }
  await postCures(trx, postings.flat())
  return counts
}
