import assert from 'node:assert/strict'
import { test } from 'node:test'
import { range, sumBy, uniq } from 'es-toolkit'
import { launchBrowser } from '#test/browser.js'
import { startCommand } from '#test/command.js'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { startFlakyMailServer } from '#test/flakyMailServer.js'
import { aLeaveMessage } from '#test/leave.js'
import { watchNotifications, withNotifications } from '#test/notifications.js'
import { asPhone } from '#test/phone.js'
import { anIssue, savePressEdit } from '#test/plant.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'

// Runs in the page. A list draws only the rows near the view, so it is read half a
// screen at a time, and again from its top once it has no more pages.
async function readAndScrollOn(rows) {
  const texts = rows.map((row) => row.textContent)
  let list = rows[0]
  if (!list) return texts
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement
  const before = list.scrollTop
  list.scrollTop += list.clientHeight / 2
  if (list.scrollTop === before && !list.querySelector('[role=progressbar]'))
    list.scrollTop = 0
  await new Promise(requestAnimationFrame)
  await new Promise(requestAnimationFrame)
  return texts
}

test('ends with each of 200 alerts exactly once, through a cut stream and a killed server', async (t) => {
  const server = await startCommand(t)
  const admin = await server.setUp()
  const technician = await server.addUser(admin, 'technician')
  const supervisor = await server.addUser(admin, 'supervisor')
  const phone = asPhone(
    await (
      await launchBrowser(t)
    )(server.origin, withNotifications)
  )
  await phone.signIn(supervisor.email, supervisor.password)
  await phone.waitUntilLive()
  const tray = await watchNotifications(phone.page)
  await phone.openTab('Alerts')

  const faults = range(100, 300).map((number) => `Fault number ${number}`)
  const report = (from, to) =>
    Promise.all(
      faults
        .slice(from, to)
        .map((description) =>
          technician.ok.post(
            '/issues',
            anIssue({ severity: 'low', description })
          )
        )
    )
  const announced = async () =>
    sumBy(await tray.shown(), ({ title }) => parseInt(title) || 1)

  await report(0, 40)
  await eventually(async () => (await announced()) === 40)
  await Promise.all([report(40, 90), phone.page.evaluate(() => window.stop())])
  await report(90, 140)
  await server.restart('SIGKILL')
  await report(140, 199)
  await report(199, 200)
  await eventually(async () => (await announced()) >= 200, 90_000)

  await phone.see(faults.at(-1))
  const listed = new Set()
  await eventually(async () => {
    const drawn = await phone.text(/^Fault number/).evaluateAll(readAndScrollOn)
    assert.deepEqual(drawn, uniq(drawn))
    for (const text of drawn) listed.add(text)
    return listed.size === 200
  }, 120_000)
  assert.equal(await announced(), 200)
})

test('with notifications denied, lists alerts as they come, says who dealt with them, and keeps offline reads', async (t) => {
  const demo = await openDemo(t)
  const [technician, supervisor] = [
    await demo.clientOf('technician'),
    await demo.clientOf('supervisor'),
  ]
  await supervisor.ok.post('/alerts/read')
  const phone = await demo.phoneOf('supervisor', { permissions: [] })
  await phone.waitUntilLive()

  const press = demo.presses['P-01']
  await savePressEdit(technician, press, {
    status: 'down',
    reasonCode: 'vacuum_fault',
  })
  await technician.ok.post('/leave-messages', aLeaveMessage())
  await technician.ok.post(
    '/issues',
    anIssue({
      severity: 'high',
      pressId: press.id,
      description: 'Hose has burst.',
    })
  )
  await phone.openTab('3 unread')
  await phone.choose('Unread 3')
  await phone.tap('Acknowledge')
  await phone.find('radio', 'Unread 2').waitFor()
  await phone.choose('All')
  await phone
    .find('button', /Hose has burst.*Acknowledged by Sofia Reyes/)
    .waitFor()
  await savePressEdit(technician, press, { status: 'running' })
  await phone
    .find('button', /^P-01 is down Vacuum fault.*Set running by Tomas/)
    .waitFor()

  demo.faults.offline = true
  await phone.tap('Mark read: P-01 is down')
  await phone.find('radio', 'Unread 1').waitFor()
  await phone.page.reload()
  await phone.choose('Unread 1')
  await phone.see('1 to 3 February 2031')
  demo.faults.offline = false
  const unread = async () =>
    (await supervisor.ok.get('/alerts/unread')).seqs.length
  await eventually(async () => (await unread()) === 1)
  await phone.tap('Mark all read')
  await eventually(async () => (await unread()) === 0)
})

