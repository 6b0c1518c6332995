import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { openDemo } from '#test/demo.js'
import { drawnPhoto } from '#test/photos.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'

test('Acceptance check 1: unregistered sign-in', async (t) => {
  const phone = await (await openDemo(t)).phoneOf()
  await phone.signIn('unregistered@plant.example', DEMO_PASSWORD)
  await phone.see('Account not registered; contact the information department')
  assert.equal(await phone.find('button', 'Sign in').count(), 1)
})

test('Acceptance check 2: offline issue report', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await phone.see('P-01')
  await phone.setOffline(true)
  await phone.tap('Report issue')
  await phone.tap(/Which press/)
  await phone.type('Press or bladder', 'p12')
  await phone.tap(/^P-12/)
  await phone.choose('Bladder')
  await phone.choose('High')
  await phone.type('Description', 'Bubbles along the lower clamp ring.')
  await phone.addLibraryPhoto(await drawnPhoto(2400, 1800).toBuffer())
  const resizedWidth = await phone.page
    .locator('img[src^="blob:"]')
    .evaluate((img) => img.naturalWidth)
  assert.equal(resizedWidth, 1600)
  await phone.tap('Save and send when online')
  await phone.find('button', /Bubbles along.*pending/).waitFor()
  await phone.see(/Offline.*1 waiting to send/)

  await phone.setOffline(false)
  await phone.find('button', /Bubbles along.*Open/).waitFor()

  const supervisor = await demo.clientOf('supervisor')
  const { items } = await supervisor.ok.get('/issues')
  const [issue, ...copies] = items.filter(({ description }) =>
    description.startsWith('Bubbles')
  )
  assert.deepEqual(
    [issue.pressCode, issue.photoUrls.length, copies],
    ['P-12', 1, []]
  )
  const photo = await supervisor.ok.get(issue.photoUrls[0])
  assert.equal((await sharp(photo).metadata()).height, 1200)
  const alerts = (await supervisor.ok.get('/alerts')).items.filter(
    ({ refId }) => refId === issue.id
  )
  assert.deepEqual(
    alerts.map(({ type }) => type),
    ['issue_new']
  )
})

test('Acceptance check 3: bladder auto-fill', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('employee')
  await phone.tap('Report issue')
  await phone.tap(/Which press/)
  await phone.type('Press or bladder', 'P-12')
  await phone.tap(/^P-12/)
  assert.match(
    await phone.find('button', /^Press P-12/).innerText(),
    /Bladder B-204 · 412 of 450 cures/
  )
})

test('Acceptance check 4: running without a bladder', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await phone.editPress('P-11')
  await phone.choose('Running')
  await phone.tap('Save')
  await phone.see('P-11 cannot run without a bladder')
  const press = await (
    await demo.clientOf('technician')
  ).ok.get(`/presses/${demo.presses['P-11'].id}`)
  assert.equal(press.status, 'bladder_change')
})

test('Acceptance check 5: worn bladder', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  await phone.editPress('P-12')
  await phone.choose('Scrap')
  const worn = phone.find('radio', 'B-118, At its limit, 450 / 450')
  assert.ok(await worn.isDisabled())
  await worn.click({ force: true })
  assert.equal(await worn.isChecked(), false)
  await phone.choose(/^B-231/)
  await phone.see('Scraps B-204, installs B-231, keeps P-12 running.')
  await phone.tap('Save')
  await phone.find('button', /^P-12.*B-231/).waitFor()
})

test('Acceptance check 10: concurrent press edit', async (t) => {
  const demo = await openDemo(t)
  const [first, second] = [
    await demo.phoneOf('technician'),
    await demo.phoneOf('supervisor'),
  ]
  await first.editPress('P-12')
  await second.editPress('P-12')
  await first.choose('Down')
  await first.choose('Steam leak')
  await first.tap('Save')
  await first.find('button', /^P-12.*Down/).waitFor()

  await second.choose('Idle')
  await second.tap('Save')
  await second.see('Press changed by another user')
  await second.see('Now: Down')
  assert.ok(await second.find('radio', 'Down').isChecked())
})
