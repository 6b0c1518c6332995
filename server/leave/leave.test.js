import assert from 'node:assert/strict'
import { it } from 'node:test'
import { countBy, range } from 'es-toolkit'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { aLeaveMessage } from '#test/leave.js'
import { openPlant, signedInAs } from '#test/plant.js'

const PATH = '/leave-messages'

onEachEngine('leave messages', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const manager = await plant.addUser('manager')
    const supervisor = await plant.addUser('supervisor', {
      supervisorId: manager.id,
    })
    const employee = await plant.addUser('employee', {
      supervisorId: supervisor.id,
    })
    return { ...plant, manager, supervisor, employee }
  }

  it('makes one message and one alert of racing posts, and shows the sender when it is read', async (t) => {
    const { supervisor, employee } = await setUp(t)
    const input = aLeaveMessage()
    const answers = await Promise.all(
      range(10).map(() => employee.post(PATH, input))
    )
    assert.deepEqual(
      countBy(answers, ({ status }) => status),
      { 200: 9, 201: 1 }
    )
    const { id, readAt } = answers[0].body
    assert.equal(readAt, null)
    const { items } = await supervisor.ok.get('/alerts')
    assert.deepEqual(
      items.map(({ type, refId, body }) => [type, refId, body]),
      [['leave_message', id, '1 to 3 February 2031']]
    )

    const read = await supervisor.ok.post(`${PATH}/${id}/read`)
    assert.ok(read.readAt)
    assert.deepEqual(await supervisor.ok.post(`${PATH}/${id}/read`), read)
    assert.deepEqual((await employee.ok.get(PATH)).items, [read])
    assert.deepEqual(await supervisor.ok.get('/alerts/unread'), { seqs: [] })
  })

  it('pages through both boxes as one list, newest first', async (t) => {
    const { supervisor, employee } = await setUp(t)
    const sent = []
    for (const sender of [supervisor, employee, employee, employee, supervisor])
      sent.unshift(await sender.ok.post(PATH, aLeaveMessage()))
    const first = await supervisor.ok.get(`${PATH}?limit=2`)
    const rest = await supervisor.ok.get(`${PATH}?limit=3&after=${first.next}`)
    assert.deepEqual([...first.items, ...rest.items], sent)
    assert.equal(rest.next, null)
  })

  it('names the field of each bad value, and saves nothing', async (t) => {
    const { employee } = await setUp(t)
    for (const [field, value] of [
      ['toDate', '2031-01-31'],
      ['toDate', '2031-02-30'],
      ['fromDate', '2031-02-01T00:00:00Z'],
      ['fromDate', '0031-02-01'],
      ['text', ' \n '],
      ['text', 'x'.repeat(501)],
      ['text', 'a\0b'],
    ]) {
      assertRefused(
        await employee.post(PATH, aLeaveMessage({ [field]: value })),
        422,
        'invalid',
        field
      )
    }
    assert.deepEqual((await employee.ok.get(PATH)).items, [])
  })

  it('is for its sender and their supervisor alone, and only the supervisor marks it read', async (t) => {
    const { manager, supervisor, employee, addUser } = await setUp(t)
    const fromEmployee = await employee.ok.post(PATH, aLeaveMessage())
    const fromSupervisor = await supervisor.ok.post(PATH, aLeaveMessage())
    for (const other of [manager, await addUser('employee')]) {
      assertRefused(
        await other.get(`${PATH}/${fromEmployee.id}`),
        404,
        'not_found'
      )
    }
    assertRefused(
      await manager.post(`${PATH}/${fromEmployee.id}/read`),
      404,
      'not_found'
    )
    assertRefused(
      await supervisor.post(`${PATH}/${fromSupervisor.id}/read`),
      404,
      'not_found'
    )

    const listed = async (query) =>
      (await supervisor.ok.get(PATH + query)).items
    assert.deepEqual(await listed(''), [fromSupervisor, fromEmployee])
    assert.deepEqual(await listed('?box=received'), [fromEmployee])
    assert.deepEqual(await listed('?box=sent'), [fromSupervisor])
  })

  it('counts a missing, inactive or demoted supervisor as none, but still answers a repeat', async (t) => {
    const { db, app, admin, manager, supervisor, employee } = await setUp(t)
    const assertNone = async (sender) =>
      assertRefused(
        await sender.post(PATH, aLeaveMessage()),
        422,
        'no_supervisor'
      )
    const earlier = aLeaveMessage()
    await employee.ok.post(PATH, earlier)

    await assertNone(manager)
    await admin.ok.patch(`/users/${manager.id}`, { active: false })
    await assertNone(supervisor)
    await admin.ok.patch(`/users/${supervisor.id}`, { role: 'technician' })
    await assertNone(employee)
    assert.equal((await employee.post(PATH, earlier)).status, 200)

    const demoted = await signedInAs({ app, db }, supervisor)
    assert.deepEqual((await demoted.ok.get(`${PATH}?box=received`)).items, [])
  })
})
