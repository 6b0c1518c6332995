import { memoize, uniq } from 'es-toolkit'
import { IANAZone } from 'luxon'
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'
import { Fault } from '../problems.js'
import { dateReadings } from './dates.js'
import { settleReading, stylesShown } from './styles.js'

const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30)
const serialPattern = /^\d{5}([.,]\d+)?$/
const timePattern = new RegExp(
  '^(?<date>.{6,30}?)[T, ]{1,3}(?<hour>[01]?\\d|2[0-3]):(?<minute>[0-5]\\d)' +
    '(?::(?<second>[0-5]\\d)(?:[.,](?<fraction>\\d+))?)?' +
    ' ?(?:(?<half>[ap])\\.? ?m\\.?)?' +
    ' ?(?<utc>Z|UTC|GMT)?(?:(?<sign>[+-])(?<hours>[01]?\\d):?(?<minutes>[0-5]\\d)?)?$',
  'i'
)

const partsOf = (text) => text.match(timePattern)?.groups ?? { date: text }

function clockOf({ hour, minute, second = 0, fraction = '', half }) {
  const hours = half
    ? (hour % 12) + (/p/i.test(half) || hour > 12 ? 12 : 0)
    : hour
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3))
  return hours * HOUR + minute * MINUTE + second * SECOND + milliseconds
}

const offsetOf = ({ sign, hours = 0, minutes = 0 }) =>
  (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE)

// Turns a reading of the plant's wall clock, written as if in UTC, into a time.
function wallClockIn(timeZone) {
  const zone = IANAZone.create(timeZone)
  const offsetAt = (time) => zone.offset(time) * MINUTE
  const offsetsAround = memoize((day) =>
    uniq([offsetAt((day - 1) * DAY), offsetAt((day + 2) * DAY)])
  )
  return (wall) => {
    const offsets = offsetsAround(Math.floor(wall / DAY))
    if (offsets.length === 1) return wall - offsets[0]
    const fitting = offsets.filter((by) => offsetAt(wall - by) === by)
    if (fitting.length === 1) return wall - fitting[0]
    return new Fault(fitting.length ? 'repeated_hour' : 'skipped_hour')
  }
}

function spreadsheetTimeOf(cell) {
  if (cell instanceof Date) return cell.getTime()
  if (!serialPattern.test(cell)) return undefined
  return SPREADSHEET_DAY_ZERO + String(cell).replace(',', '.') * DAY
}

// `cells` are all the file's times, which settle its style together.
// A date alone is refused, since it names no shift.
export function timeReader(cells, { dateStyle, timeZone }) {
  const readingsOf = memoize(dateReadings)
  const texts = cells.filter((cell) => typeof cell === 'string')
  const dates = uniq(texts.map((text) => partsOf(text).date))
  const style = { chosen: dateStyle, shown: stylesShown(dates, readingsOf) }
  const fromWallClock = wallClockIn(timeZone)
  const areDates = cells.every((cell) => spreadsheetTimeOf(cell) % DAY === 0)

  return (cell) => {
    if (areDates) return new Fault('no_time_of_day')
    // A spreadsheet keeps a time as a fraction of a day, which is seldom exact.
    const stored = spreadsheetTimeOf(cell)
    if (stored) return fromWallClock(Math.round(stored / SECOND) * SECOND)

    const parts = partsOf(String(cell))
    const midnight = settleReading(readingsOf(parts.date), style, 'date')
    if (midnight instanceof Fault) return midnight
    if (!parts.hour) return new Fault('no_time_of_day')
    const wall = midnight + clockOf(parts)
    return parts.utc || parts.sign
      ? wall - offsetOf(parts)
      : fromWallClock(wall)
  }
}
