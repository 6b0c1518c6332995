import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { openPlant } from '#test/plant.js'
import { hasUnindexed } from '../stock/indexProducts.js'
import { saveProducts } from '../stock/saveProducts.js'
import { findBySections } from './findBySections.js'
import { lists } from './lists.js'
import { staleSections } from './refreshSections.js'

onEachEngine('the server', (engine) => {
  it('indexes saved products by itself', async (t) => {
    const { db } = await openPlant(t, engine)
    const products = range(1, 1001).map((number) => ({
      code: `P-${number}`,
      name: number === 900 ? 'Valve' : 'Seal',
      unit: 'pc',
      minLevel: 0,
    }))
    await db.write((trx) => saveProducts(trx, products))
    await eventually(
      async () =>
        !(await hasUnindexed(db)) && !(await staleSections.hasWork(db))
    )
    const search = { words: ['valve'], wanted: 2 }
    assert.deepEqual(
      await findBySections(db, lists.productsByCode, search),
      [900]
    )
  })
})
