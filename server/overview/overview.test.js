import assert from 'node:assert/strict'
import { it } from 'node:test'
import { onEachEngine } from '#test/engines.js'
import { newKey, openPlant } from '#test/plant.js'

onEachEngine("the plant's overview", (engine) => {
  it('ticks off what is set up, and keeps the newest cure when old ones follow', async (t) => {
    const { admin, addPress, as } = await openPlant(t, engine)
    async function overview() {
      const { setUp, lastCureAt } = await admin.ok.get('/overview')
      return [Object.keys(setUp).filter((step) => setUp[step]), lastCureAt]
    }
    assert.deepEqual(await overview(), [[], null])

    const [first, second] = [await addPress(), await addPress()]
    const key = await newKey(admin, 'cures')
    const newest = '2025-03-04T09:00:00.000Z'
    for (const [{ code }, at] of [
      [first, newest],
      [first, '2025-03-01T09:00:00Z'],
      [second, '2025-03-02T09:00:00Z'],
    ]) {
      await as(key).ok.post('/cures', {
        items: [{ clientId: '1', pressCode: code, at, count: 1 }],
      })
    }
    assert.deepEqual(await overview(), [['presses', 'cures'], newest])
  })
})
