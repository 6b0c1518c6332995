import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'

test('a tab is named by the address, and is found again as it was left', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  const { page } = phone
  await phone.type('Press or bladder', 'P-')
  await phone.find('button', /^P-01/).hover()
  await page.mouse.wheel(0, 3000)
  const tile = phone.find('button', /^P-50/)
  await tile.hover()
  const place = await tile.boundingBox()

  await phone.openTab('Alerts')
  await page.waitForURL(/pane=alerts/)
  await phone.stopSeeing(/^P-50$/)
  await phone.openTab('Work')
  await page.waitForURL(/pane=presses/)
  assert.deepEqual(await tile.boundingBox(), place)
  assert.equal(
    await phone.find('textbox', 'Press or bladder').inputValue(),
    'P-'
  )

  await phone.openTab('Issues')
  await phone.tap(/Steam leak at/)
  await phone.see('Timeline')
  await page.goBack()
  await page.waitForURL(/pane=issues/)
  await phone.stopSeeing('Timeline')
  await phone.see(/Steam leak at/)
})

test('the Tab key stays out of hidden panes and covered screens', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  const { page } = phone

  async function tabAround() {
    for (let presses = 0; presses < 30; presses++) {
      await page.keyboard.press('Tab')
      assert.ok(
        await page.evaluate(() => document.activeElement.checkVisibility())
      )
    }
  }

  await phone.tap(/^P-01/)
  await phone.see('Press P-01')
  await tabAround()
  await phone.tap('Back')
  await phone.openTab('Me')
  await tabAround()
})

test('Enter in a search field does not load the page again', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  await phone.type('Press or bladder', 'P-7')
  await phone.page.keyboard.press('Shift+Enter')
  await phone.openTab('Me')
  await phone.openTab('Work')
  assert.equal(
    await phone.find('textbox', 'Press or bladder').inputValue(),
    'P-7'
  )
})
