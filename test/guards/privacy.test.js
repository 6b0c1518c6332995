import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { partition, pick } from 'es-toolkit'
import { assertRefused } from '#test/client.js'
import { anEntry } from '#test/counts.js'
import { onEachEngine } from '#test/engines.js'
import { openEventStream } from '#test/eventStream.js'
import { aLeaveMessage } from '#test/leave.js'
import { photoForm } from '#test/photos.js'
import {
  anIssue,
  savePressEdit,
  sendPressEdit,
  signedInAs,
} from '#test/plant.js'
import { openBusyPlant } from './busyPlant.js'
import { PUBLIC, expectedAccess } from './expectedAccess.js'

const assertHidden = (answer) => assertRefused(answer, 404, 'not_found')

function assertLacks(text, secrets, where) {
  for (const secret of secrets)
    assert.ok(!text.includes(secret), `${where} shows "${secret}"`)
}

// Every address that `role` may read, tried with the id of every record.
function readablePaths(role, records) {
  const paths = [...expectedAccess]
    .filter(
      ([route, callers]) =>
        /^GET (?!\/events)/.test(route) &&
        callers !== PUBLIC &&
        callers.includes(role)
    )
    .flatMap(([route]) =>
      Object.values(records).map(({ id }) =>
        route.slice('GET '.length).replace(':id', id)
      )
    )
  return new Set(paths)
}

async function assertReadsNone(user, records, secrets) {
  for (const path of readablePaths(user.role, records)) {
    const { body } = await user.get(path)
    const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)
    assertLacks(text, secrets, `${path} as ${user.role}`)
  }
}

