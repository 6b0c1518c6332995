import assert from 'node:assert/strict'
import { it } from 'node:test'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'

onEachEngine('the list of bladders', (engine) => {
  it('narrows to a run of codes, counting their numbers as numbers', async (t) => {
    const { admin, addBladder } = await openPlant(t, engine)
    for (const number of [98, 99, 100, 101, 990, 1000])
      await addBladder({ code: `B-${number}` })
    const { items } = await admin.ok.get(
      '/bladders?firstCode=b-99&lastCode=B-101'
    )
    assert.deepEqual(
      items.map(({ code }) => code),
      ['B-99', 'B-100', 'B-101']
    )
  })
})
