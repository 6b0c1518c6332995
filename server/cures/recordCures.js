import { groupBy, keyBy, memoize, sortBy } from 'es-toolkit'
import { periodsOf } from '#rules/curePeriods.js'
import { cureProblem, negated, totalOf } from '#rules/cures.js'
import { identityKey } from '#rules/text.js'
import { stintsByPress } from '../bladders/stints.js'
import { partsOf } from '../bulk/parts.js'
import { overTexts } from '../db/given.js'
import { flagIfUnexpected } from './flagIfUnexpected.js'
import { itemRefusal } from './itemRefusal.js'
import { spansByPress } from './sheetSpans.js'
import { ledgerRowsAt, momentOf } from './ledgerRowsAt.js'
import { postCures } from './postCures.js'

const ENTRIES_PER_PART = 500

const pressesWith = (db, column, values) =>
  overTexts(db, values, (wanted) =>
    db
      .selectFrom('presses')
      .select(['id', 'codeKey', 'status', 'statusSince'])
      .where(column, 'in', wanted)
  )

async function checkedEntries(db, items) {
  const keyOf = memoize(identityKey)
  const keys = items.map(({ pressCode }) => keyOf(pressCode))
  const presses = await pressesWith(db, 'codeKey', keys)
  const pressIds = new Map(presses.map(({ codeKey, id }) => [codeKey, id]))
  const now = Date.now()
  return items.map((item, index) => {
    const { clientId, pressCode, at, count, defects = 0 } = item
    const pressId = pressIds.get(keys[index])
    const problem = pressId
      ? cureProblem(item, now)
      : { code: 'unknown_press', field: 'pressCode' }
    if (problem) throw itemRefusal(problem, index, [clientId, pressCode])
    return { pressId, clientId, at, count, defects }
  })
}

// An entry with no clientId repeats any entry of its press and time. Once stored,
// it is repeated by a numbered one of the same count, as when a controller catches up.
async function withoutRepeats(db, entries) {
  const seen = new Set()
  const identityOf = (entry) => `${momentOf(entry)} ${entry.clientId ?? ''}`
  const see = (entry) => seen.add(momentOf(entry)).add(identityOf(entry))
  const unnumberedCounts = new Map()
  for (const stored of await ledgerRowsAt(db, entries, ['entry'])) {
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

// The parts that record `{ clientId?, pressCode, at, count, defects? }` items. They
// go press by press, so that the phones hear of each only a few times.
export async function cureParts(db, items) {
  const entries = sortBy(await checkedEntries(db, items), ['pressId', 'at'])
  return partsOf(
    'cures',
    await withoutRepeats(db, entries),
    {},
    ENTRIES_PER_PART
  )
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

async function postFresh(trx, entries) {
  const byPress = groupBy(entries, ({ pressId }) => pressId)
  const pressIds = Object.keys(byPress)
  const range = { from: entries[0].at, to: entries.at(-1).at + 1 }
  const presses = keyBy(await pressesWith(trx, 'id', pressIds), ({ id }) => id)
  const stints = await stintsByPress(trx, pressIds, range)
  const spans = await spansByPress(trx, pressIds, range)

  const postings = []
  for (const [pressId, fresh] of Object.entries(byPress)) {
    const periods = periodsOf(stints[pressId] ?? [], range)
    postings.push(postingsOf(fresh, periods, spans[pressId] ?? []))
    const latest = fresh.findLast(({ count }) => count > 0)
    if (latest) await flagIfUnexpected(trx, presses[pressId], latest.at)
  }
  await postCures(trx, postings.flat())
}

// Gives the number of repeats.
export async function recordEntries(trx, checked) {
  const sent = checked
    .map((entry) => ({ kind: 'entry', stint: null, bladderId: null, ...entry }))
    .sort((a, b) => a.at - b.at)
  const entries = await withoutRepeats(trx, sent)
  if (entries.length > 0) await postFresh(trx, entries)
  return sent.length - entries.length
}
