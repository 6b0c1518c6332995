import { median, sumBy } from 'es-toolkit/math'
import { curesLeft, wearOf } from './bladders.js'
import { HOUR } from './time.js'

export const dueGroups = ['over', 'this_shift', 'next_shift', 'unknown']
export const LOW_SPARE_DAYS = 2

const MIN_CURES_FOR_RATE = 10
const MIN_TIME_FOR_RATE = HOUR

// A press's cures an hour, from its recent shifts as `{ cures, duration }`; null
// with too little data. The median keeps one long stop from delaying every forecast.
export function hourlyRate(shifts) {
  const worked = shifts.filter(
    ({ cures, duration }) => cures > 0 && duration >= MIN_TIME_FOR_RATE
  )
  if (sumBy(worked, ({ cures }) => cures) < MIN_CURES_FOR_RATE) return null
  return median(worked.map(({ cures, duration }) => (cures * HOUR) / duration))
}

// When a running press's bladder reaches its limit, or null if that is unknown.
// Its count is as of `countedAt`, which with sheets is hours ago.
export function dueTime({ status, bladder, rate, countedAt }, now) {
  if (status !== 'running' || !rate || curesLeft(bladder) === 0) return null
  return Math.max(
    now,
    countedAt + Math.round((curesLeft(bladder) * HOUR) / rate)
  )
}

// One of `dueGroups`, or null for a bladder that needs no thought yet.
export function dueGroup(bladder, dueAt, [thisShift, nextShift]) {
  const wear = wearOf(bladder)
  if (wear === 'over') return 'over'
  if (dueAt === null) return wear === 'due' ? 'unknown' : null
  if (dueAt < thisShift.to) return 'this_shift'
  return dueAt < nextShift.to ? 'next_shift' : null
}
