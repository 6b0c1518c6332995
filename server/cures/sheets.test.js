import assert from 'node:assert/strict'
import { it } from 'node:test'
import { assertRefused } from '#test/client.js'
import { MORNING_SHEET, at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'

async function openSheet(t, engine, bladderFields) {
  const floor = await openCuringFloor(t, engine)
  const press = await floor.addRunningPress(bladderFields)
  const total = (count, fields) => ({
    pressId: press.id,
    bladderId: press.bladder.id,
    count,
    defects: 0,
    ...fields,
  })
  const save = (asOf, ...items) =>
    floor.technician.ok.put(MORNING_SHEET, { asOf, items })
  async function rows() {
    const { items } = await floor.technician.ok.get(MORNING_SHEET)
    return items.map((row) => [
      row.bladderId,
      row.count,
      row.defects,
      row.source,
    ])
  }
  floor.setClock(at('14:30'))
  return { ...floor, press, old: press.bladder, total, save, rows }
}

onEachEngine('the cure sheet', (engine) => {
  it('has a row for each bladder of the shift, filled with what is recorded', async (t) => {
    const { press, old, rows, ...floor } = await openSheet(t, engine)
    await floor.feed(press, at('07:00'), 5, 1)
    await floor.feed(press, at('14:00'), 9)
    await floor.edit(press, {
      status: 'bladder_change',
      bladderOut: { to: 'stock' },
      changedAt: at('10:00'),
    })
    const fresh = await floor.addBladder()
    await floor.edit(press, {
      status: 'running',
      bladderInId: fresh.id,
      changedAt: at('10:30'),
    })
    await floor.addPress()
    assert.deepEqual(await rows(), [
      [old.id, 5, 1, 'feed'],
      [fresh.id, 0, 0, null],
      [null, 0, 0, null],
    ])
  })

  it('counts once when two people save it, and takes a lower total back off', async (t) => {
    const { press, old, total, save, ...floor } = await openSheet(t, engine)
    const supervisor = await floor.addUser('supervisor')
    await floor.feed(press, at('07:00'), 5)
    await Promise.all([
      save(at('13:50'), total(40, { defects: 2 })),
      supervisor.ok.put(MORNING_SHEET, {
        asOf: at('13:55'),
        items: [total(40, { defects: 2 })],
      }),
    ])
    assert.deepEqual(await floor.countsOf(old), [40])
    await save(undefined, total(3))
    assert.deepEqual(await floor.countsOf(old), [3])
    assert.deepEqual(await floor.outputOf(press), [['2026-03-10', 1, 3, 0]])
  })

  it('stands for everything up to the time it was opened, and nothing after', async (t) => {
    const { press, old, total, save, rows, ...floor } = await openSheet(
      t,
      engine
    )
    await floor.feed(press, at('13:10'), 1)
    await save(at('13:00'), total(36))
    await floor.feed(press, at('13:00'), 4, 1)
    await floor.feed(press, at('13:40'), 2)
    const { outdated } = await save(at('12:00'), total(50))

    assert.deepEqual(outdated, [{ pressId: press.id, bladderId: old.id }])
    assert.deepEqual(await rows(), [[old.id, 39, 0, 'sheet']])
    assert.deepEqual(await floor.countsOf(old), [39])
    assert.deepEqual(await floor.outputOf(press), [['2026-03-10', 1, 39, 0]])
  })

  it('is split by time when a bladder change is entered afterwards', async (t) => {
    const { press, old, total, save, rows, ...floor } = await openSheet(
      t,
      engine
    )
    await save(undefined, total(40, { defects: 4 }))
    const fresh = await floor.swap(press, at('08:00'))
    assert.deepEqual(await rows(), [
      [old.id, 10, 1, 'sheet'],
      [fresh.id, 30, 3, 'sheet'],
    ])
    assert.deepEqual(await floor.countsOf(old, fresh), [10, 30])
    assert.deepEqual(await floor.outputOf(press), [['2026-03-10', 1, 40, 4]])

    await save(undefined, total(12), total(28, { bladderId: fresh.id }))
    assert.deepEqual(await floor.countsOf(old, fresh), [12, 28])
  })

  it('is split too when its author had not yet seen the bladder change', async (t) => {
    const { press, old, total, save, ...floor } = await openSheet(t, engine)
    const fresh = await floor.swap(press, at('12:00'))
    floor.setClock(at('15:00'))
    await save(at('14:10'), total(40))
    assert.deepEqual(await floor.countsOf(old, fresh), [30, 10])
    await save(undefined, total(44, { asOf: at('14:50'), readAt: at('14:10') }))
    assert.deepEqual(await floor.countsOf(old, fresh), [33, 11])
  })

  it('refuses a whole sheet for one bad row, and names it', async (t) => {
    const { press, total, technician, ...floor } = await openSheet(t, engine)
    const other = await floor.addPress()
    const good = { pressId: other.id, bladderId: null, count: 3 }
    for (const [row, code, field] of [
      [total(1, { defects: 2 }), 'defects_over_cures', 'defects'],
      [total(1, { pressId: technician.id }), 'unknown_press', 'pressId'],
      [total(1, { bladderId: press.id }), 'not_on_sheet', 'bladderId'],
      [good, 'row_given_twice', 'bladderId'],
    ]) {
      assertRefused(
        await technician.put(MORNING_SHEET, { items: [good, row] }),
        422,
        code,
        `items.1.${field}`
      )
    }
    assertRefused(
      await technician.put('/cure-sheets/2026-03-10/3', { items: [good] }),
      422,
      'shift_not_begun'
    )
    for (const shift of ['2026-03-10/4', '2026-02-30/1', '9999-12-31/1']) {
      assertRefused(
        await technician.get(`/cure-sheets/${shift}`),
        404,
        'not_found'
      )
    }
    assertRefused(
      await (await floor.addUser('employee')).get(MORNING_SHEET),
      403,
      'forbidden'
    )
    assert.deepEqual(await floor.outputOf(other), [])
  })

  it('alerts once at 90% and once at the limit, even if a total goes down and up again', async (t) => {
    const { press, total, save, technician, ...floor } = await openSheet(
      t,
      engine,
      { cureCount: 400 }
    )
    const supervisor = await floor.addUser('supervisor')
    const alertsOf = async (user) =>
      (await user.ok.get('/alerts')).items.map(({ type, refId, params }) => [
        type,
        refId,
        params.wear,
        params.cureCount,
      ])
    for (const count of [4, 5, 2, 49]) await save(undefined, total(count))
    await floor.feed(press, at('14:10'), 1)
    await floor.feed(press, at('14:20'), 1)

    const atLimit = ['bladder_due', press.id, 'over', 450]
    assert.deepEqual(await alertsOf(technician), [
      atLimit,
      ['bladder_due', press.id, 'due', 405],
    ])
    assert.deepEqual(await alertsOf(supervisor), [atLimit])
  })
})
