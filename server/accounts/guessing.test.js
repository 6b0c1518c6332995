import assert from 'node:assert/strict'
import { it } from 'node:test'
import { countBy, omit, range } from 'es-toolkit'
import { MINUTE } from '#rules/time.js'
import { assertRefused, clientOf } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { openPlant } from '#test/plant.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'
import { changePassword } from './changePassword.js'
import { completeSetup } from './firstAdmin.js'
import { issueCodePath } from './oneTimeCodes.js'
import { resetPassword } from './passwords.js'
import { userOfToken } from './sessions.js'
import { signIn } from './signIn.js'

const GATE = '192.0.2.1'
const newPassword = 'chosen afresh'
const neverHashed = { normalize: () => assert.fail('The password was hashed') }

const guestAt = ({ app }, remoteAddress) =>
  clientOf({ inject: (request) => app.inject({ ...request, remoteAddress }) })

const tryPassword = async (guest, { email }, password = DEMO_PASSWORD) =>
  (await guest.post('/auth/login', { email, password })).status

const tally = async (statuses) => countBy(await Promise.all(statuses), String)

const guess = (guest, user, times) =>
  tally(range(times).map((turn) => tryPassword(guest, user, `guess ${turn}`)))

onEachEngine('password guessing', (engine) => {
  it('blocks one account at one address for 15 minutes after 10 guesses, without hashing', async (t) => {
    const plant = await openPlant(t, engine)
    const { admin, db } = plant
    const guesser = guestAt(plant, GATE)
    assert.deepEqual(await guess(guesser, admin, 13), { 401: 10, 429: 3 })
    assert.equal(
      await tryPassword(guesser, { email: ` ${admin.email.toUpperCase()}` }),
      429
    )
    await assert.rejects(
      signIn(db, { email: admin.email, password: neverHashed }, GATE),
      { code: 'too_many_requests' }
    )
    assert.equal(await tryPassword(plant.guest, admin), 200)
    assert.equal(await tryPassword(guesser, admin), 429)

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * MINUTE })
    assert.equal(await tryPassword(guesser, admin), 200)
  })

  it("lifts the block of an admin who resets their password, and nobody else's", async (t) => {
    const { admin, addUser, db, guest } = await openPlant(t, engine)
    const employee = await addUser('employee')
    for (const user of [admin, employee]) await guess(guest, user, 10)

    const path = await db.write((trx) =>
      issueCodePath(trx, 'reset', admin.authUid)
    )
    await guest.ok.post('/auth/reset', {
      code: path.split('#')[1],
      password: newPassword,
    })
    assert.equal(await tryPassword(guest, admin, newPassword), 200)
    assert.equal(await tryPassword(guest, employee), 429)
  })

  it('refuses a password change that an admin overtakes', async (t) => {
    const { admin, addUser, db, guest } = await openPlant(t, engine)
    const overtakers = {
      wrong_password: { password: 'set by the admin' },
      sign_in_needed: { role: 'employee' },
      not_registered: { active: false },
    }
    for (const [code, changes] of Object.entries(overtakers)) {
      const user = await addUser('manager')
      const slowDb = {
        selectFrom: (table) => db.selectFrom(table),
        write: (work) =>
          admin.ok
            .patch(`/users/${user.id}`, changes)
            .then(() => db.write(work)),
      }
      const change = changePassword(slowDb, await userOfToken(db, user.token), {
        currentPassword: DEMO_PASSWORD,
        newPassword,
      })
      await assert.rejects(change, { code })
      assert.equal(await tryPassword(guest, user, newPassword), 401)
    }
  })
})

it('Lets 300 people sign in from one address while a guesser there is blocked', async (t) => {
  const plant = await openPlant(t, 'sqlite')
  const shift = await Promise.all(
    range(300).map(() => plant.addUser('employee'))
  )
  const gate = guestAt(plant, GATE)
  const outcomes = await Promise.all([
    guess(gate, plant.admin, 12),
    tally(shift.slice(0, 20).map((user) => tryPassword(gate, user, 'a typo'))),
    tally(shift.map((user) => tryPassword(gate, user))),
  ])
  assert.deepEqual(outcomes, [{ 401: 10, 429: 2 }, { 401: 20 }, { 200: 300 }])
})

it('Counts the addresses of one IPv6 network as one', async (t) => {
  const plant = await openPlant(t, 'sqlite')
  const guesses = range(1, 12).map((host) =>
    tryPassword(guestAt(plant, `2001:db8::${host}`), plant.admin, 'a guess')
  )
  assert.deepEqual(await tally(guesses), { 401: 10, 429: 1 })
})

it('Stops someone who holds a phone from guessing its current password', async (t) => {
  const { admin } = await openPlant(t, 'sqlite')
  const change = (currentPassword) =>
    admin.post('/auth/password', { currentPassword, newPassword })
  for (const turn of range(10))
    assertRefused(await change(`guess ${turn}`), 422, 'wrong_password')
  assertRefused(await change(DEMO_PASSWORD), 429, 'too_many_requests')
})

it('Answers an outsider alike for a registered, a deactivated, an invited and an unknown address', async (t) => {
  const catcher = await startMailCatcher()
  const { admin, addUser, guest } = await openPlant(
    t,
    'sqlite',
    catcher.settings
  )
  t.after(catcher.close)
  const former = await addUser('employee', { active: false })
  const invited = await admin.ok.post('/users', {
    email: 'new@plant.example',
    employeeNo: 'E9',
    displayName: 'Nuria',
    role: 'employee',
  })

  async function answersFor({ email }) {
    const answers = [await guest.post('/auth/forgot', { email })]
    for (const turn of range(11))
      answers.push(
        await guest.post('/auth/login', { email, password: `guess ${turn}` })
      )
    return answers.map((answer) => omit(answer, ['headers']))
  }
  const [unknown, ...known] = await Promise.all(
    [{ email: 'nobody@plant.example' }, admin, former, invited].map(answersFor)
  )
  assert.deepEqual(known, [unknown, unknown, unknown])
  assert.deepEqual([unknown[0].status, unknown.at(-1).status], [202, 429])
})

it('Mails one person 5 reset links at most, and takes 60 requests a minute from one address', async (t) => {
  const catcher = await startMailCatcher()
  const plant = await openPlant(t, 'sqlite', catcher.settings)
  t.after(catcher.close)
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const ask = async (guest) =>
    (await guest.post('/auth/forgot', { email: plant.admin.email })).status

  assert.deepEqual(await tally(range(61).map(() => ask(plant.guest))), {
    202: 60,
    429: 1,
  })
  assert.equal(await ask(guestAt(plant, GATE)), 202)
  assert.equal(
    (await plant.db.selectFrom('oneTimeCodes').selectAll().execute()).length,
    5
  )
})

it('Refuses a made-up code without hashing, and takes 600 a minute from one address', async (t) => {
  const { db, guest } = await openPlant(t, 'sqlite')
  for (const redeem of [resetPassword, completeSetup])
    await assert.rejects(
      redeem(db, { code: 'made up', password: neverHashed }),
      { code: 'code_invalid' }
    )

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  for (const path of ['/auth/reset', '/auth/setup']) {
    const statuses = range(601).map(async () => (await guest.post(path)).status)
    assert.deepEqual(await tally(statuses), { 422: 600, 429: 1 })
  }
})
