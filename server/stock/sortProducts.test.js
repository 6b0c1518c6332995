import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import { saveProducts } from './saveProducts.js'

onEachEngine('a sorted search', (engine) => {
  it('pages through thousands of matches in order', async (t) => {
    const { db, admin } = await openPlant(t, engine)
    const products = range(5100).map((number) => ({
      code: `P-${number}`,
      name: number === 5098 ? 'Valve' : 'Seal',
      unit: 'pc',
      minLevel: 0,
    }))
    await db.write((trx) => saveProducts(trx, products))
    const path = '/products?q=seal&sort=code&order=desc&limit=2'
    const first = await admin.ok.get(path)
    const second = await admin.ok.get(`${path}&after=${first.next}`)
    assert.deepEqual(
      [...first.items, ...second.items].map(({ code }) => code),
      ['P-5099', 'P-5097', 'P-5096', 'P-5095']
    )
  })
})
