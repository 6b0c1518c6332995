import assert from 'node:assert/strict'
import { it } from 'node:test'
import { DAY, HOUR } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { openPlant } from '#test/plant.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'

const publicUrl = 'https://treadshift.plant.example'
const password = 'chosen by its owner'
const newcomer = {
  email: 'new@plant.example',
  employeeNo: 'E9',
  displayName: 'Nuria',
  role: 'employee',
}

onEachEngine('mailed codes', (engine) => {
  async function setUp(t) {
    const catcher = await startMailCatcher()
    const plant = await openPlant(t, engine, { ...catcher.settings, publicUrl })
    t.after(catcher.close)
    async function nextMail() {
      const mail = await eventually(() => catcher.inbox.shift())
      const [page, code] = mail.text.match(/https:\S+/)[0].split('#')
      return {
        ...mail,
        page,
        redeem: () => plant.guest.post('/auth/reset', { code, password }),
      }
    }
    return { ...plant, nextMail }
  }

  it('invites a new user in their language, with a link that works once', async (t) => {
    const { admin, guest, nextMail } = await setUp(t)
    await admin.ok.post('/users', { ...newcomer, language: 'es' })
    const { to, subject, page, redeem } = await nextMail()
    assert.deepEqual(
      [to, subject, page],
      [newcomer.email, 'Su cuenta de Treadshift', `${publicUrl}/office/welcome`]
    )
    assert.equal((await redeem()).status, 204)
    assertRefused(await redeem(), 422, 'code_invalid')
    const { user } = await guest.ok.post('/auth/login', { email: to, password })
    assert.equal(user.mustChangePassword, false)
  })

  it('resets a password, which ends older tokens and links', async (t) => {
    const { app, admin, guest, nextMail } = await setUp(t)
    const stranger = await guest.post('/auth/forgot', {
      email: 'nobody@plant.example',
    })
    const known = await guest.post('/auth/forgot', { email: admin.email })
    assert.deepEqual([stranger.status, stranger.body], [202, known.body])
    const older = await nextMail()
    await app.inject({
      method: 'POST',
      url: '/api/auth/forgot',
      headers: { host: 'elsewhere.example' },
      payload: { email: admin.email },
    })
    const newer = await nextMail()
    assert.deepEqual(
      [older.to, newer.page],
      [admin.email, `${publicUrl}/office/reset`]
    )

    assert.equal((await newer.redeem()).status, 204)
    assertRefused(await older.redeem(), 422, 'code_invalid')
    assertRefused(await admin.get('/me'), 401, 'sign_in_needed')
  })

  it('lets a reset link expire after an hour, and an invitation after a week', async (t) => {
    const { admin, guest, nextMail } = await setUp(t)
    await guest.ok.post('/auth/forgot', { email: admin.email })
    const reset = await nextMail()
    await admin.ok.post('/users', newcomer)
    const invitation = await nextMail()

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + HOUR })
    assertRefused(await reset.redeem(), 422, 'code_invalid')
    t.mock.timers.tick(7 * DAY)
    assertRefused(await invitation.redeem(), 422, 'code_invalid')
  })
})
