import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range, sumBy } from 'es-toolkit'
import { unpackProducts } from '#rules/catalogue.js'
import { MAX_QUANTITY } from '#rules/quantities.js'
import { MINUTE, isoTime } from '#rules/time.js'
import { countRows, fileOf } from '#test/bulk.js'
import { assertRefused } from '#test/client.js'
import { openLongCount, stockParts } from '#test/counts.js'
import { onEachEngine } from '#test/engines.js'
import { freePort } from '#test/freePort.js'
import { importerOf, lines } from '#test/imports.js'
import { newKey, openPlant } from '#test/plant.js'
import { openStore } from '#test/stock.js'
import { updateLocation } from '../stock/locations.js'
import { resendParts } from '../stock/resendProducts.js'
import { writeBulk } from './writeBulk.js'

const ROWS = 450
const rowsIn = (file) => file.trim().split('\n').slice(1)
const createdIn = (answers) => sumBy(answers, ({ created }) => created)
const twiceAtOnce = (send) => Promise.all([send(), send()])

async function levelsIn(db) {
  const levels = await db
    .selectFrom('stockLevels')
    .innerJoin('products', 'products.id', 'productId')
    .select(['qty', 'onHand'])
    .orderBy('sortKey')
    .execute()
  assert.ok(levels.every(({ qty, onHand }) => qty === onHand))
  return levels.map(({ qty }) => qty / 1000)
}

