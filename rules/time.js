export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

// Times are stored as milliseconds and travel as ISO 8601.
export const isoTime = (ms) => (ms == null ? null : new Date(ms).toISOString())

export const cappedAt = (now, claimed) => Math.min(claimed ?? now, now)

// How far ahead of ours the clock of a press controller or the ERP may run.
export const MAX_MINUTES_AHEAD = 5

export const isTooFarAhead = (at, now) => at > now + MAX_MINUTES_AHEAD * MINUTE

// Both the first and the last date count.
export const daysInRange = ({ from, to }) =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1
