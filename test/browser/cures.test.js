import assert from 'node:assert/strict'
import { test } from 'node:test'
import { clientOf } from '#test/client.js'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'

test('a cure sheet outlasts a restart, a lost signal and a colleague who saves first', async (t) => {
  const demo = await openDemo(t)
  const supervisor = await demo.clientOf('supervisor')
  const [, { date, shift }] = (await supervisor.ok.get('/plant/shifts')).items
  const path = `/cure-sheets/${date}/${shift}`
  const [first, second] = (await supervisor.ok.get(path)).items
  const recorded = async (index) => (await supervisor.ok.get(path)).items[index]

  const phone = await demo.phoneOf('technician')
  await phone.page.goto(`${demo.origin}/cure-sheet?date=${date}&shift=${shift}`)
  await phone.tapEach(new RegExp(first.bladderCode), '5', '1')
  await phone.choose(/^Defects/)
  await phone.tapEach('3', /^Next/, '5', '2')
  await phone.find('radio', 'Cures: 52').waitFor()

  await phone.page.reload()
  await phone.find('button', /^P-01.*not saved.*51/).waitFor()
  await phone.setOffline(true)
  await phone.tap('Save 2 totals')
  await phone.find('button', /^P-01.*pending.*51/).waitFor()
  // The phone's idea of the time can run a little ahead of the server's.
  const typedAt = await phone.page.evaluate(() => {
    const [, item] = Object.entries(localStorage).find(([key]) =>
      key.startsWith('outbox.')
    )
    return Date.parse(JSON.parse(item).body.items.at(-1).asOf)
  })
  await eventually(() => Date.now() > typedAt)
  await supervisor.ok.put(path, { items: [{ ...second, count: 60 }] })

  await phone.setOffline(false)
  await phone.see('Recorded: 60 cures')
  const { count, defects } = await recorded(0)
  assert.deepEqual([count, defects, (await recorded(1)).count], [51, 3, 60])
  await phone.tap('Save 1 total')
  await eventually(async () => (await recorded(1)).count === 52)
})

test('an admin looks after bladders, shifts and keys', async (t) => {
  const demo = await openDemo(t)
  const admin = await demo.clientOf('admin')
  const office = await demo.office()

  async function correct(code, action, values) {
    await office.fill({ 'Search code or size': code })
    await office.click(code)
    await office.click(action)
    await office.fill(values)
    await office.save(action)
    return (await admin.ok.get(`/bladders?q=${code}`)).items[0]
  }

  await t.test('a batch makes up a size that is short of spares', async () => {
    await office.open('Bladders')
    const card = office.page.getByRole('listitem').filter({ hasText: 'LT-16' })
    const warning = card.getByText(/^Only [\d.]+ days? left/)
    await warning.waitFor()
    await office.click('Register a batch')
    await office.fill({
      'First code': 'L-098',
      Size: 'lt-16',
      'Cure limit': '350',
    })
    await office.see('Adds 20 new bladders to stock: L-098 to L-117.')
    await office.save('Register')
    await card.getByText('22 spares').waitFor()
    assert.equal(await warning.count(), 0)
  })

  await t.test('a count is corrected and a scrap undone', async () => {
    const corrected = await correct('B-204', 'Correct the count', {
      'Right count': '390',
      Reason: 'Counted twice',
    })
    assert.equal(corrected.cureCount, 390)
    const restored = await correct('B-311', 'Undo the scrap', {
      Reason: 'Wrong button',
    })
    assert.equal(restored.state, 'stock')
  })

  await t.test(
    'two long shifts apply from the next production day',
    async () => {
      await office.open('Plant settings')
      await office.select('Shifts a day', '2')
      await office.fill({ 'Tell managers after': '10' })
      await office.click('Save')
      await office.see('These apply from the production day of')
      const plant = await admin.ok.get('/plant')
      assert.deepEqual(
        [plant.shiftStarts, plant.escalateAfterSeconds],
        [
          ['06:00', '18:00'],
          [600, 900],
        ]
      )
    }
  )

  await t.test('a new key works until it is revoked', async () => {
    await office.open('API keys')
    await office.click('New key')
    await office.fill({ Name: 'Line A' })
    await office.input('Send cures').check()
    await office.click('Create key')
    const controller = clientOf(
      demo.app,
      await office.input('Key').inputValue()
    )
    const statusOfFeed = async () =>
      (await controller.post('/cures', { items: [] })).status
    assert.equal(await statusOfFeed(), 200)
    await office.click('Done')
    await office.click('Revoke Line A')
    await office.save('Revoke')
    assert.equal(await statusOfFeed(), 401)
  })
})
