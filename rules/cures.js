import { MINUTE, isTooFarAhead } from './time.js'

// Gives the broken rule of an entry or a total as `{ code, field }`, or null.
export function cureProblem({ at, count, defects }, now) {
  if (defects > count) return { code: 'defects_over_cures', field: 'defects' }
  if (isTooFarAhead(at, now)) return { code: 'cure_in_future', field: 'at' }
  return null
}

// An amount is `{ count, defects }`.
export const totalOf = (amounts) => ({
  count: amounts.reduce((sum, { count }) => sum + count, 0),
  defects: amounts.reduce((sum, { defects }) => sum + defects, 0),
})

export const negated = ({ count, defects }) => ({
  count: 0 - count,
  defects: 0 - defects,
})

// No tyre cures this fast, so such a total is more likely a slip of the thumb.
const FASTEST_CURE = 4 * MINUTE

export const looksTooHigh = (count, shiftLength) =>
  count * FASTEST_CURE > shiftLength
