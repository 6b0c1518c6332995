import assert from 'node:assert/strict'
import { test } from 'node:test'
import { launchBrowser } from '#test/browser.js'
import { firstAdmin, startCommand } from '#test/command.js'
import { asOffice, deskSize } from '#test/office.js'
import { asPhone } from '#test/phone.js'
import { drawnPhoto } from '#test/photos.js'

const STARTING = 'a starting password'
const emailOf = (role) => `${role}@works.example`

async function setUpPlant(office) {
  await office.createPlant(firstAdmin)
  await office.see('0 of 8 done')

  await office.open('Users')
  for (const role of ['Technician', 'Supervisor']) {
    await office.click('Register user')
    await office.fill({
      Name: `First ${role}`,
      'Employee number': role,
      'Work e-mail': emailOf(role),
      'Starting password': STARTING,
    })
    await office.select('Role', role)
    await office.save()
  }
  await office.open('Presses')
  await office.click('Register press')
  await office.fill({ Code: 'P-12', Line: 'A' })
  await office.save()
  await office.open('Bladders')
  await office.click('Register bladder')
  await office.fill({ Code: 'B-204', Size: 'PCR-15', 'Cure limit': '450' })
  await office.save()
  await office.open('Home')
  await office.see('3 of 8 done')
}

async function firstSignIn(page, role, { restarts } = {}) {
  const phone = asPhone(page)
  await phone.signIn(emailOf(role), STARTING)
  await phone.see('Choose a password')
  if (restarts) {
    await page.reload()
    await phone.type('Starting password', STARTING)
  }
  await phone.type('New password', `known only to the ${role}`)
  await phone.tap('Save password')
  await phone.find('tab', 'Me').waitFor()
  return phone
}

test('the core job, from an empty data folder to a resolved issue', async (t) => {
  const { origin, setupCode } = await startCommand(t)
  const openPage = await launchBrowser(t)
  await setUpPlant(
    asOffice(await openPage(`${origin}/office/setup#${setupCode}`, deskSize))
  )

  const technician = await firstSignIn(
    await openPage(origin, { serviceWorkers: 'allow' }),
    'technician'
  )
  await technician.editPress('P-12')
  await technician.choose(/^B-204/)
  await technician.choose('Running')
  await technician.tap('Save')
  await technician.tap(/^P-12 Running B-204/)
  await technician.waitUntilInstalled()

  await technician.setOffline(true)
  await technician.tap('Report issue')
  await technician.choose('Pinhole leak')
  await technician.addLibraryPhoto(await drawnPhoto(800, 600).toBuffer())
  await technician.tap('Save and send when online')
  await technician.see('pending')
  await technician.page.reload()
  await technician.see('pending')
  await technician.openTab('Curing presses')
  await technician.find('button', /^P-12 Running B-204/).waitFor()
  await technician.see(/Offline, stale since .*\d\d:\d\d · 1 waiting to send/)

  await technician.openTab('Issues')
  await technician.setOffline(false)
  await technician.find('button', /Pinhole leak.*Open/).waitFor()

  const supervisor = await firstSignIn(await openPage(origin), 'supervisor', {
    restarts: true,
  })
  await supervisor.openTab('Alerts')
  await supervisor.see('Serious issue on P-12')
  assert.equal(await supervisor.text(/P-12/).count(), 1)
  await supervisor.tap(/^Serious issue on P-12/)
  await supervisor.tap('Open photo 1')
  await supervisor.page.waitForFunction(() =>
    [...document.images].some((image) => image.naturalWidth === 800)
  )
  await supervisor.tap('Back')
  await supervisor.tap('Acknowledge')
  await supervisor.tap('Resolve')
  await supervisor.tap('Resolve issue')
  await supervisor.see('Write a note for the person who reported it.')
  await supervisor.type('Note', 'Bladder changed.')
  await supervisor.tap('Resolve issue')
  await supervisor.see('Issue resolved')

  await technician.openTab('Alerts')
  await technician.see('Your issue on P-12 was resolved')
})
