import assert from 'node:assert/strict'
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
  await office.page.emulateMedia({ media: null })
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

  await t.test(
    'a new batch of bladders prints alone, on as many sheets as it fills',
    async () => {
      await office.open('Bladders')
      await office.click('Register a batch')
      await office.fill({
        'First code': 'B-9990',
        'How many': '30',
        Size: 'PCR-15',
        'Cure limit': '450',
      })
      await office.save('Register')
      await office.click('Print their labels', 'link')
      await office.find('button', 'Print 30 labels').waitFor()

      const printedPages = async () =>
        (await office.page.pdf({ preferCSSPageSize: true }))
          .toString('latin1')
          .match(/\/Type \/Page\b/g).length
      assert.equal(await printedPages(), 2)
      await office.select('Sheet', /^US Letter/)
      assert.equal(await printedPages(), 1)
      await office.select('Start at', 'Label 2 of a used sheet')
      assert.equal(await printedPages(), 2)
    }
  )
})
