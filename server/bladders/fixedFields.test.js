import assert from 'node:assert/strict'
import { it } from 'node:test'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant, sendPressEdit } from '#test/plant.js'

onEachEngine('a record that is sent back whole', (engine) => {
  it('is refused if it has another cure count or bladder, and taken otherwise', async (t) => {
    const { admin, addUser, addPress, addBladder } = await openPlant(t, engine)
    const [press, bladder] = [await addPress(), await addBladder()]
    const patch = (changes) =>
      admin.patch(`/bladders/${bladder.id}`, { ...bladder, ...changes })
    assertRefused(
      await patch({ cureCount: 5 }),
      422,
      'count_needs_correction',
      'cureCount'
    )
    assert.equal((await patch({ cureLimit: 500 })).body.cureLimit, 500)

    const technician = await addUser('technician')
    const edit = (changes) => sendPressEdit(technician, press, changes)
    const holding = { installedBladderId: bladder.id }
    assertRefused(await edit(holding), 422, 'bladder_needs_swap')
    assert.equal(
      (await edit({ ...holding, bladderInId: bladder.id })).status,
      200
    )
    assertRefused(
      await edit({ installedBladderId: null }),
      422,
      'bladder_needs_swap'
    )
    assert.equal(
      (await edit({ ...holding, bladderOut: { to: 'stock' } })).status,
      200
    )
  })
})
