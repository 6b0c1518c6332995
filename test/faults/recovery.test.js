import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { Agent, request } from 'node:http'
import { json } from 'node:stream/consumers'
import { describe, it } from 'node:test'
import { groupBy } from 'es-toolkit'
import { sql } from 'kysely'
import { assertRefused } from '#test/client.js'
import { firstAdmin, startCommand } from '#test/command.js'
import { openEventStream } from '#test/eventStream.js'
import { eventually } from '#test/eventually.js'
import { freePort } from '#test/freePort.js'
import { anIssue, openPlant } from '#test/plant.js'
import { initdbPath, startPostgres } from '#test/postgres.js'
import { findProgram } from '#test/programs.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'

const issueIdsOf = async (user) =>
  (await user.ok.get('/issues?limit=500')).items.map(({ id }) => id).sort()

describe('With a full disk', () => {
  it('a write is saved whole or refused plainly, and works again once there is room', async (t) => {
    const plant = await openPlant(t, 'sqlite')
    plant.app.log.level = 'silent'
    const technician = await plant.addUser('technician')
    const supervisor = await plant.addUser('supervisor')
    const limitPages = (pages) =>
      plant.db.write((trx) =>
        sql`pragma max_page_count = ${sql.lit(pages)}`.execute(trx)
      )
    const reports = Array.from({ length: 100 }, anIssue)
    const sendAll = () =>
      Promise.all(reports.map((report) => technician.post('/issues', report)))

    await limitPages(1)
    const { saved = [], refused } = groupBy(await sendAll(), ({ status }) =>
      status === 201 ? 'saved' : 'refused'
    )
    for (const answer of refused) assertRefused(answer, 507, 'storage_full')
    const savedIds = saved.map(({ body }) => body.id).sort()
    assert.deepEqual(await issueIdsOf(technician), savedIds)

    await limitPages(1_000_000)
    await sendAll()
    assert.equal((await issueIdsOf(technician)).length, 100)
    const alerts = await supervisor.ok.get('/alerts?limit=500')
    assert.equal(alerts.items.length, 100)
  })

  it(
    'the running server still answers reads, and needs no restart',
    { skip: !findProgram(['prlimit']) && 'needs prlimit, which Linux has' },
    async (t) => {
      const server = await startCommand(t)
      const technician = await server.addUser(
        await server.setUp(),
        'technician'
      )
      const limitFiles = (bytes) =>
        execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`])
      const report = anIssue()

      limitFiles(1)
      assertRefused(
        await technician.post('/issues', report),
        507,
        'storage_full'
      )
      assert.deepEqual(await issueIdsOf(technician), [])

      limitFiles('unlimited')
      const { id } = await technician.ok.post('/issues', report)
      await server.restart('SIGKILL')
      assert.deepEqual(await issueIdsOf(technician), [id])
    }
  )
})

describe('The server', () => {
  it(
    'says that PostgreSQL is away, and recovers with its live events',
    { skip: !initdbPath && 'PostgreSQL is not installed' },
    async (t) => {
      const postgres = await startPostgres()
      t.after(postgres.remove)
      const env = { TREADSHIFT_DATABASE_URL: postgres.url }
      const server = await startCommand(t, { env })
      const admin = await server.setUp()
      const technician = await server.addUser(admin, 'technician')
      const supervisor = await server.addUser(admin, 'supervisor')
      const stream = await openEventStream(t, server.origin, supervisor)

      const sent = []
      async function reportUntilRefused() {
        for (;;) {
          sent.push(anIssue())
          const answer = await technician.post('/issues', sent.at(-1))
          if (answer.status !== 201) return answer
        }
      }
      const writers = Array.from({ length: 3 }, reportUntilRefused)
      await stream.hear('alert')
      await postgres.stop()
      for (const answer of [...writers, server.guest.get('/health')]) {
        assertRefused(await answer, 503, 'database_unavailable')
      }

      await postgres.start()
      await eventually(() => stream.hasEnded)
      const again = await openEventStream(t, server.origin, supervisor)
      sent.push(anIssue())
      for (const report of sent) await technician.ok.post('/issues', report)
      await again.hear('alert')
      assert.equal((await issueIdsOf(technician)).length, sent.length)
      assert.ok(!server.output().includes(new URL(postgres.url).password))
    }
  )

  it('keeps mail while the mail server is dead, and sends it once it is back', async (t) => {
    const port = await freePort()
    const { admin, guest, db } = await openPlant(t, 'sqlite', {
      smtpUrl: `smtp://127.0.0.1:${port}`,
      mailFrom: firstAdmin.email,
    })
    const waiting = () => db.selectFrom('mails').selectAll().executeTakeFirst()
    await guest.ok.post('/auth/forgot', { email: admin.email })
    await eventually(async () => (await waiting()).lastError)

    const mail = await startMailCatcher(port)
    t.after(mail.close)
    await eventually(async () => !(await waiting()))
    assert.deepEqual(
      mail.inbox.map(({ to }) => to),
      [admin.email]
    )
  })

  it('finishes a request under way on SIGTERM, and then exits', async (t) => {
    const server = await startCommand(t)
    const admin = await server.setUp()
    const technician = await server.addUser(admin, 'technician')
    await openEventStream(t, server.origin, technician)
    const slow = request(`${server.origin}/api/issues`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${technician.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    })
    await once(slow, 'continue')

    const stopped = server.stop()
    await eventually(() =>
      server.guest.get('/health').then(
        () => false,
        ({ cause }) => cause.code === 'ECONNREFUSED'
      )
    )
    const [response] = await once(
      slow.end(JSON.stringify(anIssue())),
      'response'
    )
    assert.equal(response.statusCode, 201)
    const { id } = await json(response)
    assert.equal(await stopped, 0)
    assert.doesNotMatch(server.output(), /connections still open/)

    await server.start()
    assert.deepEqual(await issueIdsOf(technician), [id])
  })
})
