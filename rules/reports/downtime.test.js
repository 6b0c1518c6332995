import assert from 'node:assert/strict'
import { test } from 'node:test'
import { range } from 'es-toolkit'
import fc from '#test/properties.js'
import { pressStatuses } from '../presses.js'
import { MINUTE } from '../time.js'
import { downtimeReport, downtimeStatuses, spansWithin } from './downtime.js'
import { totalOf } from './figures.js'
import { periodOf } from './period.js'

const shifts = range(9).map((index) => ({
  shift: (index % 3) + 1,
  from: (10 + index * 10) * MINUTE,
  to: (20 + index * 10) * MINUTE,
}))
const aTime = fc.nat(110).map((minute) => minute * MINUTE)
const aLog = fc
  .array(
    fc.record({
      pressId: fc.constantFrom('a', 'b'),
      status: fc.constantFrom(...pressStatuses),
      reasonCode: fc.constantFrom(null, 'steam_leak', 'loader_jam'),
      start: aTime,
    }),
    { maxLength: 20 }
  )
  .map((entries) => entries.toSorted((a, b) => a.start - b.start))

test('downtime equals a count of stopped minutes, and its rows add up to it', () => {
  fc.assert(
    fc.property(aLog, aTime, fc.nat(3), (log, now, only) => {
      const entries = log.filter(({ start }) => start <= now)
      const chosen = shifts.filter(({ shift }) => !only || shift === only)
      const statuses = chosen
        .flatMap(({ from, to }) => range(from, Math.min(to, now), MINUTE))
        .flatMap((at) =>
          ['a', 'b'].map(
            (id) =>
              entries.findLast(
                ({ pressId, start }) => pressId === id && start <= at
              )?.status
          )
        )
      const secondsIn = (wanted) =>
        statuses.filter((status) => wanted.includes(status)).length * 60

      const { totals, byReason, byPress } = downtimeReport(
        spansWithin(periodOf(chosen), entries, now)
      )
      assert.equal(totals.runningSeconds, secondsIn(['running']))
      for (const rows of [[totals], byReason, byPress]) {
        assert.equal(
          totalOf(rows, 'downtimeSeconds'),
          secondsIn(downtimeStatuses)
        )
        assert.equal(totalOf(rows, 'stops'), totals.stops)
      }
    })
  )
})
