import assert from 'node:assert/strict'
import { it } from 'node:test'
import { MORNING_SHEET, at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'
import { importerOf, lines } from '#test/imports.js'

onEachEngine('cures from several sources', (engine) => {
  async function setUp(t, bladderFields) {
    const floor = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress(bladderFields)
    const { load, preview } = importerOf(floor.admin)
    const fileOf = (...rows) =>
      lines(
        'pressCode,at,count',
        ...rows.map((row) => [press.code, ...row].join())
      )
    const row = { pressId: press.id, bladderId: press.bladder.id, defects: 0 }
    floor.setClock(at('14:30'))
    return {
      ...floor,
      press,
      load,
      preview,
      fileOf,
      importCures: (time, count) => load('cures', fileOf([time, count])),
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

  it("names the rows that may sum a controller's entries or date them differently", async (t) => {
    const { press, feed, setClock, preview, fileOf } = await setUp(t)
    setClock(at('23:00', 11))
    for (const time of ['07:00', '07:11']) await feed(press, at(time), 1)
    const overlapsOf = async (...rows) =>
      (await preview('cures', fileOf(...rows))).overlaps.map(Object.values)
    const morning = [2, press.code, at('06:00'), at('14:00')]

    assert.deepEqual(await overlapsOf([at('08:00'), 1], [at('08:11'), 1]), [
      [...morning, 2, 2],
    ])
    assert.deepEqual(await overlapsOf([at('13:59'), 36], [at('21:59'), 35]), [
      [...morning, 36, 2],
    ])
    assert.deepEqual(await overlapsOf([at('14:00'), 36], [at('22:00'), 35]), [
      [2, press.code, at('06:00'), at('22:00'), 36, 2],
    ])
    assert.deepEqual(
      await overlapsOf([at('23:59'), 99], [at('22:59', 11), 98]),
      [[2, press.code, at('06:00'), at('06:00', 11), 99, 2]]
    )
    assert.deepEqual(
      await overlapsOf([at('07:00'), 1], [at('07:11'), 1], [at('07:22'), 1]),
      []
    )
  })

  it('leaves such rows out if asked, and otherwise says that it added them', async (t) => {
    const { press, feed, setClock, load, fileOf, outputOf } = await setUp(t)
    setClock(at('23:00'))
    await feed(press, at('07:00'), 30)
    const file = fileOf([at('13:59'), 36], [at('21:59'), 35])
    const curesByShift = async () =>
      (await outputOf(press)).map(([, , cures]) => cures)
    const answer = { created: 1, updated: 0, unchanged: 1, overlapping: 1 }

    assert.deepEqual(await load('cures', file, { skipOverlaps: true }), answer)
    assert.deepEqual(await curesByShift(), [30, 35])
    assert.deepEqual(await load('cures', file), answer)
    assert.deepEqual(await curesByShift(), [66, 35])
  })

  it('asks for a time that a row lacks, and not for its zone', async (t) => {
    const { preview, fileOf } = await setUp(t)
    const { problems } = await preview('cures', fileOf(['', 30]))
    assert.equal(problems[0].message, 'This is required.')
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
