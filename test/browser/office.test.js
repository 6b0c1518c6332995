import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'

test('an admin at the desk', async (t) => {
  const demo = await openDemo(t)
  const admin = await demo.clientOf('admin')
  const office = await demo.office()
  const { page } = office
  const hasFocus = (control) => control.and(page.locator(':focus')).waitFor()

  await t.test('gets the number that was meant, or a message', async () => {
    await office.open('Bladders')
    await office.click('Register bladder')
    await office.fill({ Code: 'N-1', Size: 'PCR-15' })
    for (const [typed, message] of [
      ['1,200', 'without a thousands mark'],
      ['4,5', 'Must be a whole number.'],
      ['1.000', 'without a thousands mark'],
      ['45O', 'Must be a number.'],
    ]) {
      await office.fill({ 'Cure limit': typed })
      await office.click('Save')
      await office.see(message)
      await hasFocus(office.input('Cure limit'))
    }
    await office.fill({ 'Cure limit': ' 1200 ' })
    await office.save()
    const { items } = await admin.ok.get('/bladders?q=N-1')
    assert.equal(items[0].cureLimit, 1200)
  })

  await t.test('registers one press after another by keyboard', async () => {
    await page.goto(`${demo.origin}/office/presses?add`)
    await office.click('Then add another', 'checkbox')
    await office.fill({ Code: 'Z-1', Line: 'North' })
    await page.keyboard.press('Enter')
    await hasFocus(office.input('Code'))
    await office.find('button', 'Save').and(page.locator(':enabled')).waitFor()
    await page.keyboard.type('Z-2\n')
    await office.see('Z-2 saved')
    await office.save('Cancel')
    const { items } = await admin.ok.get('/presses/register?q=north')
    assert.deepEqual(
      items.map(({ code }) => code),
      ['Z-1', 'Z-2']
    )
  })

  await t.test('finds a retired press only under Retired', async () => {
    await office.fill({ 'Search code or line': 'north' })
    await office.click('Z-1')
    await office.find('switch', /^Retired/).press('Space')
    await office.save()
    await office.find('button', 'Z-1').waitFor({ state: 'detached' })
    await office.find('radio', 'In use').press('ArrowRight')
    await office.find('button', 'Z-1').waitFor()
    assert.equal(await office.find('button', 'Z-2').count(), 0)
  })

  await t.test(
    "does not undo a colleague's change to the settings",
    async () => {
      await office.open('Plant settings')
      await office.fill({ 'Send mail after': '1,5' })
      await admin.ok.patch('/plant', { name: 'South works' })
      await office.click('Save')
      await office.see('Plant settings saved')
      const { name, mailAfterSeconds } = await admin.ok.get('/plant')
      assert.deepEqual([name, mailAfterSeconds], ['South works', 90])
    }
  )

  await t.test(
    'edits a user by keyboard, and does not undo their deactivation',
    async () => {
      const { id, displayName } = demo.users.employee
      await office.open('Users')
      const row = office.find('button', displayName)
      await row.press('Enter')
      await hasFocus(office.input('Name'))
      await admin.ok.patch(`/users/${id}`, { active: false })
      await page.keyboard.press('Tab')
      await page.keyboard.type('E7777\n')
      await hasFocus(row)
      const { items } = await admin.ok.get('/users?q=E7777')
      assert.deepEqual(
        items.map((user) => [user.id, user.active]),
        [[id, false]]
      )
    }
  )

  await t.test(
    'is told when a page cannot be fetched, and can try again',
    async () => {
      await page.context().setOffline(true)
      await office.open('Audit log')
      await office.see('This page could not be opened.')
      await page.context().setOffline(false)
      await office.click('Retry')
      await office.see('Send mail after: 2 min → 1.5 min')
    }
  )
})
