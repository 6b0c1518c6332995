import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { countBy, range } from 'es-toolkit'
import { HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue, openPlant, sendPressEdit } from '#test/plant.js'

const hoursAgo = (hours) => isoTime(Date.now() - hours * HOUR)

onEachEngine('issues', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const technician = await plant.addUser('technician')
    const supervisor = await plant.addUser('supervisor')
    const report = (fields) => technician.ok.post('/issues', anIssue(fields))
    return { ...plant, technician, supervisor, report }
  }

  it('makes one issue and one alert per supervisor of 20 racing posts of one clientId', async (t) => {
    const { technician, supervisor, addUser } = await setUp(t)
    const supervisors = [supervisor, await addUser('supervisor')]
    const issue = anIssue()
    const answers = await Promise.all(
      range(20).map(() => technician.post('/issues', issue))
    )
    assert.deepEqual(
      countBy(answers, ({ status }) => status),
      { 200: 19, 201: 1 }
    )
    for (const { body } of answers) assert.deepEqual(body, answers[0].body)
    assert.equal((await supervisor.ok.get('/issues')).items.length, 1)
    for (const reader of supervisors) {
      const { items } = await reader.ok.get('/alerts')
      assert.deepEqual(
        items.map(({ type, refId }) => [type, refId]),
        [['issue_new', answers[0].body.id]]
      )
    }
  })

  it('moves from open through acknowledged to resolved, telling the reporter', async (t) => {
    const { technician, supervisor, report } = await setUp(t)
    const { id } = await report()
    const step = (action, note) =>
      supervisor.post(`/issues/${id}/${action}`, { note })
    assertRefused(await step('resolve', 'Done'), 422, 'acknowledge_first')
    assertRefused(
      await technician.post(`/issues/${id}/acknowledge`),
      403,
      'forbidden'
    )
    await supervisor.ok.post(`/issues/${id}/acknowledge`)
    assertRefused(await step('resolve', '  '), 422, 'note_required', 'note')
    assertRefused(await step('reject'), 422, 'note_required', 'note')
    await step('resolve', 'Changed %{pressCode}')
    assertRefused(await step('reject', 'Too late'), 422, 'issue_closed')

    const issue = await technician.ok.get(`/issues/${id}`)
    assert.equal(issue.resolutionNote, 'Changed %{pressCode}')
    assert.deepEqual(
      issue.timeline.map(({ status }) => status),
      ['open', 'acknowledged', 'resolved']
    )
    const { items } = await technician.ok.get('/alerts')
    assert.deepEqual(
      items.map(({ title }) => title),
      ['Your issue was resolved', 'Your issue was acknowledged']
    )
    assert.equal(
      items[0].body,
      `${supervisor.displayName}: Changed %{pressCode}`
    )
  })

  it("keeps one person's issues and clientIds from another", async (t) => {
    const { addUser, report } = await setUp(t)
    const { id, clientId } = await report()
    const colleague = await addUser('employee')
    assertRefused(await colleague.get(`/issues/${id}`), 404, 'not_found')
    assert.deepEqual((await colleague.ok.get('/issues')).items, [])
    const own = await colleague.ok.post('/issues', anIssue({ clientId }))
    assert.deepEqual([own.id === id, own.reporterId], [false, colleague.id])
  })

  it('takes the bladder that was in the press when the report was written', async (t) => {
    const { technician, addPress, addBladder, report } = await setUp(t)
    const [press, first, second] = [
      await addPress(),
      await addBladder(),
      await addBladder(),
    ]
    await sendPressEdit(technician, press, {
      bladderInId: first.id,
      changedAt: hoursAgo(4),
    })
    await sendPressEdit(technician, press, {
      bladderOut: { to: 'stock' },
      bladderInId: second.id,
      changedAt: hoursAgo(2),
    })
    const bladderOf = async (fields) =>
      (await report({ pressId: press.id, ...fields })).bladderId
    assert.equal(await bladderOf({ capturedAt: hoursAgo(5) }), null)
    assert.equal(await bladderOf({ capturedAt: hoursAgo(3) }), first.id)
    assert.equal(await bladderOf({}), second.id)
    assert.equal(await bladderOf({ bladderId: first.id }), first.id)

    const fromFastClock = await report({ capturedAt: hoursAgo(-3) })
    assert.equal(fromFastClock.capturedAt, fromFastClock.createdAt)
  })

  it('names the field of a bad report and saves nothing', async (t) => {
    const { technician, supervisor } = await setUp(t)
    const cases = [
      ['description', 'Too short', 'invalid'],
      ['description', 'x'.repeat(1001), 'invalid'],
      ['description', 'A NUL \0 in the text', 'invalid'],
      ['severity', 'urgent', 'invalid'],
      ['clientId', undefined, 'invalid'],
      ['capturedAt', 'yesterday', 'invalid'],
      ['pressId', randomUUID(), 'unknown_press'],
      ['bladderId', randomUUID(), 'unknown_bladder'],
      ['photoUrls', ['https://elsewhere.example/a.jpg'], 'unknown_photo'],
    ]
    for (const [field, value, code] of cases) {
      assertRefused(
        await technician.post('/issues', anIssue({ [field]: value })),
        422,
        code,
        field
      )
    }
    assert.deepEqual((await supervisor.ok.get('/issues')).items, [])
    assert.deepEqual((await supervisor.ok.get('/alerts')).items, [])
  })

  it('filters and pages, with the most urgent first when asked', async (t) => {
    const { supervisor, addPress, report } = await setUp(t)
    const press = await addPress()
    const rejected = await report({ severity: 'critical' })
    const acknowledged = await report({ severity: 'high' })
    const open = await report({ severity: 'high', pressId: press.id })
    const low = await report({ severity: 'low' })
    await supervisor.ok.post(`/issues/${rejected.id}/reject`, {
      note: 'A test of the horn',
    })
    await supervisor.ok.post(`/issues/${acknowledged.id}/acknowledge`)

    async function assertLists(query, issues) {
      const { items, next } = await supervisor.ok.get(`/issues?${query}`)
      assert.deepEqual(
        items.map(({ id }) => id),
        issues.map(({ id }) => id)
      )
      return next
    }
    const next = await assertLists('sort=urgent&limit=3', [
      open,
      acknowledged,
      low,
    ])
    assert.equal(
      await assertLists(`sort=urgent&after=${next}`, [rejected]),
      null
    )
    await assertLists('status=open', [low, open])
    await assertLists('status=open,acknowledged&severity=high', [
      open,
      acknowledged,
    ])
    await assertLists(`pressId=${press.id}`, [open])
    assertRefused(
      await supervisor.get('/issues?after=nonsense'),
      422,
      'bad_cursor',
      'after'
    )
  })
})
