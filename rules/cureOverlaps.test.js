import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from '#test/properties.js'
import { byShiftsInQuestion } from './cureOverlaps.js'
import { shiftCalendar } from './shifts.js'
import { HOUR } from './time.js'

const calendar = shiftCalendar([
  { timeZone: 'Europe/Berlin', shiftStarts: ['06:00', '14:00', '22:00'] },
])
const BEFORE_SUMMER_TIME = Date.parse('2026-03-27T00:00Z')

const anyEntry = fc.record({
  pressId: fc.constantFrom('a', 'b'),
  at: fc.nat(100).map((hours) => BEFORE_SUMMER_TIME + hours * HOUR),
  count: fc.nat(3),
})

test('each entry is in one group of its press, whose shifts reach either side of its time', () => {
  fc.assert(
    fc.property(fc.array(anyEntry), (all) => {
      const groups = byShiftsInQuestion(all, calendar)
      for (const entry of all) {
        const [{ pressId, shifts }, ...others] = groups.filter(({ entries }) =>
          entries.includes(entry)
        )
        assert.deepEqual([pressId, others], [entry.pressId, []])
        assert.ok(shifts[0].from < entry.at && entry.at < shifts.at(-1).to)
      }
    })
  )
})
