import assert from 'node:assert/strict'
import { it } from 'node:test'
import { unpackProducts } from '#rules/catalogue.js'
import { MINUTE } from '#rules/time.js'
import { onEachEngine } from '#test/engines.js'
import { openStore } from '#test/stock.js'
import { readCatalogue } from './catalogue.js'
import { postEntries } from './postEntries.js'
import { updateProduct } from './saveProducts.js'

const lostChanges = {
  movements: (trx, { location }, { id }) =>
    postEntries(trx, [
      {
        kind: 'movement',
        productId: id,
        locationId: location.id,
        change: 9000,
        at: Date.now(),
      },
    ]),
  edits: (trx, { admin }, { id }) =>
    updateProduct(trx, admin, id, { minLevel: 1 }),
}

onEachEngine('the catalogue after a restore', (engine) => {
  for (const [name, change] of Object.entries(lostChanges)) {
    it(`starts over on a phone that saw lost ${name}, though the feed has gone on`, async (t) => {
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
      const store = await openStore(t, engine)
      const other = await store.addProduct()

      // A write that is undone stands for what the backup did not hold.
      let cursor
      const lostWrite = store.db.write(async (trx) => {
        await change(trx, store, other)
        await change(trx, store, store.product)
        cursor = (await readCatalogue(trx, { limit: 10, room: 10 })).cursor
        throw new Error('Lost')
      })
      await assert.rejects(lostWrite, /Lost/)
      t.mock.timers.tick(MINUTE)
      await store.feed(store.aMovement(1), store.aMovement(1))

      const page = await store.manager.ok.get(`/catalogue?after=${cursor}`)
      assert.deepEqual(
        unpackProducts(page.packed).map(({ onHand }) => onHand),
        [0, 2]
      )
      assert.equal(page.restarted, true)
    })
  }
})
