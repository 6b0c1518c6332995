import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { countBy, pick, range } from 'es-toolkit'
import { MAX_COUNT_LINES } from '#rules/counts.js'
import { DAY, HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { anEntry, stockParts } from '#test/counts.js'
import { onEachEngine } from '#test/engines.js'
import { openStore } from '#test/stock.js'
import { postEntries } from '../stock/postEntries.js'

const dayStart = Date.now() - DAY
const oClock = (hour) => isoTime(dayStart + hour * HOUR)

const assertHas = (record, fields) =>
  assert.deepEqual(pick(record, Object.keys(fields)), fields)

const statusesOf = (answers) => countBy(answers, ({ status }) => status)

// An open count of a location that holds 50 of a product whose minimum is 48.
async function setUp(t, engine) {
  const store = await openStore(t, engine)
  const { product, location } = store
  const counter = await store.addUser('employee')
  const supervisor = await store.addUser('supervisor')
  const move = (change, hour) =>
    store.feed(store.aMovement(change, { at: oClock(hour) }))
  await move(50, 0)
  const open = () =>
    supervisor.post('/count-sessions', { locationId: location.id })
  const { id } = (await open()).body
  const path = `/count-sessions/${id}`
  const send = (qty, fields, user = counter) =>
    user.post(`${path}/lines`, anEntry(product.id, qty, fields))

  return {
    ...store,
    counter,
    supervisor,
    id,
    path,
    open,
    move,
    send,
    enter: (qty, fields, user = counter) => send(qty, fields, user.ok),
    step: (action, body) => supervisor.post(`${path}/${action}`, body),
    read: () => counter.ok.get(path),
    level: async () => (await store.detail()).stock[0].qty,
    alertsOf: async (user, wanted) =>
      (await user.ok.get('/alerts')).items.filter(
        ({ type }) => type === wanted
      ),
    async finish() {
      await counter.ok.post(`${path}/submit`)
      return supervisor.ok.post(`${path}/close`)
    },
  }
}

onEachEngine('what a count posts', (engine) => {
  it('keeps goods issued after the scan, though the line syncs later', async (t) => {
    const { move, enter, finish, level } = await setUp(t, engine)
    await move(-10, 10.5)
    const figures = { expectedQty: 50, variancePercent: -10, levelAfter: 35 }
    assertHas(await enter(45, { scannedAt: oClock(10) }), figures)
    assertHas((await finish()).lines[0], figures)
    assert.equal(await level(), 35)
  })

  it('expects the level at the scan, not at the opening', async (t) => {
    const { move, enter, finish, level } = await setUp(t, engine)
    await move(-10, 9)
    await enter(40)
    assertHas((await finish()).lines[0], { expectedQty: 40, variance: 0 })
    assert.equal(await level(), 40)
  })

  it('takes nothing off twice when an earlier issue is fed after the close', async (t) => {
    const { move, enter, finish, level, read } = await setUp(t, engine)
    await enter(40, { scannedAt: oClock(10) })
    const closed = await finish()
    await move(-10, 9)
    assert.equal(await level(), 40)
    assert.deepEqual(await read(), closed)
  })

  it('drops the variance when an earlier issue is fed before the close', async (t) => {
    const { move, enter, finish, read } = await setUp(t, engine)
    assertHas(await enter(40, { scannedAt: oClock(10) }), { variance: -10 })
    await move(-10, 9)
    assertHas((await read()).lines[0], { variance: 0 })
    assertHas((await finish()).lines[0], { variance: 0, levelAfter: 40 })
  })

  it('takes nothing off twice when an import has set the same level', async (t) => {
    const { db, product, location, enter, finish, level } = await setUp(
      t,
      engine
    )
    await enter(45, { scannedAt: oClock(10) })
    const place = { productId: product.id, locationId: location.id }
    await db.write((trx) =>
      postEntries(trx, [
        { ...place, kind: 'import', qty: 45_000, at: Date.now() },
      ])
    )
    await finish()
    assert.equal(await level(), 45)
  })

  it('posts a new item, and lists and leaves what nobody scanned', async (t) => {
    const { product, addProduct, enter, finish, level, detail } = await setUp(
      t,
      engine
    )
    const found = await addProduct()
    await enter(6, { productId: found.id })
    const { lines, uncounted } = await finish()
    assertHas(lines[0], { expectedQty: 0, variance: 6, variancePercent: null })
    assert.deepEqual(
      uncounted.map((row) => [row.productId, row.expectedQty]),
      [[product.id, 50]]
    )
    assert.deepEqual([await level(), (await detail(found)).onHand], [50, 6])
  })

  for (const size of [1, 501]) {
    it(`posts and alerts once when two closes of ${size} lines race`, async (t) => {
      const count = await setUp(t, engine)
      const { db, id, path, manager, supervisor, enter } = count
      const others = await stockParts(db, count.location.id, size - 1)
      await Promise.all(others.map((productId) => enter(49, { productId })))
      await enter(45)
      await count.step('submit')
      const answers = await Promise.all(
        [manager, supervisor].map((user) => user.ok.post(`${path}/close`))
      )
      assert.deepEqual(answers[0], answers[1])
      const posted = await db
        .selectFrom('stockMovements')
        .select('seq')
        .where('refId', '=', id)
        .execute()
      assert.deepEqual([posted.length, await count.level()], [size, 45])
      assert.equal((await count.alertsOf(manager, 'low_stock')).length, 1)
    })
  }

  it('keeps an entry that comes after the close as late, and does not post it', async (t) => {
    const { enter, send, finish, read, level } = await setUp(t, engine)
    const inTime = await enter(45)
    await finish()
    const late = await enter(7)
    assertHas(late, { late: true, countedQty: 7 })
    assertHas(await send(7, pick(late, ['clientId'])), {
      status: 200,
      body: late,
    })
    assertHas(await enter(45, pick(inTime, ['clientId'])), { late: false })
    const { lines, lateEntries } = await read()
    assert.deepEqual(lateEntries, [late])
    assert.deepEqual([lines[0].countedQty, await level()], [45, 45])
  })
})

onEachEngine('count lines', (engine) => {
  it('asks before a second entry, and sums exactly, each clientId once', async (t) => {
    const { send, read } = await setUp(t, engine)
    const firsts = await Promise.all(range(5).map(() => send(0.1)))
    assert.deepEqual(statusesOf(firsts), { 201: 1, 422: 4 })
    assertRefused(await send(0.2), 422, 'already_counted', 'mode')
    const added = { clientId: randomUUID(), mode: 'add' }
    const adds = await Promise.all(range(5).map(() => send(0.2, added)))
    assert.deepEqual(statusesOf(adds), { 200: 4, 201: 1 })
    const { lines, lineCount } = await read()
    assert.deepEqual([lineCount, lines[0].countedQty], [1, 0.3])
  })

  it('refuses to erase an entry that its author never saw', async (t) => {
    const { counter, supervisor, product, path, enter, send } = await setUp(
      t,
      engine
    )
    const replaces = [(await enter(10)).clientId]
    await enter(5, { mode: 'add' }, supervisor)
    assertRefused(
      await counter.post(
        `${path}/removals`,
        anEntry(product.id, 0, { replaces })
      ),
      422,
      'already_counted'
    )
    const refused = await send(12, { mode: 'replace', replaces })
    assertRefused(refused, 422, 'already_counted')
    const seen = refused.body.error.line.entries.map((entry) => entry.clientId)
    assertHas(await enter(12, { mode: 'replace', replaces: seen }), {
      countedQty: 12,
    })
  })

  it("keeps a line's time for a correction, and moves it for a new scan", async (t) => {
    const { move, enter } = await setUp(t, engine)
    await enter(54, { scannedAt: oClock(10) })
    await move(-10, 11)
    assertHas(await enter(45, { mode: 'replace' }), {
      scannedAt: oClock(10),
      expectedQty: 50,
    })
    assertHas(await enter(35, { mode: 'replace', scannedAt: oClock(12) }), {
      expectedQty: 40,
    })
    assertHas(await enter(1, { mode: 'add', scannedAt: oClock(9) }), {
      scannedAt: oClock(12),
    })
    const ahead = await enter(1, { mode: 'add', scannedAt: oClock(99) })
    assert.ok(Date.parse(ahead.scannedAt) <= Date.now())
  })

  it('tells other phones only what changed, a line taken out included', async (t) => {
    const { counter, product, addProduct, path, enter, finish, level } =
      await setUp(t, engine)
    await enter(45)
    const { revision } = await enter(3, { productId: (await addProduct()).id })
    await counter.ok.post(`${path}/removals`, anEntry(product.id))
    const changes = await counter.ok.get(`${path}/changes?since=${revision}`)
    assert.deepEqual(
      changes.lines.map((line) => [line.productId, line.entries]),
      [[product.id, []]]
    )
    const { lines, lineCount, uncounted } = await finish()
    assert.deepEqual([lines.length, lineCount, uncounted.length], [1, 1, 1])
    assert.equal(await level(), 50)
  })

  it('refuses bad input by its field, and keeps the count so far', async (t) => {
    const { db, counter, path, addProduct, enter, send, read } = await setUp(
      t,
      engine
    )
    await enter(45)
    const before = await read()
    for (const qty of [-1, 0.0001, '1,5', null, 1e12, 999_999_999]) {
      const { status, body } = await send(qty, { mode: 'add' })
      assert.deepEqual(
        [status, Object.keys(body.error.fields)],
        [422, ['countedQty']]
      )
    }
    assertRefused(
      await send(1, { productId: randomUUID() }),
      422,
      'no_such_product'
    )
    assertRefused(await send(1, { mode: 'remove' }), 422, 'invalid', 'mode')
    assertRefused(
      await counter.get(`${path}/changes?since=1e12`),
      422,
      'invalid',
      'since'
    )
    assertRefused(
      await counter.get(`/count-sessions/${randomUUID()}`),
      404,
      'not_found'
    )
    assert.deepEqual(await read(), before)

    await db.write((trx) =>
      trx
        .updateTable('countSessions')
        .set({ lineCount: MAX_COUNT_LINES })
        .execute()
    )
    assertRefused(
      await send(1, { productId: (await addProduct()).id }),
      422,
      'count_full'
    )
  })
})

onEachEngine('count sessions', (engine) => {
  it('alerts once for a submit, and closes only the revision that was reviewed', async (t) => {
    const { counter, supervisor, id, path, enter, step, alertsOf, level } =
      await setUp(t, engine)
    await enter(45)
    assertRefused(await step('close'), 422, 'count_is_open')
    await counter.ok.post(`${path}/submit`)
    const { revision } = await counter.ok.post(`${path}/submit`)
    const [alert, ...more] = await alertsOf(supervisor, 'count_submitted')
    assertHas(alert.params, {
      locationName: 'Curing store',
      lines: 1,
      differing: 1,
    })
    assert.deepEqual([alert.refId, more], [id, []])

    const added = await enter(4, { mode: 'add' })
    assertRefused(await step('close', { revision }), 422, 'count_changed')
    await step('close', { revision: added.revision })
    assert.equal(await level(), 49)
    for (const action of ['recount', 'discard'])
      assertRefused(await step(action), 422, 'count_is_closed')
  })

  it('stays open for a recount when an older submit arrives', async (t) => {
    const { step } = await setUp(t, engine)
    await step('submit')
    assertHas((await step('recount')).body, { status: 'open', recounts: 1 })
    assertHas((await step('submit', { recounts: 0 })).body, { status: 'open' })
    assertHas((await step('submit', { recounts: 1, withLines: false })).body, {
      status: 'submitted',
    })
  })

  it('runs one count for a location, until it is discarded unposted', async (t) => {
    const { counter, id, open, enter, step, level } = await setUp(t, engine)
    await enter(45)
    assertHas((await open()).body.error, {
      code: 'count_already_open',
      sessionId: id,
    })
    await step('discard')
    assertRefused(await step('close'), 422, 'count_is_discarded')
    assert.deepEqual(statusesOf(await Promise.all(range(4).map(open))), {
      201: 1,
      422: 3,
    })
    const { items } = await counter.ok.get('/count-sessions?status=discarded')
    assert.deepEqual([items.map((item) => item.id), await level()], [[id], 50])
  })

  it('lets floor staff count, leads manage, and executives only read', async (t) => {
    const { admin, counter, location, path, addUser, send } = await setUp(
      t,
      engine
    )
    const executive = await addUser('executive')
    await executive.ok.get(path)
    const answers = await Promise.all([
      counter.post('/count-sessions', { locationId: location.id }),
      ...['close', 'recount', 'discard'].map((action) =>
        counter.post(`${path}/${action}`)
      ),
      ...['submit', 'removals'].map((action) =>
        executive.post(`${path}/${action}`)
      ),
      send(1, {}, executive),
      admin.get(path),
    ])
    for (const answer of answers) assertRefused(answer, 403, 'forbidden')
  })
})
