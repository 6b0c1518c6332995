import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { onEachEngine } from '#test/engines.js'
import { openPlant, sendPressEdit } from '#test/plant.js'
import { insertPress } from './savePress.js'

onEachEngine('a plant with hundreds of presses', (engine) => {
  it('saves and reads a sheet, and forecasts its bladders', async (t) => {
    const { db, admin, addUser, addPress, addBladder } = await openPlant(
      t,
      engine
    )
    await db.write(async (trx) => {
      for (const number of range(400))
        await insertPress(trx, admin, { code: `Z-${number}`, line: 'Z' })
    })
    const [technician, press] = [await addUser('technician'), await addPress()]
    const [, { date, shift }] = (await admin.ok.get('/plant/shifts')).items
    const path = `/cure-sheets/${date}/${shift}`
    await technician.ok.put(path, { items: [{ pressId: press.id, count: 27 }] })
    const { items } = await technician.ok.get(path)
    assert.deepEqual([items.length, items[0].count], [401, 27])

    const { id } = await addBladder({ cureCount: 440 })
    await sendPressEdit(technician, press, { bladderInId: id })
    await admin.ok.patch(`/bladders/${id}`, { cureLimit: 400 })
    const due = await technician.ok.get('/bladders/due')
    assert.deepEqual(
      due.items.map(({ pressId }) => pressId),
      [press.id]
    )
    const [{ size, spares }] = (await technician.ok.get('/bladders/spares'))
      .items
    assert.deepEqual([size, spares], ['PCR-15', 0])
  })
})
