import assert from 'node:assert/strict'
import { it } from 'node:test'
import { assertRefused } from '#test/client.js'
import { at, openCuringFloor } from '#test/curingFloor.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue } from '#test/plant.js'

async function loggedChanges(db, action) {
  const rows = await db
    .selectFrom('auditLog')
    .select('changes')
    .where('action', '=', action)
    .execute()
  return rows.flatMap(({ changes }) => JSON.parse(changes).map(Object.values))
}

onEachEngine('bladders', (engine) => {
  it('are registered in a numbered batch, all or none', async (t) => {
    const { admin } = await openCuringFloor(t, engine)
    const register = (firstCode, quantity = 3) =>
      admin.post('/bladders/batch', {
        firstCode,
        quantity,
        size: 'LT-16',
        cureLimit: 350,
      })
    assert.deepEqual((await register('K7-098')).body.codes, [
      'K7-098',
      'K7-099',
      'K7-100',
    ])
    assertRefused(await register('k7-096'), 422, 'code_taken', 'firstCode')
    assertRefused(await register('K7-A'), 422, 'invalid', 'firstCode')
    assertRefused(await register('K8-1', 501), 422, 'invalid', 'quantity')
    assert.equal(
      (await admin.ok.get('/bladders?installable=true')).items.length,
      3
    )
  })

  it('take a corrected count with a logged reason, which is not output', async (t) => {
    const { admin, technician, db, ...floor } = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress({ cureCount: 300 })
    const path = `/bladders/${press.bladder.id}`
    floor.setClock(at('08:00'))
    await floor.feed(press, at('08:00'), 10)
    const correction = { cureCount: 4, reason: 'Tag misread' }
    assertRefused(
      await admin.post(`${path}/correct-count`, { ...correction, reason: ' ' }),
      422,
      'invalid',
      'reason'
    )
    assertRefused(
      await technician.post(`${path}/correct-count`, correction),
      403,
      'forbidden'
    )
    assert.equal(
      (await admin.ok.post(`${path}/correct-count`, correction)).cureCount,
      4
    )

    const { stints, adjustments } = await technician.ok.get(`${path}/history`)
    assert.deepEqual(
      stints.map(({ pressCode, cures }) => [pressCode, cures]),
      [[press.code, 10]]
    )
    assert.deepEqual(
      adjustments.map(({ kind, count }) => [kind, count]),
      [
        ['correction', -306],
        ['opening', 300],
      ]
    )
    assert.deepEqual(await loggedChanges(db, 'corrected'), [
      ['cureCount', 310, 4],
      ['reason', null, 'Tag misread'],
    ])
    assert.deepEqual(await floor.outputOf(press), [['2026-03-10', 1, 10, 0]])

    const fresh = await floor.swap(press, at('07:00'))
    assert.deepEqual(
      await floor.countsOf(press.bladder, fresh),
      [0, 10],
      'a count never goes below zero'
    )
  })

  it('go back to stock when a scrap is undone', async (t) => {
    const { admin, db, ...floor } = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress({ cureCount: 12 })
    const undo = () =>
      admin.post(`/bladders/${press.bladder.id}/undo-scrap`, {
        reason: 'Wrong button',
      })
    assertRefused(await undo(), 422, 'bladder_not_scrapped')
    await floor.swap(press, null, 'scrapped')
    const { state, scrappedAt, cureCount } = (await undo()).body
    assert.deepEqual([state, scrappedAt, cureCount], ['stock', null, 12])
    assert.deepEqual(await loggedChanges(db, 'unscrapped'), [
      ['state', 'scrapped', 'stock'],
      ['reason', null, 'Wrong button'],
    ])
  })

  it('are scrapped from stock by an admin, but not out of a press', async (t) => {
    const { admin, db, ...floor } = await openCuringFloor(t, engine)
    const press = await floor.addRunningPress()
    const scrap = () =>
      admin.post(`/bladders/${press.bladder.id}/scrap`, { reason: 'Cut' })
    const spares = async () =>
      (await admin.ok.get('/bladders/spares')).items[0].spares
    assertRefused(await scrap(), 422, 'bladder_not_in_stock')
    await floor.swap(press, null, 'stock')
    assert.equal(await spares(), 1)
    const { state, scrapReason } = (await scrap()).body
    assert.deepEqual([state, scrapReason], ['scrapped', 'Cut'])
    assert.equal(await spares(), 0)
    assert.deepEqual(await loggedChanges(db, 'scrapped'), [
      ['state', 'stock', 'scrapped'],
      ['reason', null, 'Cut'],
    ])
  })

  it('count towards bladder life only if they were used', async (t) => {
    const { admin, ...floor } = await openCuringFloor(t, engine)
    for (const cureCount of [0, 300]) {
      const { id } = await floor.addBladder({ cureCount })
      await admin.ok.post(`/bladders/${id}/scrap`, { reason: 'Perished' })
    }
    await floor.swap(await floor.addRunningPress(), null, 'scrapped')
    floor.setClock(at('05:30'))
    const manager = await floor.addUser('manager')
    const { totals } = await manager.ok.get('/reports/bladder-life')
    assert.deepEqual([totals.scrapped, totals.meanCures], [2, 150])
  })

  it("list a colleague's issue without its text", async (t) => {
    const floor = await openCuringFloor(t, engine)
    const { id, bladder } = await floor.addRunningPress()
    const employee = await floor.addUser('employee')
    const issue = await employee.ok.post('/issues', anIssue({ pressId: id }))
    const seenBy = async (user) =>
      (await user.ok.get(`/bladders/${bladder.id}/issues`)).items[0]
    assert.equal((await seenBy(employee)).description, issue.description)
    assert.deepEqual(Object.keys(await seenBy(floor.technician)).sort(), [
      'capturedAt',
      'category',
      'severity',
      'status',
    ])
  })
})
