import assert from 'node:assert/strict'
import { it } from 'node:test'
import { HOUR } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { startFlakyMailServer } from '#test/flakyMailServer.js'
import { openPlant } from '#test/plant.js'
import { queueMail } from './queueMail.js'

onEachEngine('mail', (engine) => {
  async function withFailedMail(t) {
    const smtp = await startFlakyMailServer(t)
    const { db, admin } = await openPlant(t, engine, smtp.settings)
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
    await db.write((trx) =>
      queueMail(trx, {
        recipient: 'sam@plant.example',
        subject: 'P-1 is down',
        text: 'a secret link',
      })
    )
    const failed = async (query = '') =>
      (await admin.ok.get(`/mail/failed${query}`)).items
    const mail = await eventually(async () => (await failed())[0])
    return { db, admin, smtp, failed, mail }
  }

  it('shows the admin why a mail failed, but no secret, and sends it once the server is back', async (t) => {
    const { admin, smtp, failed, mail } = await withFailedMail(t)
    const health = await admin.ok.get('/mail/health')
    assert.match(mail.lastError, /Closed for maintenance/)
    assert.deepEqual(
      [health.isSet, health.retrying, health.givenUp],
      [true, 1, 0]
    )
    assert.doesNotMatch(JSON.stringify([mail, health]), /secret|hunter2/)
    assert.deepEqual(
      [await failed('?q=SAM'), await failed('?q=%25')],
      [[mail], []]
    )

    smtp.isUp = true
    t.mock.timers.setTime(Date.parse(mail.nextTryAt))
    await eventually(async () => (await failed()).length === 0)
    assert.deepEqual(
      smtp.inbox.map(({ subject }) => subject),
      ['P-1 is down']
    )
  })

  it('gives up in the end, and lists the mail until it is discarded', async (t) => {
    const { db, admin, failed, mail } = await withFailedMail(t)
    await db.write((trx) =>
      trx.updateTable('mails').set({ attempts: 19 }).execute()
    )
    t.mock.timers.tick(HOUR)
    await eventually(
      async () => (await admin.ok.get('/mail/health')).givenUp === 1
    )
    assertRefused(
      await admin.post(`/mail/failed/${mail.id}/retry`),
      422,
      'mail_given_up'
    )
    await admin.ok.delete(`/mail/failed/${mail.id}`)
    assert.deepEqual(await failed(), [])
  })

  it('says so when no mail server is set', async (t) => {
    const { admin } = await openPlant(t, engine)
    assert.equal((await admin.ok.get('/mail/health')).isSet, false)
    assertRefused(await admin.post('/mail/test'), 422, 'mail_server_missing')
  })
})
