import { clamp, sumBy } from 'es-toolkit'
import { MINUTE } from './time.js'

export const MAX_CURE_BATCH = 5000
const CLOCK_TOLERANCE = 5 * MINUTE

// Gives the broken rule of an entry or a total as `{ code, field }`, or null.
export function cureProblem({ at, count, defects }, now) {
  if (defects > count) return { code: 'defects_over_cures', field: 'defects' }
  if (at > now + CLOCK_TOLERANCE) return { code: 'cure_in_future', field: 'at' }
  return null
}

// An amount is `{ count, defects }`.
export const totalOf = (amounts) => ({
  count: sumBy(amounts, ({ count }) => count),
  defects: sumBy(amounts, ({ defects }) => defects),
})

export const negated = ({ count, defects }) => ({
  count: 0 - count,
  defects: 0 - defects,
})

// A range of time holds its `from` but not its `to`.
export const holds = ({ from, to }, at) => from <= at && at < to

// Cuts a range at each bladder change. A period's `stint` is null while the
// press is empty. `stints` are one press's, oldest first.
export function periodsOf(stints, range) {
  const periods = []
  let from = range.from
  function extendTo(end, stint) {
    const to = Math.min(end, range.to)
    if (to <= from) return
    periods.push({ from, to, stint, bladderId: stint?.bladderId ?? null })
    from = to
  }
  for (const stint of stints) {
    extendTo(stint.installedAt, null)
    extendTo(stint.removedAt ?? Infinity, stint)
  }
  extendTo(Infinity, null)
  return periods
}

// What one press made in a range: the totals of sheets where they stand, and
// the entries everywhere else. No span may cross an end of the range.
export const recordedIn = (range, { entries, spans }) =>
  totalOf([
    ...spans.filter(({ from }) => holds(range, from)),
    ...entries.filter(
      ({ at }) => holds(range, at) && !spans.some((span) => holds(span, at))
    ),
  ])

// Shares a total between ranges by their length, as far as that agrees with
// the entries in them. Gives each range with its amount; nothing is lost to rounding.
export function shareOut(total, [range, ...others], entries) {
  if (others.length === 0) return [{ ...range, ...totalOf([total]) }]
  const lengthOf = (ranges) => sumBy(ranges, ({ from, to }) => to - from)
  const enteredIn = (ranges) =>
    sumBy(ranges, (each) => recordedIn(each, { entries, spans: [] }).count)

  const byTime =
    total.count * (lengthOf([range]) / lengthOf([range, ...others]))
  const bounds = [enteredIn([range]), total.count - enteredIn(others)].map(
    (bound) => clamp(bound, 0, total.count)
  )
  const count = clamp(
    Math.round(byTime),
    Math.min(...bounds),
    Math.max(...bounds)
  )
  const defects = count && Math.round((total.defects * count) / total.count)
  const rest = totalOf([total, negated({ count, defects })])
  return [{ ...range, count, defects }, ...shareOut(rest, others, entries)]
}
