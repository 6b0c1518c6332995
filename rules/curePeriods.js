import { clamp, sumBy } from 'es-toolkit/math'
import { negated, totalOf } from './cures.js'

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
