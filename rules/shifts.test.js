import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { addDays, shiftCalendar, withNextPattern } from './shifts.js'
import { DAY, HOUR } from './time.js'

const berlin = {
  timeZone: 'Europe/Berlin',
  shiftStarts: ['06:00', '14:00', '22:00'],
}

function shiftOf(time, pattern = berlin) {
  const { date, shift } = shiftCalendar([pattern]).shiftAt(Date.parse(time))
  return `${date} ${shift}`
}

const hoursOn = (date, patterns = [berlin]) =>
  shiftCalendar(patterns)
    .shiftsBetween(date, date)
    .map(({ from, to }) => (to - from) / HOUR)

test('the night shift belongs to the date on which it starts', () => {
  assert.equal(shiftOf('2026-03-10T23:30+01:00'), '2026-03-10 3')
  assert.equal(shiftOf('2026-03-11T05:59:59.999+01:00'), '2026-03-10 3')
  assert.equal(shiftOf('2026-03-11T06:00+01:00'), '2026-03-11 1')
})

test('a shift that starts after midnight belongs to the day of shift 1', () => {
  const pattern = { ...berlin, shiftStarts: ['08:00', '16:00', '00:00'] }
  assert.equal(shiftOf('2026-03-11T00:00+01:00', pattern), '2026-03-10 3')
})

test('the nights on which the clocks change last 7 and 9 hours', () => {
  assert.deepEqual(hoursOn('2026-03-28'), [8, 8, 7])
  assert.deepEqual(hoursOn('2026-10-24'), [8, 8, 9])
})

test('a start that the clocks skip comes an hour later, and one that they repeat comes once', () => {
  const patterns = [{ ...berlin, shiftStarts: ['14:30', '02:30'] }]
  assert.deepEqual(hoursOn('2026-03-28', patterns), [12, 11])
  assert.deepEqual(hoursOn('2026-10-24', patterns), [12, 13])
})

test('a second change on one day replaces the first', () => {
  const now = Date.parse('2026-03-10T12:00Z')
  const first = withNextPattern(
    [berlin],
    { ...berlin, shiftStarts: ['06:00'] },
    now
  )
  const second = withNextPattern(
    first,
    { ...berlin, shiftStarts: ['07:00', '19:00'] },
    now
  )
  assert.deepEqual(hoursOn('2026-03-10', second), [8, 8, 8])
  assert.deepEqual(hoursOn('2026-03-11', second), [13, 12])
  assert.deepEqual(hoursOn('2026-03-12', second), [12, 12])
})

const clockOf = (halfHours) =>
  new Date((halfHours * HOUR) / 2).toISOString().slice(11, 16)

const anyPattern = fc.record({
  timeZone: fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago'
  ),
  shiftStarts: fc
    .tuple(
      fc.nat(47),
      fc.uniqueArray(fc.nat(47), { minLength: 1, maxLength: 4 })
    )
    .map(([turn, starts]) =>
      starts.sort((a, b) => a - b).map((start) => clockOf(start + turn))
    ),
})

test('through any changes of zone and shifts, each moment is in one shift and the past stays', () => {
  const changes = fc.array(fc.tuple(anyPattern, fc.nat(3 * DAY)), {
    minLength: 1,
    maxLength: 3,
  })
  fc.assert(
    fc.property(anyPattern, changes, (firstPattern, steps) => {
      let patterns = [firstPattern]
      let now = Date.parse('2026-03-27T00:00Z')
      for (const [pattern, wait] of steps) {
        now += wait
        const before = shiftCalendar(patterns)
        patterns = withNextPattern(patterns, pattern, now)
        const after = shiftCalendar(patterns)
        const { date } = before.shiftAt(now)
        assert.deepEqual(
          after.shiftsBetween('2026-03-25', date),
          before.shiftsBetween('2026-03-25', date)
        )
        after
          .shiftsBetween('2026-03-25', addDays(date, 4))
          .forEach((window, index, all) => {
            assert.equal(window.from, all[index - 1]?.to ?? window.from)
            assert.deepEqual(after.shiftAt(window.from), window)
            assert.deepEqual(after.shiftAt(window.to - 1), window)
          })
      }
    }),
    { numRuns: 30 }
  )
})
