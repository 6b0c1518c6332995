import { uniq } from 'es-toolkit'
import { IANAZone } from 'luxon'
import { MINUTE, isoTime } from '#rules/time.js'

// Clocks change on a quarter of an hour, everywhere.
const QUARTER = 15 * MINUTE

const quarterOf = (time) => Math.floor(Date.parse(time) / QUARTER) * QUARTER

function timesIn(part, times = []) {
  for (const [name, value] of Object.entries(part)) {
    if (typeof value === 'object') timesIn(value ?? {}, times)
    else if (typeof value === 'string' && name.endsWith('At')) times.push(value)
  }
  return times
}

// Lets a phone show a document's times by the plant's clock. It cannot go by the
// zone's name: iOS refuses many, such as Asia/Saigon, and an old Android has old rules.
export function withUtcOffsets(document) {
  const { scope, shift } = document
  const zone = IANAZone.create(scope.timeZone)
  const times = timesIn(document, shift ? [shift.from, shift.to] : [])
  const utcOffsets = uniq(times.map(quarterOf))
    .sort((a, b) => a - b)
    .map((at) => ({ from: isoTime(at), minutes: zone.offset(at) }))
    .filter(({ minutes }, index, all) => minutes !== all[index - 1]?.minutes)
  return { ...document, scope: { ...scope, utcOffsets } }
}
