import {
  breakDown,
  groupsOf,
  mostFirst,
  percentOf,
  ratioOf,
  totalOf,
} from './figures.js'

// An idle press is not wanted, so its time counts neither for nor against it.
export const downtimeStatuses = ['down', 'bladder_change', 'maintenance']

const isDowntime = ({ status }) => downtimeStatuses.includes(status)

function spansOfPress(entries) {
  const spans = []
  for (const entry of entries) {
    const last = spans.at(-1)
    const keepsStatus = last?.status === entry.status
    if (keepsStatus && last.reasonCode === entry.reasonCode) {
      last.reason = entry.reason
      continue
    }
    if (last) last.end = entry.start
    const statusSince = keepsStatus ? last.statusSince : entry.start
    spans.push({ ...entry, statusSince, end: null })
  }
  return spans
}

// Turns status entries, oldest first, into stretches of one status and reason,
// each with its `seconds` inside the period. One with no `end` counts up to `now`.
export const spansWithin = (period, entries, now) =>
  [...groupsOf(entries, ({ pressId }) => pressId).values()]
    .flatMap(spansOfPress)
    .map((span) => ({
      ...span,
      seconds: period.secondsBetween(span.start, span.end ?? now),
    }))
    .filter((span) => span.seconds > 0 || period.includes(span.start))

function reliabilityOf(spans) {
  const inStatus = (wanted) => spans.filter(({ status }) => status === wanted)
  const down = inStatus('down')
  const stops = spans.filter(isDowntime)
  const runningSeconds = totalOf(inStatus('running'), 'seconds')
  const downtimeSeconds = totalOf(stops, 'seconds')
  // A press that is given another reason while it is down has not failed again.
  const failures = new Set(
    down.map(({ pressId, statusSince }) => `${pressId} ${statusSince}`)
  ).size
  return {
    runningSeconds,
    downtimeSeconds,
    stops: stops.length,
    failures,
    availabilityPercent: percentOf(
      runningSeconds,
      runningSeconds + downtimeSeconds
    ),
    mtbfSeconds: ratioOf(runningSeconds, failures),
    mttrSeconds: ratioOf(totalOf(down, 'seconds'), failures),
  }
}

export function downtimeReport(spans) {
  const longestFirst = mostFirst('downtimeSeconds')
  const wanted = spans.filter(({ status }) => status !== 'idle')
  return {
    totals: reliabilityOf(wanted),
    byReason: breakDown(
      spans.filter(isDowntime),
      ['status', 'reasonCode'],
      (stops) => ({
        downtimeSeconds: totalOf(stops, 'seconds'),
        stops: stops.length,
      })
    ).sort(longestFirst),
    byPress: breakDown(wanted, ['pressCode', 'pressId'], reliabilityOf).sort(
      longestFirst
    ),
  }
}
