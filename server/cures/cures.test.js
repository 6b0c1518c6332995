import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { assertRefused } from '#test/client.js'
import { at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'

onEachEngine('the cure feed', (engine) => {
  it('counts a batch once, however often and however fast it is sent', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress({ cureCount: 100 })
    floor.setClock(at('15:00'))
    const first = floor.entry(press, at('13:59:59.999'), 3, 1)
    const retyped = { ...first, pressCode: ` ${press.code.toLowerCase()} ` }
    const afterReset = { ...first, at: at('14:00') }
    const send = () =>
      floor.controller.ok.post('/cures', {
        items: [first, retyped, afterReset],
      })

    const answers = await Promise.all([send(), send()])
    assert.deepEqual(
      answers.sort((a, b) => b.created - a.created),
      [
        { created: 2, repeated: 1 },
        { created: 0, repeated: 3 },
      ]
    )
    assert.deepEqual(await floor.countsOf(press.bladder), [106])
    assert.deepEqual(await floor.outputOf(press), [
      ['2026-03-10', 1, 3, 1],
      ['2026-03-10', 2, 3, 1],
    ])
  })

  it('refuses a whole batch for one bad item, and names it', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress()
    const good = floor.entry(press, at('05:05'), 1)
    const send = (items) => floor.controller.post('/cures', { items })
    for (const [fault, code] of [
      [{ pressCode: 'P-999' }, 'unknown_press'],
      [{ defects: 2 }, 'defects_over_cures'],
      [{ at: at('05:05:00.001') }, 'cure_in_future'],
      [{ at: '2026-03-10T04:00:00' }, 'invalid'],
      [{ count: -1 }, 'invalid'],
      [{ count: 1.5 }, 'invalid'],
      [{ clientId: 'x'.repeat(101) }, 'invalid'],
    ]) {
      const answer = await send([good, { ...good, clientId: 'bad', ...fault }])
      const field = `items.1.${Object.keys(fault)}`
      assertRefused(answer, 422, code, field)
      assert.ok(answer.body.error.message.startsWith(field))
    }
    assert.deepEqual(await floor.outputOf(press), [])

    const full = range(5000).map((n) => ({
      ...good,
      clientId: String(n).padStart(100, 'é'),
    }))
    assertRefused(await send([...full, good]), 422, 'invalid', 'items')
    assert.deepEqual((await send(full)).body, { created: 5000, repeated: 0 })
  })

  it('takes cures from a live key with that scope only', async (t) => {
    const { admin, as, technician } = await openCuringFloor(t, engine)
    const send = (client) => client.post('/cures', { items: [] })
    const keyFor = (scope) =>
      admin.ok.post('/api-keys', { name: scope, scopes: [scope] })
    assertRefused(await send(technician), 403, 'forbidden')
    assertRefused(await send(as((await keyFor('stock')).key)), 403, 'forbidden')
    const { id, key } = await keyFor('cures')
    assert.equal((await send(as(key))).status, 200)
    await admin.ok.delete(`/api-keys/${id}`)
    assertRefused(await send(as(key)), 401, 'sign_in_needed')
  })

  it('credits the bladder that made a cure, whichever is entered late', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const [lateCures, lateSwap] = [
      await floor.addRunningPress(),
      await floor.addRunningPress(),
    ]
    floor.setClock(at('16:00'))
    const first = await floor.swap(lateCures, at('10:00'), 'scrapped')
    for (const press of [lateCures, lateSwap]) {
      await floor.feed(press, at('15:00'), 4)
      await floor.feed(press, at('10:00'), 2)
      await floor.feed(press, at('09:59:59.999'), 7)
      await floor.feed(press, at('04:00'), 9)
    }
    const second = await floor.swap(lateSwap, at('10:00'), 'scrapped')

    assert.deepEqual(
      await floor.countsOf(lateCures.bladder, first, lateSwap.bladder, second),
      [7, 6, 7, 6]
    )
    assert.deepEqual(await floor.outputOf(lateSwap), [
      ['2026-03-09', 3, 9, 0],
      ['2026-03-10', 1, 9, 0],
      ['2026-03-10', 2, 4, 0],
    ])
  })

  it('tells the grid of new cures, without making an open edit stale', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const signalled = []
    floor.db.signals.on('presses', (ids) => signalled.push(...ids))
    const press = await floor.addRunningPress()
    await eventually(() => signalled.length === 2)
    floor.setClock(at('07:00'))
    await floor.feed(press, at('07:00'), 1)
    await eventually(() => signalled[2] === press.id)
    const saved = await floor.technician.ok.put(`/presses/${press.id}`, {
      updatedAt: press.updatedAt,
      status: 'idle',
    })
    assert.equal(saved.bladder.cureCount, 1)
  })

  it('flags a press that cures while it is recorded as empty, until that is put right', async (t) => {
    const floor = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress()
    const isFlagged = async () =>
      (await floor.technician.ok.get(`/presses/${press.id}`)).curingUnexpectedly
    floor.setClock(at('08:00'))
    await floor.edit(press, {
      status: 'bladder_change',
      bladderOut: { to: 'scrapped' },
    })
    floor.setClock(at('10:00'))
    await floor.feed(press, at('07:50'), 1)
    assert.equal(await isFlagged(), false)
    await floor.feed(press, at('09:00'), 3)
    assert.equal(await isFlagged(), true)

    const fresh = await floor.addBladder()
    await floor.edit(press, {
      status: 'running',
      bladderInId: fresh.id,
      changedAt: at('08:30'),
    })
    assert.equal(await isFlagged(), false)
    assert.deepEqual(await floor.countsOf(press.bladder, fresh), [1, 3])
  })
})
