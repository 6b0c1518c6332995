import assert from 'node:assert/strict'
import { it } from 'node:test'
import { unpackProducts } from '#rules/catalogue.js'
import { MINUTE } from '#rules/time.js'
import { stockParts } from '#test/counts.js'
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

onEachEngine('the catalogue', (engine) => {
  it('sends the hundreds of products of a renamed location again', async (t) => {
    const { db, admin, manager, location } = await openStore(t, engine)
    await stockParts(db, location.id, 201)
    const { cursor } = await manager.ok.get('/catalogue?limit=500')
    await admin.ok.patch(`/locations/${location.id}`, { name: 'Cage' })
    const page = await manager.ok.get(`/catalogue?limit=500&after=${cursor}`)
    assert.deepEqual(
      unpackProducts(page.packed).map(({ stock }) => stock[0].locationName),
      Array(201).fill('Cage')
    )
  })
})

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
