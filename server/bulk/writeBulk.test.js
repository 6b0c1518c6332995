import assert from 'node:assert/strict'
import files from 'node:fs/promises'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'
import { it } from 'node:test'
import { range } from 'es-toolkit'
import { sql } from 'kysely'
import { addFault, countRows, productFile } from '#test/bulk.js'
import { assertRefused } from '#test/client.js'
import { emptyStorage, engines, onEachEngine } from '#test/engines.js'
import { importerOf } from '#test/imports.js'
import { anIssue, openPlant, openServer } from '#test/plant.js'
import { restoreBackup } from '../backup/restoreBackup.js'
import writeBackup from '../backup/writeBackup.js'
import { partsOf } from './parts.js'
import { storeParts } from './storedParts.js'
import { writeAsPlanned } from './writeAsPlanned.js'
import { writeBulk } from './writeBulk.js'

const ROWS = 600
const lastProduct = { code: `SE-${ROWS - 1}`, name: 'Rival', unit: 'pc' }

function locationParts(name = 'Rack') {
  const rows = range(ROWS).map((at) => ({ after: { code: `L${at}`, name } }))
  return partsOf('locations', rows)
}

// An import whose last row meets a fault, until `clearFault`.
async function pausedImport(t, engine) {
  const plant = await openPlant(t, engine)
  const clearFault = await addFault(plant, 'products', 'name')
  const file = productFile(ROWS, (number) => `Seal ${number % (ROWS - 1)}`)
  const answer = await importerOf(plant.admin).send('products', file)
  assertRefused(answer, 500, 'saving_paused')
  return { ...plant, clearFault }
}

onEachEngine('a bulk write', (engine) => {
  it('ends by itself after a fault, while only a clashing edit waits', async (t) => {
    const { db, admin, addUser, addPress, clearFault } = await pausedImport(
      t,
      engine
    )
    const rival = admin.post('/products', lastProduct)
    const technician = await addUser('technician')
    await technician.ok.post(
      '/issues',
      anIssue({ pressId: (await addPress()).id })
    )

    await clearFault()
    assertRefused(await rival, 422, 'code_taken')
    assert.equal(await countRows(db, 'products'), ROWS)
    assert.equal(await countRows(db, 'bulkParts'), 0)
  })

  it('tells a clashing edit so once it has stood still for long', async (t) => {
    const { db, admin } = await pausedImport(t, engine)
    await db.write((trx) =>
      trx.updateTable('acceptedWrites').set({ advancedAt: 0 }).execute()
    )
    assertRefused(
      await admin.post('/products', lastProduct),
      500,
      'still_saving'
    )
  })

  it('is whole in a backup that was taken before its end', async (t) => {
    const { db, settings } = await pausedImport(t, engine)
    const file = join(settings.dataDir, 'plant.backup')
    await writeBackup(db, { settings, file })

    const other = engines.find((each) => each !== engine) ?? engine
    const { remove, ...storage } = await emptyStorage(other)
    await restoreBackup(storage, file)
    const restored = await openServer(t, 'sqlite', storage)
    t.after(remove)
    assert.equal(await countRows(restored.db, 'products'), ROWS)
  })

  it('leaves nothing if it is refused, or cut off before it is accepted', async (t) => {
    const { remove, ...storage } = await emptyStorage(engine)
    const { db } = await openServer(t, 'sqlite', storage)
    const accept = () => assert.fail('Refused')
    await assert.rejects(
      writeBulk(db, { parts: locationParts(), accept }),
      /Refused/
    )
    assert.equal(await countRows(db, 'bulkParts'), 0)

    await storeParts(db, 'cut off', locationParts())
    await db.write((trx) =>
      trx.updateTable('bulkParts').set({ storedAt: 0 }).execute()
    )
    await storeParts(db, 'under way', locationParts())
    await openServer(t, 'sqlite', storage)
    t.after(remove)
    assert.equal(await countRows(db, 'bulkParts'), locationParts().length)
    assert.equal(await countRows(db, 'locations'), 0)
  })

  for (const [changes, plans] of [
    [0, 1],
    [1, 2],
    [Infinity, 4],
  ]) {
    it(`saves plan ${plans} if ${changes} changes overtake its planning`, async (t) => {
      const { db } = await openServer(t, engine)
      let planned = 0
      await writeAsPlanned(db, {
        markOf: () => Math.min(planned, changes),
        plan: () => ({ parts: locationParts(`Plan ${++planned}`) }),
      })
      assert.deepEqual(
        await db.selectFrom('locations').select('name').execute(),
        Array(ROWS).fill({ name: `Plan ${plans}` })
      )
    })
  }
})

it('A bulk write is refused whole by a disk that is nearly full', async (t) => {
  const { db } = await openServer(t, 'sqlite')
  const statfs = t.mock.method(files, 'statfs', () => ({
    bavail: 100,
    bsize: 4096,
  }))
  syncBuiltinESMExports()
  t.after(() => {
    statfs.mock.restore()
    syncBuiltinESMExports()
  })
  await db.write(async (trx) => {
    const { rows } = await sql`pragma page_count`.execute(trx)
    const roomForTheParts = sql.lit(rows[0].page_count + 15)
    await sql`pragma max_page_count = ${roomForTheParts}`.execute(trx)
  })
  await assert.rejects(writeBulk(db, { parts: locationParts() }), {
    code: 'SQLITE_FULL',
  })
  assert.equal(await countRows(db, 'locations'), 0)
})