test('My lines and Off shift silence notifications, but not the list', async (t) => {
  const demo = await openDemo(t)
  const technician = await demo.clientOf('technician')
  const phone = await demo.phoneOf('supervisor', withNotifications)
  const tray = await watchNotifications(phone.page)
  await phone.waitUntilLive()
  async function stop(code) {
    await savePressEdit(technician, demo.presses[code], {
      status: 'down',
      statusReason: `Jam in ${code}`,
    })
    await phone.openTab('Alerts')
    await phone.see(`Jam in ${code}`)
  }

  await phone.openTab('Me')
  await phone.tap(/^My lines/)
  await phone.tap('Line B', 'checkbox')
  await phone.tap('Save')
  await phone.tap('Off shift', 'switch')
  await phone.choose(/shift \d/)
  await phone.tap('Go off shift')
  await phone.see('Silent until')
  await stop('P-21')
  await phone.tap('I am back')
  await phone.stopSeeing('Silent until')
  await stop('P-01')
  await stop('P-22')

  const notification = await tray.waitFor('P-22 is down')
  assert.deepEqual(await tray.shown(), [notification])
})

test('a phone’s browser gets its notification through a service worker, whose tap opens the record', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('supervisor', {
    ...withNotifications,
    serviceWorkers: 'allow',
  })
  await phone.waitUntilLive()
  await phone.page.evaluate(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor')
      },
    })
  })
  await (
    await demo.clientOf('employee')
  ).ok.post('/leave-messages', aLeaveMessage())

  const worker = await eventually(() =>
    phone.page
      .context()
      .serviceWorkers()
      .find((one) => one.url().endsWith('/notification-worker.js'))
  )
  await eventually(() =>
    worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications()
      // Only a person's own tap may keep the worker awake and bring a window forward.
      const waitUntil = (work) => work.catch(() => {})
      return (
        notification &&
        self.dispatchEvent(
          Object.assign(new Event('notificationclick'), {
            notification,
            waitUntil,
          })
        )
      )
    })
  )
  await phone.see('Moving house.')
})

test('the link in an alert’s mail opens its issue after sign-in', async (t) => {
  const demo = await openDemo(t)
  const technician = await demo.clientOf('technician')
  const issue = await technician.ok.post('/issues', anIssue())
  const phone = asPhone(await demo.openPage(`/issues/${issue.id}`))
  await phone.signIn(demo.users.executive.email, DEMO_PASSWORD)
  await phone.see(issue.description)
  await phone.tap('Back')
  await phone.find('tab', /Alerts/).waitFor()
})

test('the admin sees what could not be mailed, and tries the mail server', async (t) => {
  const smtp = await startFlakyMailServer(t)
  const demo = await openDemo(t, { settings: smtp.settings })
  await (
    await demo.clientOf('employee')
  ).ok.post('/auth/forgot', { email: demo.users.employee.email })
  const office = await demo.office()
  await office.open('Mail')
  const row = office.page.getByRole('row', {
    name: /employee@plant.example.*Closed for maintenance/,
  })
  await row.getByRole('button', { name: 'Try now' }).click()
  await office.see('Trying again')
  await office.click('Send a test mail')
  await office.see('The mail server did not take it')
  await row.getByRole('button', { name: 'Discard' }).click()
  await office.click('Discard for good', 'menuitem')
  await row.waitFor({ state: 'detached' })

  smtp.isUp = true
  await office.click('Send a test mail')
  await office.see('Look for it at admin@plant.example')
  assert.ok(
    smtp.inbox.some(({ subject }) => subject === 'Treadshift test mail')
  )
})
