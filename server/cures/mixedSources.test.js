import assert from 'node:assert/strict'
import { it } from 'node:test'
import { MORNING_SHEET, at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'
import { importerOf, lines } from '#test/imports.js'

onEachEngine('cures from several sources', (engine) => {
  async function setUp(t, bladderFields) {
    const floor = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress(bladderFields)
    const { load } = importerOf(floor.admin)
    const row = { pressId: press.id, bladderId: press.bladder.id, defects: 0 }
    floor.setClock(at('14:30'))
    return {
      ...floor,
      press,
      load,
      importCures: (time, count) =>
        load(
          'cures',
          lines('pressCode,at,count', `${press.code},${time},${count}`)
        ),
      saveTotal: (count) =>
        floor.technician.ok.put(MORNING_SHEET, { items: [{ ...row, count }] }),
    }
  }

  it('counts once the cures that were imported while their controller was cut off', async (t) => {
    const { press, entry, ...floor } = await setUp(t)
    await floor.importCures(at('07:00'), 5)
    const items = [entry(press, at('07:00'), 5), entry(press, at('07:00'), 2)]
    assert.deepEqual(await floor.controller.ok.post('/cures', { items }), {
      created: 1,
      repeated: 1,
    })
    assert.deepEqual(await floor.countsOf(press.bladder), [7])
    assert.deepEqual(await floor.outputOf(press), [['2026-03-10', 1, 7, 0]])
  })

  it('takes back unchanged an export of cures that were imported under a sheet', async (t) => {
    const { admin, load, saveTotal, importCures } = await setUp(t)
    await saveTotal(30)
    await importCures(at('07:00'), 5)
    assert.deepEqual(
      await load('cures', await admin.ok.get('/exports/cures')),
      { created: 0, updated: 0, unchanged: 3 }
    )
  })

  it('still alerts of true wear after a mistyped total was put right', async (t) => {
    const { press, technician, saveTotal, feed } = await setUp(t, {
      cureCount: 340,
    })
    await saveTotal(360)
    await saveTotal(36)
    await feed(press, at('14:10'), 29)
    await feed(press, at('14:20'), 45)
    const { items } = await technician.ok.get('/alerts')
    assert.deepEqual(
      items.map(({ params }) => [params.wear, params.cureCount]),
      [
        ['over', 450],
        ['due', 405],
        ['over', 700],
      ]
    )
  })
})
