import { uniq } from 'es-toolkit/array'
import { holds, periodsOf, recordedIn } from './curePeriods.js'
import { totalOf } from './cures.js'

// The part of a shift that a sheet opened at the time `asOf` stands for.
export const rangeUpTo = ({ from, to }, asOf) => ({
  from,
  to: Math.min(to, asOf + 1),
})

const periodsWith = (periods, { bladderId }) =>
  periods.filter((period) => period.bladderId === bladderId)

// One press's rows: one for each bladder that it held in the range, and one with
// no bladder if it made cures while empty or is empty at the end.
export function sheetRowsOf(facts, range) {
  const periods = periodsOf(facts.stints, range)
  return uniq(periods.map(({ bladderId }) => bladderId))
    .map((bladderId) => {
      const own = periodsWith(periods, { bladderId })
      const isOwn = (at) => own.some((period) => holds(period, at))
      const { from } = own[0]
      const { to } = own.at(-1)
      return {
        bladderId,
        from,
        to,
        ...totalOf(own.map((period) => recordedIn(period, facts))),
        source:
          (facts.spans.some((span) => isOwn(span.from)) && 'sheet') ||
          (facts.entries.some((entry) => isOwn(entry.at)) && 'feed') ||
          null,
      }
    })
    .filter((row) => row.bladderId || row.count > 0 || row.to === range.to)
}

const knownAt = (stints, time) =>
  stints
    .filter(({ installEnteredAt }) => installEnteredAt <= time)
    .map((stint) =>
      stint.removalEnteredAt > time ? { ...stint, removedAt: null } : stint
    )

// For each of one press's totals, the periods that it stands for; none if the
// press never held that bladder. A total means the row that its author saw at
// `readAt`, so one from before a bladder change was entered covers both bladders.
export function periodsOfTotals(totals, stints, window) {
  const seenIn = (view) =>
    totals.map((total) =>
      periodsWith(periodsOf(view, rangeUpTo(window, total.asOf)), total)
    )
  const readAt = Math.max(...totals.map((total) => total.readAt))
  const seen = seenIn(knownAt(stints, readAt))
  if (seen.some((periods) => periods.length === 0)) return seenIn(stints)
  return seen.map((periods) =>
    periods.flatMap((period) => periodsOf(stints, period))
  )
}
