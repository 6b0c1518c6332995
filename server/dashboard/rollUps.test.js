import assert from 'node:assert/strict'
import { test } from 'node:test'
import { groupBy, mapValues, pickBy, sumBy } from 'es-toolkit'
import { HOUR, MINUTE, isoTime } from '#rules/time.js'
import { openClockedPlant } from '#test/clockedPlant.js'
import { onEachEngine } from '#test/engines.js'
import fc from '#test/properties.js'

// In a Berlin summer, shifts of 8 hours follow each other from 04:00 UTC.
const START = Date.parse('2026-06-01T04:00Z')
function shiftOf(at) {
  const index = Math.floor((at - START) / (8 * HOUR))
  return `2026-06-0${Math.floor(index / 3) + 1}/${(index % 3) + 1}`
}

const sumsBy = (rows, keyOf) =>
  pickBy(
    mapValues(groupBy(rows, keyOf), (group) => [
      sumBy(group, ({ cures }) => cures),
      sumBy(group, ({ defects }) => defects),
    ]),
    (sums) => sums.some(Boolean)
  )

const aStep = fc.record({
  by: fc.constantFrom('machine', 'sheet'),
  press: fc.nat(2),
  at: fc.nat(95).map((halfHours) => START + halfHours * 30 * MINUTE),
  good: fc.nat(40),
  defects: fc.nat(3),
})

onEachEngine('roll-ups', (engine) => {
  test('the bars and their rows equal the ledger after late and corrected cures', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-05-31T12:00Z')
    const presses = []
    for (const line of ['A', 'A', 'B'])
      presses.push(await plant.addPress({ line }))
    plant.at('2026-06-03T12:00Z')

    async function take({ by, press, at, good, defects }) {
      const count = good + defects
      plant.at(Date.now() + MINUTE)
      if (by === 'machine')
        return plant.cure(presses[press], count, defects, isoTime(at))
      return plant.technician.ok.put(`/cure-sheets/${shiftOf(at)}`, {
        items: [{ pressId: presses[press].id, count, defects }],
      })
    }

    async function holdsAfter(steps) {
      for (const step of steps) await take(step)
      const ledger = await plant.db
        .selectFrom('cureLedger')
        .select(['pressId', 'at', 'count as cures', 'defects'])
        .execute()
      const { series, kpis } = await plant.manager.ok.get('/dashboard')
      const { byPress, byLine } = await plant.manager.ok.get('/reports/output')
      assert.deepEqual(
        sumsBy(series.shifts, ({ date, shift }) => `${date}/${shift}`),
        sumsBy(ledger, ({ at }) => shiftOf(at))
      )
      const pressOf = ({ pressId }) => pressId
      assert.deepEqual(sumsBy(byPress, pressOf), sumsBy(ledger, pressOf))
      for (const rows of [ledger, byLine])
        assert.equal(
          sumBy(rows, ({ cures }) => cures),
          kpis.output
        )
    }
    await fc.assert(
      fc.asyncProperty(fc.array(aStep, { minLength: 1 }), holdsAfter),
      {
        numRuns: 20,
        // Each run builds on the ledger of the runs before it, so none can be shrunk.
        endOnFailure: true,
      }
    )
  })
})
