export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

// Times are stored as milliseconds and travel as ISO 8601.
export const isoTime = (ms) => (ms == null ? null : new Date(ms).toISOString())

export const cappedAt = (now, claimed) => Math.min(claimed ?? now, now)
