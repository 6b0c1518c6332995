import assert from 'node:assert/strict'
import { it } from 'node:test'
import { assertRefused } from '#test/client.js'
import { startCommand } from '#test/command.js'
import { emptyStorage, engines } from '#test/engines.js'
import { openEventStream } from '#test/eventStream.js'
import { eventually } from '#test/eventually.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue } from '#test/plant.js'

const skip = !engines.includes('postgres') && 'TEST_POSTGRES_URL is not set'
const subjectsOf = (alerts) => alerts.map(({ refId }) => refId).sort()

it(
  'Two servers share photos, and alerts, sign-outs and escalations happen once, also when one is killed',
  { skip },
  async (t) => {
    // They start at the same moment, and have only the database in common.
    const shared = await emptyStorage('postgres')
    const env = { TREADSHIFT_DATABASE_URL: shared.database }
    const [first, second] = await Promise.all([
      startCommand(t, { env }),
      startCommand(t, { env }),
    ])
    t.after(shared.remove)
    const admin = await first.setUp()
    const [technician, employee, supervisor, manager] = await Promise.all(
      ['technician', 'employee', 'supervisor', 'manager'].map(async (role) => {
        const user = await first.addUser(admin, role)
        const stream = await openEventStream(t, second.origin, user)
        return { ...user, stream, onSecond: second.as(user.token) }
      })
    )
    await admin.ok.patch('/plant', { escalateAfterSeconds: [2, 3600] })
    const report = (fields) =>
      technician.ok.post(
        '/issues',
        anIssue({ severity: 'critical', ...fields })
      )

    const photo = photoForm(await drawnPhoto(320, 240).toBuffer())
    const { url } = await technician.ok.post('/photos', photo)
    const issues = [await report({ photoUrls: [url] }), await report()]
    assert.deepEqual(
      await supervisor.onSecond.ok.get(url),
      await technician.ok.get(url)
    )
    await manager.stream.hear('alert', 2)

    await employee.ok.post('/auth/logout')
    issues.push(await report())
    await first.stop('SIGKILL')
    await eventually(() => employee.stream.hasEnded)
    assertRefused(await employee.onSecond.get('/me'), 401, 'sign_in_needed')
    await manager.stream.hear('alert', 3)

    await first.start()
    const issueIds = issues.map(({ id }) => id).sort()
    for (const [user, type] of [
      [supervisor, 'issue_new'],
      [manager, 'issue_escalated'],
    ]) {
      const { items } = await user.ok.get('/alerts')
      assert.ok(items.every((alert) => alert.type === type))
      assert.deepEqual(subjectsOf(items), issueIds)
      assert.deepEqual(subjectsOf(user.stream.heard('alert')), issueIds)
    }
  }
)
