import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range, sumBy } from 'es-toolkit'
import { MINUTE, isoTime } from '#rules/time.js'
import { at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'
import fc from '#test/properties.js'

const OPENING_COUNTS = [0, 0, 7, 30]

// Half hours of shifts 1 and 2, so that cures and swaps often share a time.
const anyTime = fc
  .nat(31)
  .map((n) => isoTime(Date.parse(at('06:00')) + n * 30 * MINUTE))
const anyCure = fc.record({
  press: fc.nat(1),
  at: anyTime,
  clientId: fc.constantFrom('1', '2'),
  count: fc.nat(9),
})
const feeding = fc.record({
  does: fc.constant('feed'),
  picks: fc.array(fc.nat(19), { minLength: 1 }),
})
const swapping = fc.record({
  does: fc.constant('swap'),
  press: fc.nat(1),
  bladder: fc.nat(4),
  at: anyTime,
})
const totalling = fc.record({
  does: fc.constant('total'),
  shift: fc.constantFrom(1, 2),
  row: fc.nat(),
  count: fc.nat(40),
  asOf: fc.option(anyTime, { freq: 2 }),
})

// Plays `steps` on two new presses and four new bladders, and notes what the server accepted.
async function play(floor, pool, steps) {
  const { technician, controller } = floor
  const presses = await Promise.all(range(2).map(() => floor.addPress()))
  const bladders = await Promise.all(
    OPENING_COUNTS.map((cureCount) =>
      floor.addBladder({ cureCount, cureLimit: 9000 })
    )
  )
  const accepted = { cures: [], swaps: [], totals: [] }

  const sheetOf = async (shift) =>
    (await technician.ok.get(`/cure-sheets/2026-03-10/${shift}`)).items.filter(
      (row) => presses.some(({ id }) => id === row.pressId)
    )

  const moves = {
    async feed({ picks }) {
      const cures = picks.map((index) => pool[index])
      const items = cures.map((cure) => ({
        ...cure,
        pressCode: presses[cure.press].code,
      }))
      await controller.ok.post('/cures', { items })
      accepted.cures = [...new Set([...accepted.cures, ...cures])]
    },
    async swap(step) {
      const path = `/presses/${presses[step.press].id}`
      const { updatedAt, bladder } = await technician.ok.get(path)
      const { status } = await technician.put(path, {
        updatedAt,
        status: 'idle',
        changedAt: step.at,
        bladderOut: bladder && { to: 'stock' },
        bladderInId: bladders[step.bladder]?.id,
      })
      if (status === 200) accepted.swaps.push(step)
      else assert.equal(status, 422)
    },
    async total(step) {
      const rows = await sheetOf(step.shift)
      const items = [
        {
          ...rows[step.row % rows.length],
          count: step.count,
          defects: step.count % 3,
        },
      ]
      const { status } = await technician.put(
        `/cure-sheets/2026-03-10/${step.shift}`,
        { asOf: step.asOf, items }
      )
      if (status === 200) accepted.totals.push(step)
      else assert.equal(status, 422)
    },
  }
  for (const step of steps) await moves[step.does](step)
  return {
    presses,
    bladders,
    accepted,
    rows: [...(await sheetOf(1)), ...(await sheetOf(2))],
  }
}

const sumWhere = (rows, column, id, field = 'count') =>
  sumBy(
    rows.filter((row) => row[column] === id),
    (row) => row[field]
  )

async function assertBooksAgree(floor, { presses, bladders, rows }) {
  const ledger = await floor.db.selectFrom('cureLedger').selectAll().execute()
  for (const bladder of bladders) {
    const [count] = await floor.countsOf(bladder)
    const { stints } = await floor.technician.ok.get(
      `/bladders/${bladder.id}/history`
    )
    assert.equal(count, sumWhere(ledger, 'bladderId', bladder.id))
    assert.equal(
      count,
      bladder.cureCount + sumWhere(rows, 'bladderId', bladder.id)
    )
    assert.equal(count, bladder.cureCount + sumBy(stints, ({ cures }) => cures))
    assert.ok(stints.every(({ cures }) => cures >= 0))
  }
  for (const press of presses) {
    const output = await floor.outputOf(press)
    for (const [field, column] of [
      ['count', 2],
      ['defects', 3],
    ]) {
      const total = sumBy(output, (shift) => shift[column])
      assert.equal(total, sumWhere(ledger, 'pressId', press.id, field))
      assert.equal(total, sumWhere(rows, 'pressId', press.id, field))
    }
  }
}

async function forRandomPlays(t, engine, kindsOfStep, check) {
  const floor = await openCuringFloor(t, engine)
  floor.setClock(at('23:00'))
  const pool = fc.uniqueArray(anyCure, {
    selector: (cure) => `${cure.press} ${cure.at} ${cure.clientId}`,
    minLength: 20,
    maxLength: 20,
  })
  const steps = fc.array(fc.oneof(...kindsOfStep), {
    minLength: 14,
    maxLength: 24,
  })
  const property = fc.asyncProperty(pool, steps, async (...script) => {
    const outcome = await play(floor, ...script)
    await assertBooksAgree(floor, outcome)
    await check(outcome, floor)
  })
  await fc.assert(property, { numRuns: 15 })
}

onEachEngine(
  'random swaps, with late, repeated and reordered cures,',
  (engine) => {
    it("leave each bladder's count equal to its ledger and to the cures that it made", async (t) => {
      let credited = 0
      await forRandomPlays(
        t,
        engine,
        [feeding, swapping],
        async ({ bladders, accepted }, floor) => {
          const expected = [...OPENING_COUNTS]
          for (const cure of accepted.cures) {
            const maker = accepted.swaps.findLast(
              (swap) => swap.press === cure.press && swap.at <= cure.at
            )?.bladder
            if (!bladders[maker]) continue
            expected[maker] += cure.count
            credited++
          }
          assert.deepEqual(await floor.countsOf(...bladders), expected)
        }
      )
      assert.ok(credited > 30, 'too few cures met a bladder to show anything')
    })

    it('keep counts, ledger, sheets and output in step when sheets are saved too', async (t) => {
      let totals = 0
      await forRandomPlays(
        t,
        engine,
        [feeding, swapping, totalling],
        ({ accepted }) => {
          totals += accepted.totals.length
        }
      )
      assert.ok(totals > 30, 'too few totals were accepted to show anything')
    })
  }
)
