import { test } from 'node:test'
import { launchBrowser } from '#test/browser.js'
import { openDemo } from '#test/demo.js'
import { fakeCamera } from '#test/fakeCamera.js'
import { asPhone } from '#test/phone.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'

async function printedLabel(office, kind, code, symbol) {
  await office.select('Labels for', kind)
  await office.select('Kind of code', symbol)
  await office.fill({ 'Only those matching': code })
  await office.find('button', /^Print [1-9] label/).waitFor()
  await office.page.emulateMedia({ media: 'print' })
  const picture = await office.find('figure', code).screenshot()
  await office.page.emulateMedia({ media: 'screen' })
  return picture
}

test("what the back office prints, a phone's camera reads", async (t) => {
  const demo = await openDemo(t)
  const office = await demo.office({ deviceScaleFactor: 2 })

  async function phoneLookingAt(picture, scope) {
    const openPage = await launchBrowser(
      scope,
      await fakeCamera(scope, picture)
    )
    return asPhone(await openPage(demo.origin))
  }

  await t.test("the server's address", async (scope) => {
    demo.settings.publicUrl = 'https://treadshift.plant.example'
    await office.open('Connect a phone')
    const phone = await phoneLookingAt(
      await office
        .find('img', `QR code of ${demo.settings.publicUrl}`)
        .screenshot(),
      scope
    )
    await phone.tap('Plant server')
    await phone.tap('Scan the QR code')
    await phone.page
      .locator(`input[value="${demo.settings.publicUrl}"]`)
      .waitFor()
  })

  const labels = [
    ['Presses', 'P-12', /^QR/, 'Work', 'Press P-12'],
    ['Bladders', 'B-204', /^Bars/, 'Work', 'Bladder B-204'],
    ['Products', 'CH-1042', /^Bars/, 'Inventory', 'Minimum per location'],
  ]
  for (const [kind, code, symbol, tab, opened] of labels) {
    await t.test(`the label of ${code}`, async (scope) => {
      await office.open('Labels')
      const phone = await phoneLookingAt(
        await printedLabel(office, kind, code, symbol),
        scope
      )
      await phone.signIn('technician@plant.example', DEMO_PASSWORD)
      await phone.openTab(tab)
      await phone.tap(/^Scan/)
      await phone.see(opened)
    })
  }
})
