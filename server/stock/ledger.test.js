import assert from 'node:assert/strict'
import { it } from 'node:test'
import { range, sortBy, sumBy } from 'es-toolkit'
import { ledgerKinds } from '#rules/stock.js'
import { DAY, HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import fc from '#test/properties.js'
import { openStore } from '#test/stock.js'
import { bookLevelsAt } from './books.js'
import { postEntries } from './postEntries.js'

const yesterday = Date.now() - DAY

// The ledger's rule, written the slow and plain way.
function levelByLedger(entries, until = Infinity) {
  const past = sortBy(
    entries.filter(({ at }) => at <= until),
    ['at']
  )
  const start = past.findLast(({ kind }) => kind !== 'movement')
  const moved = past.filter(
    ({ kind, at }) => kind === 'movement' && at > (start?.at ?? 0)
  )
  return (start?.qty ?? 0) + sumBy(moved, ({ change }) => change)
}

const anEntry = fc
  .record({
    kind: fc.oneof(fc.constant('movement'), fc.constantFrom(...ledgerKinds)),
    amount: fc.integer({ min: -40_000, max: 40_000 }),
    at: fc.integer({ min: 0, max: 12 }).map((hour) => yesterday + hour * HOUR),
  })
  .map(({ kind, amount, at }) =>
    kind === 'movement'
      ? { kind, at, change: amount }
      : { kind, at, qty: 48_000 + amount }
  )

onEachEngine('the stock ledger', (engine) => {
  const alertedLevels = async (manager, product) =>
    (await manager.ok.get('/alerts')).items
      .filter(({ type, refId }) => type === 'low_stock' && refId === product.id)
      .map(({ params }) => params.qty)
      .reverse()

  it('keeps each level equal to its ledger in any order of arrival, with one alert for each fall', async (t) => {
    const { db, location, manager, addProduct, detail } = await openStore(
      t,
      engine
    )
    const batches = fc.array(
      fc.array(anEntry, { minLength: 1, maxLength: 4 }),
      { minLength: 1, maxLength: 5 }
    )
    const holds = async (arrivals) => {
      const product = await addProduct()
      const place = { productId: product.id, locationId: location.id }
      for (const batch of arrivals) {
        await db.write((trx) =>
          postEntries(
            trx,
            batch.map((entry) => ({ ...entry, ...place }))
          )
        )
      }
      const entries = arrivals.flat()
      const levels = entries.map(
        (_, at) => levelByLedger(entries.slice(0, at + 1)) / 1000
      )
      const { onHand, low, stock } = await detail(product)
      const level = levels.at(-1)
      assert.deepEqual([stock[0].qty, onHand, low], [level, level, level < 48])
      assert.deepEqual(
        await alertedLevels(manager, product),
        levels.filter(
          (qty, at) =>
            qty < 48 && (entries[at].kind === 'count' || levels[at - 1] >= 48)
        )
      )
      for (const at of [3, 11].map((hour) => yesterday + hour * HOUR)) {
        assert.deepEqual(await bookLevelsAt(db, [{ ...place, at }]), [
          levelByLedger(entries, at),
        ])
      }
    }
    await fc.assert(fc.asyncProperty(batches, holds), { numRuns: 30 })
  })

  it('sums decimals exactly', async (t) => {
    const { feed, aMovement, detail } = await openStore(t, engine)
    await feed(aMovement(0.1), aMovement(0.2), aMovement(-0.3))
    assert.equal((await detail()).stock[0].qty, 0)
  })

  it('alerts each manager only when a level crosses the minimum', async (t) => {
    const { feed, aMovement, manager, addUser, product } = await openStore(
      t,
      engine
    )
    const managers = [manager, await addUser('manager')]
    for (const change of [50, -3, -1, -1, 15, -12, -8])
      await feed(aMovement(change))
    for (const reader of managers)
      assert.deepEqual(await alertedLevels(reader, product), [47, 40])
  })

  it('posts a repeated movement once, and a reused number at another time anew', async (t) => {
    const { feed, aMovement, detail } = await openStore(t, engine)
    const movement = aMovement(5)
    const answers = await Promise.all(
      range(5).map(() => feed(movement, movement))
    )
    assert.equal(
      sumBy(answers, ({ created }) => created),
      1
    )
    assert.deepEqual(
      await feed(movement, { ...movement, at: isoTime(yesterday) }),
      { created: 1, repeated: 1 }
    )
    const { onHand, lastMovement } = await detail()
    assert.deepEqual([onHand, lastMovement.at], [10, movement.at])
  })

  it('refuses a whole feed for one bad item, and names it', async (t) => {
    const { erp, admin, aMovement, detail } = await openStore(t, engine)
    const send = (fields) =>
      erp.post('/stock-movements', {
        items: [aMovement(1), aMovement(1, fields)],
      })
    for (const [field, value, code] of [
      ['productCode', 'NONE', 'unknown_product'],
      ['locationCode', 'NONE', 'unknown_location'],
      ['change', 0.0001, 'invalid'],
      ['at', isoTime(Date.now() + DAY), 'movement_ahead'],
    ]) {
      assertRefused(
        await send({ [field]: value }),
        422,
        code,
        `items.1.${field}`
      )
    }
    assertRefused(
      await send({ change: 999_999_999.999 }),
      422,
      'level_too_large'
    )
    assertRefused(
      await admin.post('/stock-movements', { items: [] }),
      403,
      'forbidden'
    )
    assert.deepEqual((await detail()).stock, [])
  })

  it('lets the ERP resume the ledger, and marks a movement that a checkpoint covers', async (t) => {
    const { erp, admin, feed, aMovement, product, location } = await openStore(
      t,
      engine
    )
    await feed(aMovement(50, { at: isoTime(yesterday) }))
    const { cursor } = await erp.ok.get('/stock-movements')
    await admin.ok.post(`/products/${product.id}/adjustments`, {
      locationId: location.id,
      qty: 45,
      reason: 'Spilt',
    })
    await feed(aMovement(-2, { at: isoTime(yesterday + HOUR) }))

    const news = await erp.ok.get(`/stock-movements?after=${cursor}`)
    assert.deepEqual(
      news.items.map(({ kind, change, qty, superseded }) => [
        kind,
        change,
        qty,
        superseded,
      ]),
      [
        ['adjustment', -5, 45, false],
        ['movement', -2, null, true],
      ]
    )
    assert.deepEqual(
      await erp.ok.get(`/stock-movements?after=${news.cursor}`),
      { items: [], next: null, cursor: news.cursor }
    )
    const history = await admin.ok.get(`/products/${product.id}/movements`)
    assert.deepEqual(
      history.items.map(({ change }) => change),
      [-5, -2, 50]
    )
  })

  it('shows nothing new for an import that confirms a level, or comes twice', async (t) => {
    const { db, erp, feed, aMovement, product, location, detail } =
      await openStore(t, engine)
    await feed(aMovement(50, { at: isoTime(yesterday) }))
    const before = await detail()
    const entry = {
      kind: 'import',
      productId: product.id,
      locationId: location.id,
      qty: 50_000,
      at: yesterday + HOUR,
    }
    await db.write((trx) => postEntries(trx, [entry]))
    await db.write((trx) => postEntries(trx, [entry]))
    assert.deepEqual(await detail(), before)
    assert.equal((await erp.ok.get('/stock-movements')).items.length, 2)
  })

  it('lists a product as low until its minimum drops, or its emptied location is given up', async (t) => {
    const { admin, feed, aMovement, product, location } = await openStore(
      t,
      engine
    )
    const lowCount = async () =>
      (await admin.ok.get('/products?low=true')).items.length
    const setMinimum = (minLevel) =>
      admin.ok.patch(`/products/${product.id}`, { minLevel })
    const giveUp = () =>
      admin.delete(`/products/${product.id}/stock/${location.id}`)
    await feed(aMovement(10))
    assert.equal(await lowCount(), 1)
    await setMinimum(10)
    assert.equal(await lowCount(), 0)
    assertRefused(await giveUp(), 422, 'location_not_empty')
    await feed(aMovement(-10))
    assert.equal(await lowCount(), 1)
    assert.deepEqual((await giveUp()).body.stock, [])
    assert.equal(await lowCount(), 0)
  })

  it('retires a location only once it is empty', async (t) => {
    const { admin, feed, aMovement, location, detail } = await openStore(
      t,
      engine
    )
    const retire = () =>
      admin.patch(`/locations/${location.id}`, { retired: true })
    await feed(aMovement(10))
    assertRefused(await retire(), 422, 'location_not_empty', 'retired')
    await feed(aMovement(-10))
    assert.equal((await retire()).body.retired, true)
    assert.equal((await detail()).low, false)
    assert.deepEqual((await admin.ok.get('/locations')).items, [])
  })

  it('keeps a level in a retired location only while the feed leaves stock there', async (t) => {
    const { admin, manager, feed, aMovement, location, detail } =
      await openStore(t, engine)
    await admin.ok.patch(`/locations/${location.id}`, { retired: true })
    await feed(aMovement(60))
    assert.equal((await detail()).onHand, 60)
    await feed(aMovement(-60))
    const { low, stock } = await detail()
    assert.deepEqual({ low, stock }, { low: false, stock: [] })
    assert.deepEqual((await manager.ok.get('/alerts')).items, [])
  })
})
