import seedrandom from 'seedrandom'
import { downReasons } from '#rules/presses.js'
import { HOUR, MINUTE } from '#rules/time.js'
import { defectShareAt } from './lines.js'

const STOPS_PER_ENTRY = 0.006
const EARLY_FAILURES = 0.25
const failures = ['pinhole_leak', 'crease', 'deformed', 'clamp_tear', 'burst']
const plannedJobs = ['Mould cleaning', 'Mould change', 'Monthly service']

// The first items of a list come up most often.
const oneOf = (random, list) => list[Math.floor(random() ** 2 * list.length)]
const between = (random, low, high) => Math.round(low + random() * (high - low))

const aStop = (random) =>
  random() < 0.7
    ? { status: 'down', reasonCode: oneOf(random, downReasons) }
    : { status: 'maintenance', reason: oneOf(random, plannedJobs) }

const aLife = (random, limit) =>
  random() < EARLY_FAILURES
    ? {
        cures: between(random, limit * 0.2, limit * 0.85),
        scrapReasonCode: oneOf(random, failures),
      }
    : {
        cures: between(random, limit * 0.93, limit),
        scrapReasonCode: 'life_reached',
      }

// Makes up one press's time `from` to `to`, backwards, so that it ends running
// with `cures` on its bladder. Gives, oldest first, the bladders' `stays`, the
// `stops` (each ends in running) and its controller's `entries`.
export function imaginePast(
  { code, cycle, cureLimit, reportsEvery = HOUR },
  { from, to, cures }
) {
  const random = seedrandom(code)
  const stays = [{ cures, removedAt: null }]
  const stops = []
  const entries = []
  let at = to
  let left = cures

  function stopFor(minutes, stop) {
    const start = Math.max(from + 1, at - minutes * MINUTE)
    stops.push({ ...stop, from: start, to: at })
    at = start - 1
  }

  while (at > from) {
    if (left === 0) {
      const incoming = Object.assign(stays.at(-1), { installedAt: at })
      const outgoing = aLife(random, cureLimit)
      stopFor(between(random, 20, 50), {
        status: 'bladder_change',
        outgoing,
        incoming,
      })
      stays.push(Object.assign(outgoing, { removedAt: stops.at(-1).from }))
      left = outgoing.cures
      continue
    }
    const count = Math.min(left, Math.round(reportsEvery / cycle))
    const defects = Number(random() < count * defectShareAt(at))
    entries.push({ clientId: String(at), pressCode: code, at, count, defects })
    left -= count
    at -= count * cycle
    if (at > from && random() < STOPS_PER_ENTRY)
      stopFor(between(random, 20, 240), aStop(random))
  }
  Object.assign(stays.at(-1), { installedAt: from, openingCount: left })
  return {
    stays: stays.reverse(),
    stops: stops.reverse(),
    entries: entries.reverse(),
  }
}
