import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { leaveDates, leaveDays } from './leave.js'
import { addDays } from './shifts.js'
import { wordsIn } from './words.js'

const written = (language, fromDate, toDate) =>
  leaveDates(wordsIn(language), language, { fromDate, toDate })

test('a range names its month and year no more often than it must', () => {
  assert.equal(
    written('en', '2027-01-11', '2027-01-13'),
    '11 to 13 January 2027'
  )
  assert.equal(
    written('es', '2027-01-30', '2027-02-02'),
    'Del 30 de enero al 2 de febrero de 2027'
  )
  assert.equal(
    written('en', '2027-01-11', '2028-01-13'),
    '11 January 2027 to 13 January 2028'
  )
})

test('a date reads the same, and a leave lasts as long, in every time zone', () => {
  const inUtc = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  })
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
  fc.assert(
    fc.property(zones, fc.nat(1500), fc.nat(400), (zone, start, length) => {
      process.env.TZ = zone
      const fromDate = addDays('2026-01-01', start)
      assert.equal(
        written('en', fromDate, fromDate),
        inUtc.format(Date.parse(fromDate))
      )
      assert.equal(
        leaveDays({ fromDate, toDate: addDays(fromDate, length) }),
        length + 1
      )
    })
  )
})