onEachEngine('work of several parts', (engine) => {
  it('passes barcodes from product to product, and adds a file once', async (t) => {
    const { admin, db } = await openPlant(t, engine)
    const { load, exported } = importerOf(admin)
    const file = (tagOf) =>
      fileOf(
        'code,barcode,name,unit,minLevel',
        ROWS,
        (at) => `SE-${at},TAG-${tagOf(at)},Seal,pc,1`
      )
    const answers = await twiceAtOnce(() =>
      load(
        'products',
        file((at) => at)
      )
    )
    assert.equal(createdIn(answers), ROWS)

    const reversed = file((at) => ROWS - 1 - at)
    await load('products', reversed)
    assert.deepEqual(await exported('products'), rowsIn(reversed))
    const unscannable = db
      .selectFrom('products')
      .select('code')
      .where('barcodeKey', 'is', null)
    assert.deepEqual(await unscannable.execute(), [])
    assert.equal(
      (await admin.ok.get('/products/by-barcode/TAG-0')).code,
      `SE-${ROWS - 1}`
    )
  })

  it('links users to supervisors far down the file, and invites each once', async (t) => {
    const smtpUrl = `smtp://127.0.0.1:${await freePort()}`
    const { admin, db } = await openPlant(t, engine, { smtpUrl })
    const { load, exported } = importerOf(admin)
    const last = ROWS - 1
    const file = fileOf(
      'email,employeeNo,displayName,role,supervisorEmployeeNo,active',
      ROWS,
      (at) =>
        `u${at}@plant.example,E${at},Lan,${at < last - 1 ? 'employee' : 'supervisor'},E${at === last ? at - 1 : last},true`
    )
    await load('users', file, { invite: true })
    const imported = (await exported('users')).filter((row) =>
      row.startsWith('u')
    )
    assert.deepEqual(imported.sort(), rowsIn(file).sort())
    assert.equal(await countRows(db, 'mails'), ROWS)
  })

  it('installs bladders, and credits them with a batch that comes twice at once', async (t) => {
    const plant = await openPlant(t, engine)
    const { load } = importerOf(plant.admin)
    await load(
      'presses',
      fileOf('code,line', 10, (at) => `P-${at},A`)
    )
    await load(
      'bladders',
      fileOf(
        'code,size,cureLimit,pressCode',
        10,
        (at) => `B-${at},PCR-15,450,P-${at}`
      )
    )
    const controller = plant.as(await newKey(plant.admin, 'cures'))
    const at = isoTime(Date.now() + MINUTE)
    const items = range(1230).map((number) => ({
      clientId: `c${number}`,
      pressCode: `P-${number % 10}`,
      at,
      count: 1,
    }))
    const answers = await twiceAtOnce(() =>
      controller.ok.post('/cures', { items })
    )
    assert.equal(createdIn(answers), items.length)
    const grid = await plant.admin.ok.get('/presses')
    assert.deepEqual(
      grid.items.map(({ bladder }) => [bladder.code, bladder.cureCount]),
      range(10).map((number) => [`B-${number}`, 123])
    )
  })

  it('posts a batch of movements once, or none of it', async (t) => {
    const { db, erp, location, aMovement, feed } = await openStore(t, engine)
    await stockParts(db, location.id, ROWS)
    const items = range(ROWS).map((at) =>
      aMovement(at + 1, { productCode: `PART-${at + 1}` })
    )
    const tooMuch = { ...items.at(-1), clientId: 'more', change: MAX_QUANTITY }
    assertRefused(
      await erp.post('/stock-movements', { items: [...items, tooMuch] }),
      422,
      'level_too_large'
    )
    assert.deepEqual(await levelsIn(db), Array(ROWS).fill(50))

    assert.equal(createdIn(await twiceAtOnce(() => feed(...items))), ROWS)
    assert.deepEqual(await levelsIn(db), range(51, 51 + ROWS))
  })

  it('gives each reader every one of a great many alerts before it answers', async (t) => {
    const { db, manager, addUser, location, aMovement, feed } = await openStore(
      t,
      engine
    )
    const readers = [manager]
    while (readers.length < 7) readers.push(await addUser('manager'))
    const ids = await stockParts(db, location.id, 160)
    await db.write((trx) =>
      trx.updateTable('products').set({ minLevel: 1000 }).execute()
    )
    await feed(
      ...ids.map((_id, at) => aMovement(-50, { productCode: `PART-${at + 1}` }))
    )
    for (const reader of readers) {
      const { items } = await reader.ok.get('/alerts?limit=500')
      assert.deepEqual(items.map(({ refId }) => refId).sort(), ids.toSorted())
    }
  })

  it('posts every line of a count, against the level before it', async (t) => {
    const plant = await openPlant(t, engine)
    const supervisor = await plant.addUser('supervisor')
    const { path } = await openLongCount(plant, supervisor, { lines: ROWS })
    await supervisor.ok.post(`${path}/submit`)
    const { lines } = await supervisor.ok.post(`${path}/close`)
    assert.deepEqual(
      lines.map((line) => line.expectedQty),
      Array(ROWS).fill(50)
    )
    assert.deepEqual(
      await levelsIn(plant.db),
      range(ROWS).map((at) => 48 + (at % 5))
    )
  })

  it('sets the levels of a new location, and drops them all when it is retired', async (t) => {
    const { db, admin, location } = await openStore(t, engine)
    await stockParts(db, location.id, ROWS)
    const file = fileOf(
      'productCode,locationCode,qty',
      ROWS,
      (at) => `PART-${at + 1},YARD,0`
    )
    await importerOf(admin).load('stock', file, { addLocations: true })
    assert.equal(await countRows(db, 'stockLevels'), 2 * ROWS)

    const [yard] = (await admin.ok.get('/locations?q=yard')).items
    await admin.ok.patch(`/locations/${yard.id}`, { retired: true })
    assert.deepEqual(await levelsIn(db), Array(ROWS).fill(50))
  })

  it("sends phones a location's new name, also with a product that has just come there", async (t) => {
    const { db, admin, manager, location, feed, aMovement } = await openStore(
      t,
      engine
    )
    await stockParts(db, location.id, ROWS)
    let after = ''
    async function syncedNames() {
      const { cursor, packed } = await manager.ok.get(
        `/catalogue?limit=500${after}`
      )
      after = `&after=${cursor}`
      return unpackProducts(packed).map(({ stock }) => stock[0].locationName)
    }

    const parts = await resendParts(db, [location.id])
    await feed(aMovement(1))
    await syncedNames()
    const accept = (trx) =>
      updateLocation(trx, admin, location.id, { name: 'Cage' })
    await writeBulk(db, { parts, accept })
    assert.deepEqual(await syncedNames(), Array(ROWS + 1).fill('Cage'))

    await importerOf(admin).load(
      'locations',
      lines('code,name', `${location.code},Shed`)
    )
    assert.deepEqual(await syncedNames(), Array(ROWS + 1).fill('Shed'))
  })
})
