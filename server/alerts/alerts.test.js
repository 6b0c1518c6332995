import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { DAY, HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue, newKey, openPlant, sendPressEdit } from '#test/plant.js'

const SETTINGS = '/me/alert-settings'

onEachEngine('alerts', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const technician = await plant.addUser('technician')
    const supervisor = await plant.addUser('supervisor')
    return {
      ...plant,
      technician,
      supervisor,
      report: (fields) => technician.ok.post('/issues', anIssue(fields)),
      listed: async (field, query = '') =>
        (await supervisor.ok.get(`/alerts${query}`)).items.map(
          (alert) => alert[field]
        ),
    }
  }

  it('pages read and unread alerts together, newest first, and filters them', async (t) => {
    const { technician, supervisor, addPress, report, listed } = await setUp(t)
    const press = await addPress()
    await sendPressEdit(technician, press, {
      status: 'down',
      reasonCode: 'steam_leak',
    })
    const refIds = [press.id]
    while (refIds.length < 5) refIds.unshift((await report()).id)
    const [ids, seqs] = [await listed('id'), await listed('seq')]
    for (const id of [ids[1], ids[2]])
      await supervisor.ok.post(`/alerts/${id}/read`)

    const { next } = await supervisor.ok.get('/alerts?limit=2')
    assert.deepEqual(await listed('refId'), refIds)
    assert.deepEqual(
      await listed('id', `?limit=2&after=${next}`),
      ids.slice(2, 4)
    )
    assert.deepEqual(await listed('id', '?unread=true'), [
      ids[0],
      ids[3],
      ids[4],
    ])
    assert.deepEqual(await listed('refId', '?topic=presses'), [press.id])
    assert.deepEqual(await listed('id', `?since=${seqs[2]}`), ids.slice(0, 2))
    assertRefused(
      await supervisor.get('/alerts?topic=news'),
      422,
      'invalid',
      'topic'
    )
  })

  it('marks read only its reader’s own alerts, and none that came after the mark', async (t) => {
    const { supervisor, addUser, report, listed } = await setUp(t)
    const colleague = await addUser('supervisor')
    await Promise.all([report(), report()])
    const [[id], [upTo]] = [await listed('id'), await listed('seq')]
    assertRefused(await colleague.post(`/alerts/${id}/read`), 404, 'not_found')
    await colleague.ok.post('/alerts/read')
    assert.deepEqual(await colleague.ok.get('/alerts/unread'), { seqs: [] })
    assert.deepEqual(await listed('read'), [false, false])

    await report()
    await supervisor.ok.post('/alerts/read', { upTo })
    assert.deepEqual(await listed('read'), [false, true, true])
    assert.equal((await supervisor.ok.post(`/alerts/${id}/read`)).read, true)
  })

  it('marks hundreds of alerts read at once', async (t) => {
    const { supervisor, report } = await setUp(t)
    await Promise.all(Array.from({ length: 210 }, () => report()))
    await supervisor.ok.post('/alerts/read')
    assert.deepEqual(await supervisor.ok.get('/alerts/unread'), { seqs: [] })
  })

  it('says who dealt with an issue, a worn bladder, a count and each stop of a press', async (t) => {
    const {
      as,
      admin,
      technician,
      addUser,
      addPress,
      addBladder,
      report,
      listed,
    } = await setUp(t)
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    const manager = await addUser('manager')
    const press = await addPress()
    async function edit(user, change) {
      t.mock.timers.tick(HOUR)
      assert.equal((await sendPressEdit(user, press, change)).status, 200)
    }
    const handlings = async () =>
      (await listed('handled')).map((by) => by && [by.action, by.userId])
    const down = { status: 'down', reasonCode: 'loader_jam' }

    const issue = await report()
    await edit(technician, {
      status: 'running',
      bladderInId: (await addBladder({ cureCount: 449 })).id,
    })
    const key = await newKey(admin, 'cures')
    await as(key).ok.post('/cures', {
      items: [
        {
          clientId: '1',
          pressCode: press.code,
          at: isoTime(Date.now()),
          count: 1,
          defects: 0,
        },
      ],
    })
    const location = await admin.ok.post('/locations', {
      code: 'L1',
      name: 'Store',
    })
    const product = await admin.ok.post('/products', {
      code: 'V1',
      name: 'Valve',
      unit: 'pcs',
      minLevel: 0,
    })
    const count = `/count-sessions/${(await manager.ok.post('/count-sessions', { locationId: location.id })).id}`
    await technician.ok.post(`${count}/lines`, {
      clientId: randomUUID(),
      productId: product.id,
      countedQty: 1,
    })
    await technician.ok.post(`${count}/submit`)
    await edit(technician, down)
    assert.deepEqual(await handlings(), [null, null, null, null])

    await manager.ok.post(`/issues/${issue.id}/acknowledge`)
    await manager.ok.post(`${count}/close`)
    await edit(technician, { status: 'running' })
    await edit(technician, down)
    await edit(manager, {
      status: 'idle',
      bladderOut: { to: 'stock' },
      changedAt: isoTime(Date.now() - HOUR / 2),
    })
    await edit(technician, down)
    assert.deepEqual(await handlings(), [
      null,
      ['idle', manager.id],
      ['running', technician.id],
      ['closed', manager.id],
      ['removed', manager.id],
      ['acknowledged', manager.id],
    ])
  })

  it('silences other lines and time off shift, but lists everything', async (t) => {
    const { supervisor, addPress, report, listed } = await setUp(t)
    for (const line of ['A', 'B'])
      await report({ pressId: (await addPress({ line })).id })
    await report()
    await supervisor.ok.patch(SETTINGS, { lines: [' a '] })
    assert.deepEqual(await listed('silenced'), [false, true, false])

    const offShiftUntil = isoTime(Date.now() + HOUR)
    assert.deepEqual(await supervisor.ok.patch(SETTINGS, { offShiftUntil }), {
      lines: ['a'],
      offShiftUntil,
    })
    assert.deepEqual(await listed('silenced'), [true, true, true])
    assertRefused(
      await supervisor.patch(SETTINGS, {
        offShiftUntil: isoTime(Date.now() + 365 * DAY),
      }),
      422,
      'off_shift_too_long',
      'offShiftUntil'
    )
  })

  it('keeps a phone’s endpoint until it signs out', async (t) => {
    const { admin, supervisor } = await setUp(t)
    const saved = async () =>
      (await admin.ok.get(`/users/${supervisor.id}`)).pushEndpoint
    await supervisor.ok.put('/me/push-endpoint', { pushEndpoint: 'events:ios' })
    assert.equal(await saved(), 'events:ios')
    await supervisor.ok.post('/auth/logout')
    assert.equal(await saved(), null)
  })
})
