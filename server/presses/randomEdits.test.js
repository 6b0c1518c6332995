import assert from 'node:assert/strict'
import { it } from 'node:test'
import { pressStatuses } from '#rules/presses.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant, sendPressEdit } from '#test/plant.js'
import fc from '#test/properties.js'

const sometimes = (arbitrary) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 })

const anyEdit = fc.record({
  press: fc.nat(2),
  bladder: sometimes(fc.nat(4)),
  status: fc.constantFrom(...pressStatuses),
  statusReason: sometimes(fc.constantFrom('', 'Steam leak')),
  bladderOut: sometimes(
    fc.record({ to: fc.constantFrom('stock', 'stock', 'scrapped') })
  ),
})

function assertRulesHold({ presses, bladders }) {
  for (const press of presses) {
    const inside = bladders.filter(({ pressId }) => pressId === press.id)
    assert.deepEqual(
      inside.map(({ id }) => id),
      press.bladder ? [press.bladder.id] : []
    )
    if (press.status === 'running') assert.ok(press.bladder)
    if (['down', 'maintenance'].includes(press.status))
      assert.ok(press.statusReason)
  }
  for (const { state, pressId, cureCount, cureLimit } of bladders) {
    assert.equal(state === 'installed', pressId !== null)
    if (pressId) assert.ok(cureCount < cureLimit)
  }
}

onEachEngine('random press edits', (engine) => {
  it('never break a press or bladder rule', async (t) => {
    const plant = await openPlant(t, engine)
    const technician = await plant.addUser('technician')
    const reread = (kind, records) =>
      Promise.all(records.map(({ id }) => technician.ok.get(`/${kind}/${id}`)))
    let swaps = 0

    async function play(edits) {
      let floor = {
        presses: await Promise.all([0, 1, 2].map(() => plant.addPress())),
        bladders: await Promise.all(
          [0, 0, 405, 449, 450].map((cureCount) =>
            plant.addBladder({ cureCount })
          )
        ),
      }
      for (const { press, bladder, ...edit } of edits) {
        const before = floor
        const bladderInId = floor.bladders[bladder]?.id
        const { status } = await sendPressEdit(
          technician,
          floor.presses[press],
          { ...edit, bladderInId }
        )
        floor = {
          presses: await reread('presses', floor.presses),
          bladders: await reread('bladders', floor.bladders),
        }
        assertRulesHold(floor)
        before.bladders.forEach(({ state }, index) => {
          if (state === 'scrapped')
            assert.equal(floor.bladders[index].state, state)
        })
        if (status !== 200) assert.deepEqual([status, floor], [422, before])
        else if (bladderInId) swaps++
      }
    }

    const edits = fc.array(anyEdit, { minLength: 15, maxLength: 30 })
    await fc.assert(fc.asyncProperty(edits, play), { numRuns: 15 })
    assert.ok(swaps > 10, 'too few edits were accepted to show anything')
  })
})
