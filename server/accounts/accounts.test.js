import assert from 'node:assert/strict'
import { it } from 'node:test'
import { DAY } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant, openServer } from '#test/plant.js'
import { DEMO_PASSWORD as password } from '../../dev/accounts.js'
import { openSetup } from './firstAdmin.js'

const lead = {
  email: 'Line.Lead@Plant.example',
  employeeNo: 'E7',
  displayName: 'Đặng Lê',
  role: 'technician',
}

onEachEngine('accounts', (engine) => {
  it('makes the first admin with a code that works once', async (t) => {
    const { db, guest, as } = await openServer(t, engine)
    const [, code] = (await openSetup(db)).split('#')
    const setUp = (fields) =>
      guest.post('/auth/setup', {
        ...lead,
        code,
        password,
        timeZone: 'Asia/Tokyo',
        ...fields,
      })
    assertRefused(await setUp({ code: 'a-guess' }), 422, 'code_invalid')
    assertRefused(await setUp({ timeZone: 'Mars' }), 422, 'invalid', 'timeZone')

    const { token, user } = (await setUp()).body
    assert.equal(user.role, 'admin')
    assert.equal((await as(token).ok.get('/plant')).timeZone, 'Asia/Tokyo')
    assertRefused(await setUp(), 422, 'code_invalid')
    assert.equal(await openSetup(db), null)
  })

  it('stores neither a token nor a password as it is', async (t) => {
    const { db, admin } = await openPlant(t, engine)
    const rowsOf = (table) => db.selectFrom(table).selectAll().execute()
    const stored = JSON.stringify([
      await rowsOf('sessions'),
      await rowsOf('credentials'),
    ])
    assert.match(stored, /\$argon2id\$/)
    assert.ok(!stored.includes(admin.token) && !stored.includes(password))
  })

  it('holds a user to changing a starting password, whatever the case of their e-mail', async (t) => {
    const { admin, guest, as } = await openPlant(t, engine)
    await admin.ok.post('/users', { ...lead, password })
    const first = await guest.ok.post('/auth/login', {
      email: 'line.lead@plant.example ',
      password,
    })
    const starter = as(first.token)
    const change = (currentPassword, newPassword) =>
      starter.post('/auth/password', { currentPassword, newPassword })
    assert.equal(first.user.mustChangePassword, true)
    assertRefused(
      await starter.get('/presses'),
      422,
      'password_change_required'
    )
    assertRefused(
      await change('not the one', 'a new password'),
      422,
      'wrong_password',
      'currentPassword'
    )
    assertRefused(
      await change(password, password),
      422,
      'same_password',
      'newPassword'
    )
    assertRefused(
      await change(password, 'short'),
      422,
      'invalid',
      'newPassword'
    )

    const { body } = await change(password, 'a new password')
    assert.equal((await as(body.token).get('/presses')).status, 200)
    assertRefused(await starter.get('/me'), 401, 'sign_in_needed')
  })

  it('gives a wrong password and an unknown e-mail the same answer', async (t) => {
    const { admin, guest } = await openPlant(t, engine)
    const wrong = await guest.post('/auth/login', {
      email: admin.email,
      password: 'not the one',
    })
    const unknown = await guest.post('/auth/login', {
      email: 'nobody@plant.example',
      password,
    })
    assertRefused(wrong, 401, 'sign_in_failed')
    assert.deepEqual(unknown.body, wrong.body)
  })

  it('refuses the next request of a deactivated user, and their sign-in', async (t) => {
    const { admin, guest, addUser } = await openPlant(t, engine)
    const user = await addUser('technician')
    await admin.ok.patch(`/users/${user.id}`, { active: false })
    assertRefused(await user.get('/presses'), 403, 'not_registered')
    assertRefused(
      await guest.post('/auth/login', { email: user.email, password }),
      403,
      'not_registered'
    )
    await admin.ok.patch(`/users/${user.id}`, { active: true })
    assertRefused(await user.get('/presses'), 401, 'sign_in_needed')
  })

  it('ends a token at sign-out, at a change of role, and 30 days after its last use', async (t) => {
    const { db, admin, addUser } = await openPlant(t, engine)
    const [leaving, promoted, absent] = [
      await addUser('employee'),
      await addUser('employee'),
      await addUser('employee'),
    ]
    await leaving.ok.post('/auth/logout')
    await admin.ok.patch(`/users/${promoted.id}`, { role: 'supervisor' })
    for (const user of [leaving, promoted])
      assertRefused(await user.get('/me'), 401, 'sign_in_needed')

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 29 * DAY })
    await admin.ok.get('/me')
    await db.write(async () => {})
    t.mock.timers.tick(2 * DAY)
    await admin.ok.get('/me')
    assertRefused(await absent.get('/me'), 401, 'sign_in_needed')
  })

  it('refuses a second user with one e-mail or number, a wrong supervisor, and losing the last admin', async (t) => {
    const { admin } = await openPlant(t, engine)
    const { id } = await admin.ok.post('/users', lead)
    const other = { ...lead, email: 'other@plant.example', employeeNo: 'E8' }
    assertRefused(
      await admin.post('/users', {
        ...other,
        email: ' LINE.LEAD@plant.example',
      }),
      422,
      'email_taken',
      'email'
    )
    assertRefused(
      await admin.post('/users', { ...other, employeeNo: 'e7 ' }),
      422,
      'employee_no_taken',
      'employeeNo'
    )
    assertRefused(
      await admin.post('/users', { ...other, supervisorId: id }),
      422,
      'not_a_supervisor',
      'supervisorId'
    )
    for (const change of [{ active: false }, { role: 'manager' }]) {
      assertRefused(
        await admin.patch(`/users/${admin.id}`, change),
        422,
        'last_admin'
      )
    }
    assert.equal((await admin.ok.get('/users')).items.length, 2)
  })

  it('searches and sorts users, and counts a demoted supervisor as none', async (t) => {
    const { admin, addUser } = await openPlant(t, engine)
    const supervisor = await addUser('supervisor')
    const user = await addUser('technician', {
      ...lead,
      supervisorId: supervisor.id,
    })
    const ids = async (query) =>
      (await admin.ok.get(`/users?${query}`)).items.map(({ id }) => id)
    assert.deepEqual(await ids('q=le+DANG'), [user.id])
    assert.deepEqual(await ids('q=%25'), [])
    assert.deepEqual(await ids(`supervisorId=${supervisor.id}`), [user.id])
    assert.deepEqual(await ids('sort=role&order=desc'), [
      user.id,
      supervisor.id,
      admin.id,
    ])

    assert.equal(
      (await user.ok.get('/me')).supervisorName,
      supervisor.displayName
    )
    await admin.ok.patch(`/users/${supervisor.id}`, { role: 'employee' })
    assert.equal((await user.ok.get('/me')).supervisorName, null)
  })
})
