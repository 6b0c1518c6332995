import assert from 'node:assert/strict'
import { it } from 'node:test'
import { anEntry, stockParts } from '#test/counts.js'
import { onEachEngine } from '#test/engines.js'
import { noSignal, outboxPhone } from '#test/outboxPhone.js'
import { openStore } from '#test/stock.js'

onEachEngine('a count made with no signal', (engine) => {
  it(
    'arrives exactly once, through restarts and with every second reply lost',
    { timeout: 300_000 },
    async (t) => {
      const phone = outboxPhone(t)
      const { db, location, manager, addUser } = await openStore(t, engine)
      const counter = await addUser('employee')
      const productIds = await stockParts(db, location.id, 200)
      const { id } = await manager.ok.post('/count-sessions', {
        locationId: location.id,
      })
      const path = `/count-sessions/${id}`

      phone.setOffline(true)
      await phone.start(counter)
      for (const [index, productId] of productIds.entries()) {
        // As "add", an entry that was taken twice would double its line.
        const body = anEntry(productId, index + 0.5, { mode: 'add' })
        await phone.outbox.add({
          id: body.clientId,
          group: id,
          path: `${path}/lines`,
          body,
        })
        if (index === 100) await phone.start(counter)
      }

      let replies = 0
      phone.network = async (send) => {
        const answer = await send()
        if (++replies % 2 === 1) throw noSignal()
        return answer
      }
      while (replies < 200) await phone.outbox.sendNow()
      await phone.start(counter)
      await phone.sendAll()

      const { lines, revision } = await manager.ok.get(path)
      assert.deepEqual(
        lines.map((line) => [line.productId, line.countedQty]),
        productIds.map((productId, index) => [productId, index + 0.5])
      )
      assert.deepEqual([revision, phone.disk.size], [200, 0])
      assert.ok(replies >= 400)
    }
  )
})
