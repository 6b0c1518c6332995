import assert from 'node:assert/strict'
import { it } from 'node:test'
import { DAY, SECOND, isoTime } from '#rules/time.js'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { anIssue, openPlant, sendPressEdit } from '#test/plant.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'
import { buildApp } from '../app.js'
import { openDatabase } from '../db/database.js'
import { fireDueTimers } from './fireDueTimers.js'

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute()

onEachEngine('unanswered alerts', (engine) => {
  async function setUp(t, overrides) {
    const { inbox, ...smtp } = await startMailCatcher()
    const plant = await openPlant(t, engine, { ...smtp.settings, ...overrides })
    t.after(smtp.close)
    const { db, settings, addUser } = plant
    const people = {}
    for (const role of ['technician', 'supervisor', 'manager', 'executive'])
      people[role] = await addUser(role)
    const start = Date.now()
    t.mock.timers.enable({ apis: ['Date'], now: start })
    const setClock = (seconds) =>
      t.mock.timers.setTime(start + seconds * SECOND)
    let seen = 0

    // Once the queue is empty: who has been mailed since the last look.
    async function newlyMailed() {
      await eventually(async () => (await rowsOf(db, 'mails')).length === 0)
      return inbox.slice(seen, (seen = inbox.length)).map(({ to }) => to)
    }

    return {
      ...plant,
      ...people,
      inbox,
      setClock,
      newlyMailed,
      report: (severity = 'critical') =>
        people.technician.ok.post('/issues', anIssue({ severity })),
      // Two runs race, as two servers would.
      async mailedBy(seconds) {
        setClock(seconds)
        await Promise.all([
          fireDueTimers(db, settings),
          fireDueTimers(db, settings),
        ])
        return newlyMailed()
      },
      escalatedTo: async () =>
        (
          await db
            .selectFrom('alerts')
            .select('userId')
            .where('type', '=', 'issue_escalated')
            .orderBy('seq')
            .execute()
        ).map(({ userId }) => userId),
    }
  }

  it('mails no issue to a supervisor who was demoted since its alert', async (t) => {
    const { admin, supervisor, addUser, report, mailedBy } = await setUp(t)
    const demoted = await addUser('supervisor')
    await report()
    await admin.ok.patch(`/users/${demoted.id}`, { role: 'technician' })
    assert.deepEqual(await mailedBy(120), [supervisor.email])
  })

  it('mails and escalates a critical issue once at each step', async (t) => {
    const {
      settings,
      supervisor,
      manager,
      executive,
      inbox,
      report,
      mailedBy,
      escalatedTo,
    } = await setUp(t)
    await manager.ok.patch('/me', { language: 'es' })
    const issue = await report()
    await report('high')
    await supervisor.ok.post('/alerts/read')

    for (const [seconds, mailed, escalated] of [
      [119, [], []],
      [120, [supervisor.email], []],
      [299, [], []],
      [300, [manager.email], [manager.id]],
      [899, [], [manager.id]],
      [900, [executive.email], [manager.id, executive.id]],
      [9000, [], [manager.id, executive.id]],
    ]) {
      assert.deepEqual(
        [await mailedBy(seconds), await escalatedTo()],
        [mailed, escalated],
        `at ${seconds} s`
      )
    }
    assert.deepEqual(
      inbox.map(({ subject }) => subject),
      [
        'Critical issue reported',
        'Escalada: incidencia crítica',
        'Escalated: critical issue',
      ]
    )
    assert.match(inbox[2].text, /Not acknowledged after 15 min\. Pinhole leak/)
    assert.ok(
      inbox[2].text.includes(`${settings.publicUrl}/issues/${issue.id}`)
    )
  })

  it('stops at the step where the issue is acknowledged or rejected', async (t) => {
    const { supervisor, report, mailedBy, escalatedTo } = await setUp(t)
    const [early, late] = [await report(), await report()]
    await supervisor.ok.post(`/issues/${early.id}/reject`, { note: 'A drill.' })
    assert.deepEqual(await mailedBy(120), [supervisor.email])
    await supervisor.ok.post(`/issues/${late.id}/acknowledge`)
    assert.deepEqual([await mailedBy(9000), await escalatedTo()], [[], []])
  })

  it('follows the plant’s delays, and spares those off shift all but an escalation', async (t) => {
    const { admin, supervisor, manager, report, mailedBy } = await setUp(t)
    await admin.ok.patch('/plant', {
      mailAfterSeconds: 10,
      escalateAfterSeconds: [20, 30],
    })
    for (const user of [supervisor, manager])
      await user.ok.patch('/me/alert-settings', {
        offShiftUntil: isoTime(Date.now() + DAY),
      })
    await report()
    assert.deepEqual(await mailedBy(20), [manager.email])
  })

  it('mails of a press only while that stop lasts and nobody has read its alert', async (t) => {
    const {
      technician,
      supervisor,
      addUser,
      addPress,
      inbox,
      setClock,
      mailedBy,
    } = await setUp(t)
    await addUser('supervisor')
    const down = { status: 'down', reasonCode: 'steam_leak' }
    const [ignored, mended, read] = [
      await addPress(),
      await addPress(),
      await addPress(),
    ]
    for (const press of [ignored, mended, read])
      await sendPressEdit(technician, press, down)
    const [newest] = (await supervisor.ok.get('/alerts')).items
    await supervisor.ok.post(`/alerts/${newest.id}/read`)
    await sendPressEdit(technician, mended, { status: 'idle' })
    setClock(60)
    await sendPressEdit(technician, mended, down)

    await mailedBy(179)
    assert.deepEqual(
      inbox.map(({ subject }) => subject),
      [`${ignored.code} is down`, `${ignored.code} is down`]
    )
    assert.equal((await mailedBy(180)).length, 2)
  })

  it('fires, on its own and once, what fell due while the server was stopped', async (t) => {
    const {
      app,
      settings,
      supervisor,
      manager,
      report,
      setClock,
      newlyMailed,
      escalatedTo,
    } = await setUp(t)
    await report()
    await app.close()
    setClock(400)
    const db = await openDatabase(settings.database)
    const restarted = await buildApp({ db, settings }).ready()
    try {
      await eventually(
        async () => (await rowsOf(db, 'alertTimers')).length === 1
      )
      assert.deepEqual((await newlyMailed()).sort(), [
        manager.email,
        supervisor.email,
      ])
      assert.deepEqual(await escalatedTo(), [manager.id])
    } finally {
      await restarted.close()
      await db.close()
    }
  })

  it('escalates with no mail server too, and keeps no mail to go out stale', async (t) => {
    const { manager, report, mailedBy, escalatedTo } = await setUp(t, {
      smtpUrl: undefined,
    })
    await report()
    assert.deepEqual(
      [await mailedBy(300), await escalatedTo()],
      [[], [manager.id]]
    )
  })
})
