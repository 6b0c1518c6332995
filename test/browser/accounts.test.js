import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { asOffice } from '#test/office.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'

test('a forgotten password is reset through the mailed link', async (t) => {
  const catcher = await startMailCatcher()
  t.after(catcher.close)
  const demo = await openDemo(t, { settings: catcher.settings })
  const phone = await demo.phoneOf()
  await phone.type('Work e-mail', 'employee@plant.example')
  await phone.tap('Forgot password?')
  await phone.tap('Send the link')
  await phone.tap('Back to sign-in')

  const { text } = await eventually(() =>
    catcher.inbox.find(({ to }) => to === 'employee@plant.example')
  )
  const page = asOffice(
    await demo.openPage(text.match(/\/office\/\S+/)[0], { locale: 'vi' })
  )
  await page.fill({ 'Mật khẩu mới': 'one that I remember' })
  await page.click('Lưu mật khẩu')
  await page.see('Đã lưu mật khẩu')
  await phone.signIn('employee@plant.example', 'one that I remember')
  await phone.see('P-01')
})

test('deactivating a supervisor names their people, and wipes their phone', async (t) => {
  const demo = await openDemo(t)
  const [phone, office] = [
    await demo.phoneOf('supervisor'),
    await demo.office(),
  ]
  await office.open('Users')
  await office.click('Sofia Reyes')
  await office.click(/^Active/, 'switch')
  await office.see(/2 people report to them.*Linh Tran, Tomas Lindqvist/)
  await office.save()

  await phone.see('Account not registered')
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).every((key) => key.startsWith('device.'))
  )
  await office.open('Audit log')
  await office.see('Active: yes → no')
})

test("the app starts in the phone's language, and keeps another once it is chosen", async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf(null, { locale: 'es-MX' })
  await phone.tap('Servidor')
  await phone.type('Dirección', 'http://plant.example')
  await phone.tap('Conectar')
  await phone.see('La dirección debe empezar por https://')
  await phone.type('Dirección', demo.origin)
  await phone.tap('Conectar')

  await phone.tap('Español')
  await phone.tap('Tiếng Việt')
  await phone.tap('Quên mật khẩu?')
  await phone.page.reload()
  await phone.see('Hãy liên hệ phòng công nghệ thông tin')
  assert.equal(await phone.page.getAttribute('html', 'lang'), 'vi')
})
