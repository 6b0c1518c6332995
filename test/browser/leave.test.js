import assert from 'node:assert/strict'
import { test } from 'node:test'
import { launchBrowser } from '#test/browser.js'
import { startCommand } from '#test/command.js'
import { openDemo } from '#test/demo.js'
import { engines } from '#test/engines.js'
import { watchNotifications, withNotifications } from '#test/notifications.js'
import { asPhone } from '#test/phone.js'

async function writeMessage(phone, fromDate, toDate, text) {
  await phone.openTab('Leave')
  await phone.tap('New message')
  await phone.page.getByLabel('First day').fill(fromDate)
  await phone.page.getByLabel('Last day').fill(toDate)
  await phone.type('Message', text)
}

test('Acceptance check 6: leave alert', async (t) => {
  const demo = await openDemo(t)
  const supervisor = await demo.phoneOf('supervisor', withNotifications)
  const tray = await watchNotifications(supervisor.page)
  await supervisor.waitUntilLive()

  const employee = await demo.phoneOf('employee')
  await writeMessage(employee, '2031-03-10', '2031-03-09', ' ')
  await employee.tap('Send message')
  await employee.see('The last day must be on or after the first day.')
  await employee.see('This is required.')
  await employee.page.getByLabel('Last day').fill('2031-03-12')
  await employee.type('Message', 'Moving house.')
  await employee.tap('Send message')
  await employee.find('button', /Moving house.*Not read yet/).waitFor()

  const notification = await tray.waitFor('Leave message from Linh Tran')
  assert.equal(notification.body, '10 to 12 March 2031')
  await tray.tap(notification)
  await supervisor.see('Moving house.')
  await supervisor.tap('Back')

  await supervisor.openTab('Alerts')
  await supervisor.tap(/^Leave message from Linh Tran.*March 2031/)
  await supervisor.see('Moving house.')
  await supervisor.tap('Mark as read')
  await employee.find('button', /Moving house.*Read/).waitFor()
})

test('a message written offline waits for its author when the supervisor has gone', async (t) => {
  const demo = await openDemo(t)
  const admin = await demo.clientOf('admin')
  const assign = (supervisorId) =>
    admin.ok.patch(`/users/${demo.users.employee.id}`, { supervisorId })
  const phone = await demo.phoneOf('employee')
  await phone.see('P-01')
  await phone.setOffline(true)
  await writeMessage(phone, '2031-03-10', '2031-03-10', 'Jury service.')
  await phone.tap('Save and send when online')
  await phone.find('button', /Jury service.*pending/).waitFor()

  await assign(null)
  await phone.setOffline(false)
  await phone.tap(/Jury service.*Needs attention/)
  await phone.tap('Fix')
  await phone.see('Ask the information department to assign you one.')
  await phone.see('No supervisor assigned')
  assert.ok(await phone.find('button', 'Send message').isDisabled())

  await assign(demo.users.manager.id)
  await phone.tap('Back')
  await phone.page.reload()
  await phone.tap('Fix')
  await phone.see('To Marek Novak')
  await phone.tap('Send message')
  await phone.find('button', /Jury service.*Not read yet/).waitFor()
})

test('a leave date is the same from UTC−11 to UTC+14, on the phones and on the server', async (t) => {
  const [WEST, EAST] = ['Pacific/Pago_Pago', 'Pacific/Kiritimati']
  const server = await startCommand(t, {
    engine: engines.at(-1),
    env: { TZ: EAST },
  })
  const admin = await server.setUp()
  const supervisor = await server.addUser(admin, 'supervisor')
  const employee = await server.addUser(admin, 'employee', {
    supervisorId: supervisor.id,
  })
  const openPage = await launchBrowser(t)
  async function sendFrom(timezoneId, date) {
    const phone = asPhone(await openPage(server.origin, { timezoneId }))
    await phone.signIn(employee.email, employee.password)
    await writeMessage(phone, date, date, timezoneId)
    await phone.tap('Send message')
    await phone
      .find('button', new RegExp(`${timezoneId}.*Not read yet`))
      .waitFor()
    return phone
  }

  await sendFrom(WEST, '2031-02-01')
  await server.stop()
  await server.start({ TZ: WEST })
  const phone = await sendFrom(EAST, '2031-12-31')

  await phone.see(/^1 February 2031$/)
  await phone.see(/^31 December 2031$/)
  const { items } = await supervisor.ok.get('/leave-messages')
  assert.deepEqual(
    items.map(({ fromDate }) => fromDate),
    ['2031-12-31', '2031-02-01']
  )
  const alerts = await supervisor.ok.get('/alerts')
  assert.deepEqual(
    alerts.items.map(({ body }) => body),
    ['31 December 2031', '1 February 2031']
  )
})
