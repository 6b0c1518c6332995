import { fromThousandths, toThousandths } from './quantities.js'

export const MAX_COUNT_LINES = 20_000
export const MAX_LINE_ENTRIES = 1000

export const runningStatuses = ['open', 'submitted']
export const countStatuses = [...runningStatuses, 'closed', 'discarded']

export const isRunning = ({ status }) => runningStatuses.includes(status)

// `done` are the statuses in which taking the step again changes nothing.
export const countSteps = {
  submit: { from: ['open'], done: ['submitted', 'closed'] },
  recount: { from: ['submitted'], done: ['open'] },
  close: { from: ['submitted'], done: ['closed'] },
  discard: { from: runningStatuses, done: ['discarded'] },
}

// Rises with every step, so that a phone can tell which of two answers is newer.
export const progressOf = (session) =>
  isRunning(session)
    ? session.recounts * 2 + runningStatuses.indexOf(session.status)
    : Infinity

// A line is the sum of its entries, each `{ clientId, qty, userName }`.
export const totalOf = (entries) =>
  fromThousandths(entries.reduce((sum, { qty }) => sum + toThousandths(qty), 0))

// Whether `input` meets entries that its author did not know of.
export function clashes(entries, { mode, replaces }) {
  if (!mode) return entries.length > 0
  if (mode === 'add' || !replaces) return false
  const seen = new Set(replaces)
  return entries.some(({ clientId }) => !seen.has(clientId))
}

export function entriesAfter(
  entries,
  { mode, clientId, countedQty },
  userName
) {
  if (mode === 'remove') return []
  const entry = { clientId, qty: countedQty, userName }
  return mode === 'replace' ? [entry] : [...entries, entry]
}

// When a line was last scanned. An entry with no time corrects it, and keeps its time.
export function scanTimeAfter(lineTime, { mode, scannedAt }, now) {
  if (!scannedAt) return lineTime ?? now
  const time = Math.min(scannedAt, now)
  return mode === 'add' ? Math.max(lineTime ?? time, time) : time
}

// The percentage is null for a new item.
export function varianceOf({ countedQty, expectedQty }) {
  const expected = toThousandths(expectedQty)
  const difference = toThousandths(countedQty) - expected
  return {
    variance: fromThousandths(difference),
    variancePercent: expected === 0 ? null : (difference * 100) / expected,
  }
}

export const differs = (line) => line.countedQty !== line.expectedQty

export const hasMovedSince = (line) => line.levelAfter !== line.countedQty

// Units differ from line to line, so the percentage leads. A new item counts as 100.
const shareOf = ({ variancePercent }) => Math.abs(variancePercent ?? 100)

export const largestVarianceFirst = (a, b) =>
  shareOf(b) - shareOf(a) || Math.abs(b.variance) - Math.abs(a.variance)
