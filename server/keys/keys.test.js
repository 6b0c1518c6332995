import assert from 'node:assert/strict'
import { it } from 'node:test'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'

onEachEngine('the list of API keys', (engine) => {
  it('searches, sorts and pages', async (t) => {
    const { admin } = await openPlant(t, engine)
    for (const name of ['Línea B', 'ERP', 'Línea A'])
      await admin.ok.post('/api-keys', { name, scopes: ['cures'] })
    const list = (query) =>
      admin.ok.get(`/api-keys?sort=name&order=asc&${query}`)
    const names = ({ items }) => items.map(({ name }) => name)

    assert.deepEqual(names(await list('q=LINEA')), ['Línea A', 'Línea B'])
    assert.deepEqual(names(await list('q=mixer')), [])
    const { next } = await list('limit=2')
    assert.deepEqual(names(await list(`after=${next}`)), ['Línea B'])
  })
})
