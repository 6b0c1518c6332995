import assert from 'node:assert/strict'
import { it } from 'node:test'
import { assertRefused } from '#test/client.js'
import { at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'

const shiftStarts = ['06:00', '18:00']

onEachEngine("the plant's shifts", (engine) => {
  it('change at once while there are no cures', async (t) => {
    const { admin } = await openCuringFloor(t, engine)
    assert.equal(
      (await admin.ok.patch('/plant', { shiftStarts })).shiftsApplyFrom,
      null
    )
    const { items } = await admin.ok.get('/plant/shifts')
    assert.deepEqual(items[0], {
      date: '2026-03-09',
      shift: 2,
      from: at('18:00', 9),
      to: at('06:00'),
    })
  })

  it('change from the next production day once there are cures', async (t) => {
    const { admin, ...floor } = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress()
    floor.setClock(at('07:00'))
    await floor.feed(press, at('07:00'), 1)
    await admin.ok.patch('/plant', { shiftStarts })
    assert.equal(
      (await admin.ok.patch('/plant', { name: 'North' })).shiftsApplyFrom,
      '2026-03-11'
    )

    floor.setClock(at('23:00', 11))
    await floor.feed(press, at('23:00'), 2)
    await floor.feed(press, at('23:00', 11), 3)
    assert.deepEqual(await floor.outputOf(press), [
      ['2026-03-10', 1, 1, 0],
      ['2026-03-10', 3, 2, 0],
      ['2026-03-11', 2, 3, 0],
    ])
    assert.equal((await admin.ok.get('/plant')).shiftsApplyFrom, null)
  })

  it('must each have their own start, in order', async (t) => {
    const { admin } = await openCuringFloor(t, engine)
    for (const starts of [
      [],
      ['06:00', '06:00'],
      ['06:00', '22:00', '14:00'],
    ]) {
      assertRefused(
        await admin.patch('/plant', { shiftStarts: starts }),
        422,
        'invalid',
        'shiftStarts'
      )
    }
    for (const starts of [['00:00'], ['22:00', '06:00', '14:00']]) {
      assert.deepEqual(
        (await admin.ok.patch('/plant', { shiftStarts: starts })).shiftStarts,
        starts
      )
    }
  })
})
