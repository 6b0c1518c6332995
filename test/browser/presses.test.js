import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '#rules/time.js'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'

async function typeTag(phone, code) {
  await phone.type('Code', code)
  await phone.page.keyboard.press('Enter')
}

test('a bladder fault on P-12 is reported from the grid in four taps, with no typing', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await phone.find('button', /^P-01/).hover()
  await phone.page.mouse.wheel(0, 420)

  await phone.tap(/^P-12/)
  await phone.tap('Report issue')
  await phone.choose('Pinhole leak')
  await phone.tap('Send report')

  const supervisor = await demo.clientOf('supervisor')
  const issue = await eventually(async () =>
    (await supervisor.ok.get('/issues')).items.find(
      ({ description }) => description === 'Pinhole leak in the bladder.'
    )
  )
  assert.deepEqual(
    [issue.category, issue.pressCode, issue.bladderCode],
    ['bladder', 'P-12', 'B-204']
  )
})

test("a report that marks a press down shows on another phone's grid, in that tile alone", async (t) => {
  const demo = await openDemo(t)
  const [watcher, reporter] = [
    await demo.phoneOf('employee'),
    await demo.phoneOf('technician'),
  ]
  await watcher.see('Live')
  await watcher.find('button', /^P-01 .*Running/).waitFor()
  await reporter.openPress('P-01')
  await reporter.tap('Report issue')
  await reporter.choose('Burst')
  await reporter.tap('Also mark P-01 down', 'switch')

  const reloads = []
  watcher.page.on(
    'request',
    (request) => request.url().endsWith('/api/presses') && reloads.push(request)
  )
  await reporter.tap('Send report')
  await watcher.find('button', /^P-01 .*Down .*Bladder leak/).waitFor()
  assert.deepEqual(reloads, [])

  await watcher.tap(/^\d+ Down$/, 'checkbox')
  await watcher.stopSeeing('P-02')
  await watcher.setOffline(true)
  await watcher.see(/Offline, stale since/)
  await reporter.editPress('P-01')
  await reporter.choose('Running')
  await reporter.tap('Save')
  await reporter.see('P-01 saved')
  await watcher.setOffline(false)
  await watcher.stopSeeing('P-01')
})

test('with no connection a press edit keeps its form, and a report still saves', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await phone.editPress('P-12')
  await phone.setOffline(true)
  await phone.choose('Down')
  await phone.choose('Loader jam')
  await phone.tap('Save')
  await phone.see('Connection needed')
  assert.ok(await phone.find('radio', 'Loader jam').isChecked())

  await phone.tap('Queue an issue report instead')
  assert.match(
    await phone.find('textbox', 'Description').inputValue(),
    /Sets P-12 down\. Loader jam/
  )
  await phone.tap('Also mark P-12 down', 'switch')
  await phone.tap('Save and send when online')
  await phone.see('P-12 is still marked running')
  await phone.tap('OK')
  await phone.see('1 waiting to send')
  assert.ok(await phone.find('radio', 'Loader jam').isChecked())
})

test('a bladder change is guided: by tag, with a question on another size, and dated back', async (t) => {
  const demo = await openDemo(t)
  const technician = await demo.clientOf('technician')
  const [larger] = (
    await technician.ok.get('/bladders?installable=true&size=PCR-16')
  ).items
  const phone = await demo.phoneOf('technician')
  await phone.editPress('P-12')
  await phone.choose('Scrap')
  await phone.choose('Crease')
  await phone.tap('Scan tag')
  await typeTag(phone, 'b-118')
  await phone.see('B-118 has reached its cure limit')
  await typeTag(phone, 'X-999')
  await phone.see('X-999 is not registered')
  await phone.find('button', 'Report it as an issue').waitFor()
  await typeTag(phone, larger.code)
  await phone.tap('Install the PCR-16')
  await phone.choose('Earlier')
  await phone.see(
    `Scraps B-204, installs ${larger.code}, keeps P-12 running, as of`
  )
  await phone.tap('Save')

  await phone.tap(new RegExp(`^P-12.*${larger.code}`))
  await phone.see('B-204 scrapped (Crease)')
  const [swap] = (
    await technician.ok.get(`/presses/${demo.presses['P-12'].id}/log`)
  ).items
  assert.ok(Date.now() - Date.parse(swap.at) > 14 * MINUTE)
})
