import assert from 'node:assert/strict'
import { it } from 'node:test'
import { MORNING_SHEET, at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'

const outlooksOf = ({ items }) =>
  items.map(({ curesLeft, when, dueAt }) => [curesLeft, when, dueAt])

onEachEngine('the bladder forecast', (engine) => {
  it('lists what is due this shift and next, soonest first, beside the spares', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const presses = []
    for (const cureCount of [100, 390, 420, 430, 425])
      presses.push(await floor.addRunningPress({ cureCount }))
    const barelyUsed = await floor.addRunningPress({
      cureCount: 440,
      size: 'LT-16',
    })
    await floor.addBladder({ size: ' pcr-15 ' })
    await floor.addBladder({ cureCount: 450 })
    floor.setClock(at('10:00'))
    for (const press of presses) await floor.feed(press, at('10:00'), 20)
    await floor.feed(barelyUsed, at('10:00'), 2)
    await floor.edit(presses.at(-1), { status: 'idle' })

    const due = await floor.technician.ok.get('/bladders/due')
    assert.deepEqual(outlooksOf(due), [
      [0, 'over', null],
      [10, 'this_shift', at('12:00')],
      [40, 'next_shift', at('18:00')],
      [5, 'unknown', null],
      [8, 'unknown', null],
    ])
    assert.deepEqual(due.sizes, [
      { size: 'LT-16', needed: 1, spares: 0 },
      { size: 'PCR-15', needed: 4, spares: 1 },
    ])
    assert.equal(due.pressesWithoutRate, 1)
  })

  it('allows for the cures made since the last sheet', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const { id, bladder } = await floor.addRunningPress({ cureCount: 380 })
    floor.setClock(at('19:00'))
    await floor.technician.ok.put(MORNING_SHEET, {
      items: [{ pressId: id, bladderId: bladder.id, count: 40 }],
    })
    const [{ when, dueAt }] = (await floor.technician.ok.get('/bladders/due'))
      .items
    assert.equal(when, 'this_shift')
    assert.ok(
      Math.abs(Date.parse(dueAt) - Date.parse(at('20:00'))) < 1000,
      dueAt
    )
  })

  it('marks the sizes with under two days of spares', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const presses = []
    for (const [size, quantity] of [
      ['A', 1],
      ['B', 2],
    ]) {
      presses.push(await floor.addRunningPress({ size, cureLimit: 120 }))
      await floor.admin.ok.post('/bladders/batch', {
        firstCode: `${size}1`,
        quantity,
        size,
        cureLimit: 120,
      })
    }
    await floor.addBladder({ size: 'C' })
    floor.setClock(at('10:00'))
    for (const press of presses) await floor.feed(press, at('10:00'), 20)
    assert.deepEqual((await floor.admin.ok.get('/bladders/spares')).items, [
      { size: 'A', spares: 1, usedPerDay: 1, daysLeft: 1, low: true },
      { size: 'B', spares: 2, usedPerDay: 1, daysLeft: 2, low: false },
      { size: 'C', spares: 1, usedPerDay: 0, daysLeft: null, low: false },
    ])
  })
})
