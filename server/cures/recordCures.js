import { chunk, groupBy, memoize, uniq } from 'es-toolkit'
import { periodsOf } from '#rules/curePeriods.js'
import { cureProblem, negated, totalOf } from '#rules/cures.js'
import { identityKey } from '#rules/text.js'
import { stintsByPress } from '../bladders/stints.js'
import { flagIfUnexpected } from './flagIfUnexpected.js'
import { itemRefusal } from './itemRefusal.js'
import { spansByPress } from './sheetSpans.js'
import { postCures } from './postCures.js'

const VALUES_PER_QUERY = 1000

async function pressFinder(trx, items) {
  const keys = uniq(items.map(({ pressCode }) => pressCode)).map(identityKey)
  const presses = new Map()
  for (const part of chunk(keys, VALUES_PER_QUERY)) {
    const rows = await trx
      .selectFrom('presses')
      .select(['id', 'codeKey', 'status', 'statusSince'])
      .where('codeKey', 'in', part)
      .execute()
    for (const press of rows) presses.set(press.codeKey, press)
  }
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

// An entry with no clientId repeats any entry of its press and time.
async function withoutRepeats(trx, pressId, entries) {
  const seen = new Set()
  const see = ({ at, clientId }) => seen.add(at).add(`${at} ${clientId ?? ''}`)
  for (const part of chunk(entries, VALUES_PER_QUERY)) {
    const stored = await trx
      .selectFrom('cureLedger')
      .select(['at', 'clientId'])
      .where('pressId', '=', pressId)
      .where(
        'at',
        'in',
        part.map(({ at }) => at)
      )
      .where('kind', '=', 'entry')
      .execute()
    stored.forEach(see)
  }
  return entries.filter((entry) => {
    const { at, clientId } = entry
    const isRepeat = seen.has(clientId ? `${at} ${clientId}` : at)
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
  const entries = (await checkedEntries(trx, items)).sort((a, b) => a.at - b.at)
  if (entries.length === 0) return { created: 0, repeated: 0 }
  const byPress = groupBy(entries, ({ pressId }) => pressId)
  const range = { from: entries[0].at, to: entries.at(-1).at + 1 }
  const stints = await stintsByPress(trx, Object.keys(byPress), range)
  const spans = await spansByPress(trx, Object.keys(byPress), range)

  const postings = []
  let created = 0
  for (const [pressId, sent] of Object.entries(byPress)) {
    const fresh = await withoutRepeats(trx, pressId, sent)
    const periods = periodsOf(stints[pressId] ?? [], range)
    postings.push(postingsOf(fresh, periods, spans[pressId] ?? []))
    created += fresh.length
    const latest = fresh.findLast(({ count }) => count > 0)
    if (latest) await flagIfUnexpected(trx, latest.press, latest.at)
  }
  await postCures(trx, postings.flat())
  return { created, repeated: items.length - created }
}
