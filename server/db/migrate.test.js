import assert from 'node:assert/strict'
import { it } from 'node:test'
import { emptyStorage, onEachEngine } from '#test/engines.js'
import { workOff } from '../search/backlogs.js'
import { listProducts } from '../stock/listProducts.js'
import { saveProducts } from '../stock/saveProducts.js'
import { openDatabase } from './database.js'
import { migrate, migrateWithin } from './migrate.js'

onEachEngine('an upgrade', (engine) => {
  it('keeps a stored product findable by three numbers that look like a tyre size', async (t) => {
    const { database, remove } = await emptyStorage(engine)
    const db = await openDatabase(database)
    t.after(() => db.close().then(remove))
    await db.write(async (trx) => {
      await migrateWithin(trx, '20270109-03-merges-in-steps')
      await saveProducts(trx, [
        { code: 'G', name: '150x25x12', unit: 'pc', minLevel: 0 },
      ])
      await trx
        .updateTable('products')
        .set({ searchText: 'g 150x25x12 ' })
        .execute()
    })
    await workOff(db)

    for (const step of [migrate, workOff]) {
      await step(db)
      for (const sort of [undefined, 'code']) {
        const { items } = await listProducts(db, {
          q: '150 25 12',
          limit: 5,
          sort,
        })
        assert.deepEqual(
          items.map(({ code }) => code),
          ['G']
        )
      }
    }
  })
})