onEachEngine("other people's records", (engine) => {
  it("shows a colleague's issue as its category, severity, status and time, and no more anywhere", async (t) => {
    const { addUser, callers, records } = await openBusyPlant(t, engine)
    const { issue, press, bladder, photo } = records
    const note = 'Fitter is on the way.'
    await callers.supervisor.ok.post(`/issues/${issue.id}/acknowledge`, {
      note,
    })
    const outline = {
      ...pick(issue, ['category', 'severity', 'capturedAt']),
      status: 'acknowledged',
    }
    const colleague = await addUser('technician')

    for (const user of [colleague, callers.employee]) {
      const list = async (path) => (await user.ok.get(path)).items
      assert.deepEqual(await list(`/presses/${press.id}/open-issues`), [
        outline,
      ])
      assert.deepEqual(await list(`/bladders/${bladder.id}/issues`), [outline])
      const timeline = await list(`/presses/${press.id}/timeline`)
      assert.deepEqual(
        timeline.flatMap((entry) => entry.issue ?? []),
        [outline]
      )
      assertLacks(
        JSON.stringify(timeline),
        [issue.reporterId, issue.reporterName],
        'The timeline'
      )
      await assertReadsNone(user, records, [
        issue.id,
        issue.clientId,
        issue.description,
        photo.id,
        note,
      ])
    }
    const { openIssues } = await colleague.ok.get('/handover')
    assert.deepEqual(openIssues, [
      { pressId: press.id, pressCode: press.code, issue: outline },
    ])
  })

  it("lets nobody read, take or add to another's photos", async (t) => {
    const { callers, records, photoBytes } = await openBusyPlant(t, engine)
    const { technician, employee, supervisor } = callers
    const upload = (user) => user.ok.post('/photos', photoForm(photoBytes))
    assertHidden(await employee.get(`/photos/${records.photo.id}`))
    assertHidden(
      await employee.get(`/photos/${records.photo.id}?size=thumbnail`)
    )

    const loose = await upload(technician)
    for (const user of [employee, supervisor]) {
      assertHidden(await user.get(loose.url))
      assertHidden(
        await user.post(
          `/issues/${records.issue.id}/photos`,
          await upload(user)
        )
      )
      for (const { url } of [loose, records.photo])
        assertRefused(
          await user.post('/issues', anIssue({ photoUrls: [url] })),
          422,
          'unknown_photo'
        )
    }
  })

  it('keeps a leave message to its sender and their supervisor, and an alert to its reader', async (t) => {
    const { addUser, callers, records } = await openBusyPlant(t, engine)
    const { supervisor, employee, manager, executive, admin } = callers
    const { message } = records
    const alerts = (await supervisor.ok.get('/alerts')).items
    const alert = alerts.find(({ refId }) => refId === message.id)
    const otherLeads = [manager, await addUser('supervisor')]

    for (const user of [...otherLeads, employee, executive, admin])
      await assertReadsNone(user, { message, alert }, [
        message.id,
        message.text,
        message.fromDate,
        alert.id,
      ])
    for (const user of otherLeads)
      assertHidden(await user.post(`/leave-messages/${message.id}/read`))
    for (const user of [...otherLeads, employee, executive]) {
      assertHidden(await user.post(`/alerts/${alert.id}/read`))
      await user.ok.post('/alerts/read', { upTo: 1000 })
    }
    assert.deepEqual((await supervisor.ok.get('/alerts')).items, alerts)
    assert.deepEqual(
      await supervisor.ok.get(`/leave-messages/${message.id}`),
      message
    )
  })

  it('hides from a demoted supervisor the alerts that quote what they may no longer read', async (t) => {
    const { app, db, callers, records } = await openBusyPlant(t, engine)
    const { admin, supervisor, technician } = callers
    const { issue, message, press } = records
    await savePressEdit(technician, press, {
      status: 'down',
      reasonCode: 'steam_leak',
    })
    const alerts = (await supervisor.ok.get('/alerts')).items
    const [hidden, kept] = partition(alerts, ({ refId }) =>
      [issue.id, message.id].includes(refId)
    )
    assert.equal(hidden.length, 2)
    async function signInAs(role) {
      await admin.ok.patch(`/users/${supervisor.id}`, { role })
      return signedInAs({ app, db }, supervisor)
    }

    const demoted = await signInAs('technician')
    await assertReadsNone(demoted, records, [
      issue.description,
      message.fromDate,
    ])
    assert.deepEqual(await demoted.ok.get('/alerts/unread'), {
      seqs: kept.map(({ seq }) => seq),
    })
    for (const { id } of hidden)
      assertHidden(await demoted.post(`/alerts/${id}/read`))
    const origin = await app.listen({ host: '127.0.0.1', port: 0 })
    const stream = await openEventStream(t, origin, demoted, {
      lastEventId: '0',
    })
    const replayed = await stream.hear('alert', kept.length)
    assert.deepEqual(
      replayed.map(({ id }) => id),
      kept.map(({ id }) => id).reverse()
    )

    const restored = await signInAs('supervisor')
    assert.deepEqual((await restored.ok.get('/alerts')).items, alerts)
  })

  it("takes another's clientId as new, and never answers with their record", async (t) => {
    const { callers, records, photoBytes } = await openBusyPlant(t, engine)
    const { technician, employee, supervisor } = callers
    const clientId = randomUUID()
    const writes = {
      '/issues': anIssue({ clientId }),
      '/leave-messages': aLeaveMessage({ clientId }),
      '/photos': photoForm(photoBytes, clientId),
      [`/count-sessions/${records.count.id}/lines`]: anEntry(
        records.product.id,
        1,
        { clientId, mode: 'add' }
      ),
    }
    for (const [path, body] of Object.entries(writes)) {
      const statuses = []
      for (const user of [technician, employee, employee])
        statuses.push((await user.post(path, body)).status)
      assert.deepEqual(statuses, [201, 201, 200], path)
    }

    await savePressEdit(technician, records.press, { clientId, status: 'idle' })
    const { body } = await sendPressEdit(supervisor, records.press, {
      clientId,
      status: 'running',
    })
    assert.equal(body.status, 'running')
  })

  it("sends nothing of a colleague's issue or message in live events", async (t) => {
    const { app, callers, records } = await openBusyPlant(t, engine)
    const { technician, employee, supervisor } = callers
    const origin = await app.listen({ host: '127.0.0.1', port: 0 })
    let heard = ''
    const stream = await openEventStream(t, origin, technician, {
      onEvent: ({ data }) => (heard += data),
    })

    const issue = await employee.ok.post(
      '/issues',
      anIssue({
        pressId: records.press.id,
        description: 'Only for the supervisors.',
      })
    )
    const message = await employee.ok.post('/leave-messages', aLeaveMessage())
    await supervisor.ok.post(`/issues/${issue.id}/reject`, {
      note: 'Not a fault.',
    })
    await supervisor.ok.post(`/leave-messages/${message.id}/read`)
    // The technician's own alert comes last, so whatever was sent has arrived.
    await supervisor.ok.post(`/issues/${records.issue.id}/acknowledge`)
    const alerts = await stream.hear('alert')

    assert.deepEqual(
      alerts.map(({ refId }) => refId),
      [records.issue.id]
    )
    assertLacks(
      heard,
      [
        issue.id,
        issue.description,
        employee.displayName,
        message.id,
        'Not a fault.',
      ],
      'The stream'
    )
  })
})
