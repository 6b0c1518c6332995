import { SECOND, daysInRange } from '../time.js'

export const MAX_RANGE_DAYS = 1096
export const DEFAULT_RANGE_DAYS = 7

// Gives the broken rule as `{ code, field, params }`, or null.
export function rangeProblem({ from, to }) {
  if (to < from) return { code: 'range_backwards', field: 'to' }
  if (daysInRange({ from, to }) <= MAX_RANGE_DAYS) return null
  const params = { limit: MAX_RANGE_DAYS }
  return { code: 'range_too_long', field: 'from', params }
}

// The time that `shifts`, oldest first, cover between them. Under a shift filter it has holes.
export function periodOf(shifts) {
  // Each moment is rounded, never a length, so that parts add up to their whole.
  const seconds = (ms) => Math.floor(ms / SECOND)
  const coveredBefore = [0]
  for (const { from, to } of shifts)
    coveredBefore.push(coveredBefore.at(-1) + seconds(to) - seconds(from))

  function firstEndingAfter(at) {
    let [low, high] = [0, shifts.length]
    while (low < high) {
      const middle = (low + high) >> 1
      if (shifts[middle].to > at) high = middle
      else low = middle + 1
    }
    return low
  }

  function coveredBy(at) {
    const index = firstEndingAfter(at)
    const start = Math.min(shifts[index]?.from ?? at, at)
    return coveredBefore[index] + seconds(at) - seconds(start)
  }

  return {
    from: shifts[0]?.from ?? 0,
    to: shifts.at(-1)?.to ?? 0,
    includes: (at) => shifts[firstEndingAfter(at)]?.from <= at,
    secondsBetween: (start, end) => coveredBy(end) - coveredBy(start),
  }
}
