import assert from 'node:assert/strict'
import { it } from 'node:test'
import { MINUTE } from '#rules/time.js'
import { openDatabase } from '#server/db/database.js'
import { countRows, productFile } from '#test/bulk.js'
import { startCommand } from '#test/command.js'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { importerOf } from '#test/imports.js'

const ROWS = 20_000

onEachEngine('A long import', (engine) => {
  it('lets another write in half way, and is whole after a kill there', async (t) => {
    const server = await startCommand(t, { engine })
    const { load } = importerOf(await server.setUp())
    const db = await openDatabase(server.storage.database)
    t.after(() => db.close())

    async function killOnceBegun(trx) {
      const saved = await countRows(trx, 'products')
      if (saved > 0) await server.stop('SIGKILL')
      return saved
    }
    const cutOff = assert.rejects(load('products', productFile(ROWS)))
    const saved = await eventually(() => db.write(killOnceBegun), 2 * MINUTE)
    assert.ok(saved < ROWS)
    await cutOff

    await server.start()
    assert.equal(await countRows(db, 'products'), ROWS)
  })
})
