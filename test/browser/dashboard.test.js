import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import Papa from 'papaparse'
import { openDemo } from '#test/demo.js'
import { anIssue } from '#test/plant.js'

const written = (number) => number.toLocaleString('en')
const card = (phone, words) => phone.find('button', new RegExp(`^${words}`))

async function download(phone, button) {
  const downloading = phone.page.waitForEvent('download')
  await phone.tap(button)
  const file = await downloading
  return {
    name: file.suggestedFilename(),
    csv: await readFile(await file.path(), 'utf8'),
  }
}

test('Acceptance check 9: executive access', async (t) => {
  const demo = await openDemo(t, { days: 2 })
  const phone = await demo.phoneOf('executive')
  const { ok } = await demo.clientOf('executive')
  const { kpis, series } = await ok.get('/dashboard')

  await phone.see(`${written(kpis.output)} in this range`)
  await card(phone, `Presses running ${kpis.pressesRunning} / 80`).waitFor()
  await card(phone, `Open issues ${kpis.openIssues} `).waitFor()
  await card(phone, `Low-stock items ${kpis.lowStockItems} `).waitFor()
  assert.equal(await phone.find('tab', /Dashboard|Alerts|Me/).count(), 3)
  assert.equal(await phone.find('tab', /Work|Inventory/).count(), 0)

  await t.test('each card opens its rows, with nothing to change', async () => {
    async function visit(name, row, landmark) {
      await card(phone, name).click()
      await phone.tap(row)
      await phone.see(landmark)
      const changes = /^(Edit status|Report issue|Acknowledge|Resolve|Reject)$/
      assert.equal(await phone.find('button', changes).count(), 0)
      await phone.tap('Back')
      await phone.stopSeeing(landmark)
      await phone.tap('Back')
    }
    const [product] = (await ok.get('/products?low=true')).items
    await visit('Presses running', /^P-10/, 'Press P-10')
    await visit('Open issues', /Steam leak at the upper platen/, 'Timeline')
    await visit('Low-stock items', new RegExp(product.code), 'By location')
  })

  await t.test(
    'each report opens and is shared, and so are the records',
    async () => {
      await phone.tap('Shift handover and reports')
      for (const [report, heading] of [
        [/^Downtime/, 'Mean time to repair (MTTR)'],
        [/^Bladder life/, 'Share of limit'],
        [/^Issues/, 'Mean time to resolve'],
      ]) {
        await phone.tap(report)
        await phone.see(heading)
        assert.ok((await download(phone, 'Share CSV')).csv.includes(heading))
        await phone.tap('Back')
      }
      assert.match(
        (await download(phone, 'Share issue records')).csv,
        /^\ufeff\w.*Steam leak at the upper platen/s
      )
      assert.match(
        (await download(phone, 'Share count records')).csv,
        /countedQty/
      )
      await phone.tap('Back')
    }
  )

  await t.test('a bar gives its figures, and then its rows', async () => {
    const { date, shift, cures } = series.shifts[1]
    await phone.tap('All shifts')
    await phone.tap(`Shift ${shift}`)
    await phone.tap(/^Date range/)
    const dateField = (name) => phone.page.getByLabel(name, { exact: true })
    await dateField('From').fill(date)
    await dateField('To').fill('2020-01-01')
    await phone.tap('Apply')
    await phone.see('The range ends before it starts.')
    await dateField('To').fill(date)
    await phone.tap('Apply')
    await phone.see(new RegExp(`^${written(cures)} in this range`))

    await phone.tap(
      new RegExp(`^Cures per shift: ${written(cures)} overall`),
      'img'
    )
    await phone.tap(new RegExp(`Shift ${shift} ${written(cures)} cures`))
    const { byLine } = await ok.get(
      `/reports/output?from=${date}&to=${date}&shift=${shift}`
    )
    await phone.see('Output by line')
    for (const figure of [cures, byLine[0].cures])
      await phone.see(new RegExp(`^${written(figure)}$`))
  })
})

test('the dashboard refreshes itself, and is marked stale after an offline restart', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('manager', { serviceWorkers: 'allow' })
  const { ok } = await demo.clientOf('manager')
  const { kpis } = await ok.get('/dashboard')
  await phone.page.clock.install()
  await phone.tap(/^Date range/)
  await phone.choose('30 days')
  await phone.see('Cures per day')

  await ok.post('/issues', anIssue())
  await phone.page.clock.fastForward(30_000)
  const refreshed = card(phone, `Open issues ${kpis.openIssues + 1} `)
  await refreshed.waitFor()

  await phone.waitUntilInstalled()
  await phone.page.waitForFunction(
    (count) =>
      Object.values(localStorage).some((text) =>
        text.includes(`"openIssues":${count},`)
      ),
    kpis.openIssues + 1
  )
  await phone.setOffline(true)
  await phone.page.reload()
  await phone.see(/stale since .*\d\d:\d\d/)
  await phone.see('Cures per day')
  await refreshed.waitFor()

  await phone.tap(/^Date range/)
  await phone.choose('13 weeks')
  await phone.see('That choice needs a connection')
  await phone.see('Cures per day')
  await refreshed.waitFor()
})

test("a technician shares the handover, without a colleague's words", async (t) => {
  const demo = await openDemo(t)
  const own = '=1+1 <img src=x> "hot", wet'
  for (const [login, description] of [
    ['technician', own],
    ['employee', 'For the supervisor only.'],
  ])
    await (
      await demo.clientOf(login)
    ).ok.post('/issues', anIssue({ description, category: 'other' }))

  const phone = await demo.phoneOf('technician')
  const { page } = phone
  await phone.tap('Shift')
  await phone.tap(/^Shift handover/)
  await phone
    .find('button', /^P-10.*Steam leak/)
    .first()
    .waitFor()

  const { name, csv } = await download(phone, 'Share CSV')
  assert.match(name, /^handover_[\d-]{10}_shift-\d\.csv$/)
  const issues = Papa.parse(csv, { delimiter: ',' }).data.filter(
    ([title, severity]) => title === 'Other issue' && severity === 'High'
  )
  assert.deepEqual(
    issues.map((row) => row[2]),
    ['', `'${own}`]
  )

  // A test has no print dialog, so the page keeps what it would have printed.
  await page.evaluate(() => {
    const keepPage = ({ target: { contentWindow: frame } }) => {
      if (frame)
        frame.print = () => (window.printed = frame.document.body.textContent)
    }
    document.addEventListener('load', keepPage, true)
  })
  await phone.tap('Share PDF')
  const printed = await (
    await page.waitForFunction(() => window.printed)
  ).jsonValue()
  for (const words of ['Shift handover', 'Steam leak', own])
    assert.ok(printed.includes(words), words)
  assert.doesNotMatch(printed + csv, /For the supervisor only/)
})

test('a new plant is told what to connect, and sees no zeros', async (t) => {
  const demo = await openDemo(t, { isEmpty: true })
  const phone = await demo.phoneOf('manager')
  for (const step of [
    'Register the presses',
    'Record cures',
    'Load stock levels',
  ])
    await phone.see(step)
  assert.equal(await phone.text(/^0( |%|$)/).count(), 0)
})
