import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { countBy, range } from 'es-toolkit'
import { HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue, openPlant, sendPressEdit } from '#test/plant.js'

const hoursAgo = (hours) => isoTime(Date.now() - hours * HOUR)
const tally = (answers) => countBy(answers, ({ status }) => status)

onEachEngine('presses', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const technician = await plant.addUser('technician')
    const press = await plant.addPress({ code: 'P-12' })
    const bladder = await plant.addBladder({ code: 'B-204', cureCount: 412 })
    const edit = (fields) => sendPressEdit(technician, press, fields)
    const log = async () =>
      (await technician.ok.get(`/presses/${press.id}/log`)).items
    return { ...plant, technician, press, bladder, edit, log }
  }

  it('lists presses in natural order, and refuses a code twice in any case', async (t) => {
    const { admin, addPress } = await setUp(t)
    for (const code of ['P-100', 'P-2', 'P-12R', 'P-12L'])
      await addPress({ code })
    const { items } = await admin.ok.get('/presses')
    assert.deepEqual(
      items.map(({ code }) => code),
      ['P-2', 'P-12', 'P-12L', 'P-12R', 'P-100']
    )
    assertRefused(
      await admin.post('/presses', { code: ' p-12 ', line: 'A' }),
      422,
      'code_taken',
      'code'
    )
  })

  it('swaps a bladder in one logged edit', async (t) => {
    const { technician, press, bladder, edit, log, addBladder } = await setUp(t)
    const { body: running } = await edit({
      status: 'running',
      bladderInId: bladder.id,
    })
    assert.deepEqual(
      [running.bladder.code, running.bladder.wear],
      ['B-204', 'due']
    )

    const spare = await addBladder()
    assertRefused(
      await edit({ bladderInId: spare.id }),
      422,
      'press_occupied',
      'bladderInId'
    )
    await edit({
      bladderOut: { to: 'scrapped', reasonCode: 'burst' },
      bladderInId: spare.id,
    })

    const old = await technician.ok.get(`/bladders/${bladder.id}`)
    const fitted = await technician.ok.get(`/bladders/${spare.id}`)
    assert.deepEqual(
      [old.state, old.pressId, old.scrapReasonCode],
      ['scrapped', null, 'burst']
    )
    assert.deepEqual([fitted.state, fitted.pressId], ['installed', press.id])
    const [swap, ...earlier] = await log()
    assert.deepEqual(
      [
        swap.fromStatus,
        swap.toStatus,
        swap.bladderOutId,
        swap.bladderInId,
        earlier.length,
      ],
      ['running', 'running', bladder.id, spare.id, 1]
    )
  })

  it('refuses each broken rule and saves nothing', async (t) => {
    const { technician, press, bladder, edit, log, addBladder } = await setUp(t)
    const worn = await addBladder({ cureCount: 450 })
    assertRefused(
      await edit({ status: 'running' }),
      422,
      'running_needs_bladder',
      'status'
    )
    assertRefused(await edit({ bladderInId: worn.id }), 422, 'bladder_worn')
    assertRefused(
      await edit({ bladderInId: randomUUID() }),
      422,
      'unknown_bladder'
    )
    assertRefused(
      await edit({ bladderOut: { to: 'stock' } }),
      422,
      'no_bladder_to_remove'
    )
    assertRefused(await edit({ status: 'broken' }), 422, 'invalid', 'status')
    for (const status of ['down', 'maintenance']) {
      const unexplained = { status, statusReason: ' ', bladderInId: bladder.id }
      assertRefused(
        await edit(unexplained),
        422,
        'reason_required',
        'statusReason'
      )
    }
    assert.deepEqual(await technician.ok.get(`/presses/${press.id}`), press)
    assert.deepEqual(await log(), [])
    assert.deepEqual(
      (await technician.ok.get('/bladders?installable=true')).items,
      [bladder]
    )
  })

  it('alerts supervisors once when a press stops, and keeps its reason through a swap', async (t) => {
    const { addUser, press, bladder, edit } = await setUp(t)
    const [supervisor, manager] = [
      await addUser('supervisor'),
      await addUser('manager'),
    ]
    await edit({
      status: 'down',
      reasonCode: 'steam_leak',
      statusReason: 'upper hose',
    })
    const { body } = await edit({ bladderInId: bladder.id })
    assert.deepEqual(
      [body.reasonCode, body.statusReason],
      ['steam_leak', 'upper hose']
    )

    const { items } = await supervisor.ok.get('/alerts')
    assert.deepEqual(
      items.map(({ type, refId, title, body }) => [type, refId, title, body]),
      [['press_down', press.id, 'P-12 is down', 'Steam leak: upper hose']]
    )
    assert.deepEqual((await manager.ok.get('/alerts')).items, [])
  })

  it('tells managers when the only supervisor stops the press', async (t) => {
    const { addUser, press } = await setUp(t)
    const [supervisor, manager] = [
      await addUser('supervisor'),
      await addUser('manager'),
    ]
    await sendPressEdit(supervisor, press, {
      status: 'maintenance',
      statusReason: 'Seals',
    })
    assert.equal((await supervisor.ok.get('/alerts')).items.length, 0)
    assert.equal((await manager.ok.get('/alerts')).items.length, 1)
  })

  it('lets one of 20 racing edits of a press win', async (t) => {
    const { technician, press, log } = await setUp(t)
    const answers = await Promise.all(
      range(20).map((n) =>
        technician.put(`/presses/${press.id}`, {
          updatedAt: press.updatedAt,
          status: 'down',
          statusReason: `Fault ${n}`,
        })
      )
    )
    assert.deepEqual(tally(answers), { 200: 1, 409: 19 })
    assert.equal((await log()).length, 1)
  })

  it('gives one bladder to one of 20 racing presses', async (t) => {
    const { technician, bladder, addPress } = await setUp(t)
    const presses = await Promise.all(
      range(20).map((n) => addPress({ code: `R-${n}` }))
    )
    const answers = await Promise.all(
      presses.map(({ id, updatedAt }) =>
        technician.put(`/presses/${id}`, {
          updatedAt,
          status: 'running',
          bladderInId: bladder.id,
        })
      )
    )
    assert.deepEqual(tally(answers), { 200: 1, 422: 19 })
    const { items } = await technician.ok.get('/presses')
    assert.equal(items.filter((press) => press.bladder).length, 1)
  })

  it('answers a repeated clientId with success and logs it once', async (t) => {
    const { technician, press, bladder, log } = await setUp(t)
    const edit = {
      clientId: randomUUID(),
      updatedAt: press.updatedAt,
      status: 'running',
      bladderInId: bladder.id,
    }
    const first = await technician.ok.put(`/presses/${press.id}`, edit)
    assert.deepEqual(
      await technician.ok.put(`/presses/${press.id}`, edit),
      first
    )
    assert.ok(first.updatedAt > press.updatedAt)
    assert.equal((await log()).length, 1)
  })

  it('dates a status back to the last log row, and a swap back to the last swap', async (t) => {
    const { technician, bladder, edit, addBladder, addPress } = await setUp(t)
    await edit({
      status: 'running',
      bladderInId: bladder.id,
      changedAt: hoursAgo(5),
    })
    const idleAt = hoursAgo(1)
    await edit({ status: 'idle', changedAt: idleAt })
    assertRefused(
      await edit({ status: 'running', changedAt: hoursAgo(2) }),
      422,
      'changed_too_early',
      'changedAt'
    )

    const swap = {
      bladderOut: { to: 'stock' },
      bladderInId: (await addBladder()).id,
    }
    assertRefused(
      await edit({ ...swap, changedAt: hoursAgo(6) }),
      422,
      'changed_too_early'
    )
    const { body } = await edit({ ...swap, changedAt: hoursAgo(3) })
    assert.equal(body.statusSince, idleAt)

    const beforeItsRemoval = { bladderInId: bladder.id, changedAt: hoursAgo(4) }
    assertRefused(
      await sendPressEdit(technician, await addPress(), beforeItsRemoval),
      422,
      'changed_too_early'
    )
  })

  it('pages one timeline of edits and issues, hiding what a colleague wrote', async (t) => {
    const { technician, addUser, press, edit } = await setUp(t)
    const colleague = await addUser('employee')
    const capturedAt = hoursAgo(2)
    await edit({ status: 'bladder_change', changedAt: hoursAgo(3) })
    await edit({ status: 'idle', changedAt: hoursAgo(1) })
    await colleague.ok.post(
      '/issues',
      anIssue({ pressId: press.id, capturedAt })
    )

    const first = await technician.ok.get(
      `/presses/${press.id}/timeline?limit=2`
    )
    const second = await technician.ok.get(
      `/presses/${press.id}/timeline?limit=2&after=${first.next}`
    )
    const seen = {
      category: 'bladder',
      severity: 'high',
      status: 'open',
      capturedAt,
    }
    assert.deepEqual(
      [...first.items, ...second.items].map(
        ({ edit, issue }) => issue ?? edit.toStatus
      ),
      ['idle', seen, 'bladder_change']
    )
    assert.equal(second.next, null)
    assert.deepEqual(
      (await technician.ok.get(`/presses/${press.id}/open-issues`)).items,
      [seen]
    )
  })

  it('retires only an empty press, which then leaves the grid', async (t) => {
    const { admin, press, bladder, edit } = await setUp(t)
    const retire = () => admin.patch(`/presses/${press.id}`, { retired: true })
    await edit({ bladderInId: bladder.id })
    assertRefused(await retire(), 422, 'press_not_empty')
    await edit({
      bladderOut: { to: 'stock' },
      status: 'down',
      reasonCode: 'loader_jam',
    })
    assert.equal((await retire()).body.status, 'idle')
    assert.deepEqual((await admin.ok.get('/presses')).items, [])
    assert.equal(
      (await admin.ok.get('/presses/register?q=p-12')).items.length,
      1
    )
    assertRefused(await edit({ status: 'idle' }), 422, 'press_retired')
  })

  it('answers an unchanged grid with a bare 304, and a changed one in full', async (t) => {
    const { app, admin, bladder, edit } = await setUp(t)
    let etag = ''
    async function refresh() {
      const headers = {
        authorization: `Bearer ${admin.token}`,
        'if-none-match': etag,
      }
      const answer = await app.inject({ url: '/api/presses', headers })
      etag = answer.headers.etag
      return answer.body ? answer.json().items[0] : answer.statusCode
    }
    assert.equal((await refresh()).bladder, null)
    assert.equal(await refresh(), 304)
    await edit({ bladderInId: bladder.id })
    assert.equal((await refresh()).bladder.wear, 'due')
    await admin.ok.patch(`/bladders/${bladder.id}`, { cureLimit: 900 })
    assert.equal((await refresh()).bladder.wear, 'ok')
  })

  it('finds what a label names, in any letter case', async (t) => {
    const { technician, press, bladder } = await setUp(t)
    const tagged = (code) => technician.ok.get(`/tags?code=${code}`)
    assert.deepEqual(await tagged('p-12'), {
      pressId: press.id,
      bladderId: null,
    })
    assert.deepEqual(await tagged('b-204%20'), {
      pressId: null,
      bladderId: bladder.id,
    })
    assert.deepEqual(await tagged('X-1'), { pressId: null, bladderId: null })
  })
})
