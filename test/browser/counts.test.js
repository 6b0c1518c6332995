import assert from 'node:assert/strict'
import { test } from 'node:test'
import { anEntry, scanAndType } from '#test/counts.js'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { drawnBarcode, fakeCamera } from '#test/fakeCamera.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'

// An open count of the curing store, which holds 50 L of CH-1042 against a minimum of 48.
async function setUp(t, options) {
  const demo = await openDemo(t, options)
  const manager = await demo.clientOf('manager')
  const { id } = await manager.ok.post('/count-sessions', {
    locationId: demo.locations.CUR.id,
  })
  const path = `/count-sessions/${id}`
  return {
    demo,
    manager,
    path,
    enter: (code, qty) =>
      manager.ok.post(`${path}/lines`, anEntry(demo.products[code].id, qty)),

    // Waits for the server to hold that many changes, and gives its quantities.
    async countedAfter(changes) {
      const { lines, revision } = await eventually(async () => {
        const count = await manager.ok.get(path)
        return count.revision >= changes && count
      })
      assert.equal(revision, changes)
      return Object.fromEntries(
        lines.map((line) => [line.productCode, line.countedQty])
      )
    },

    async join(login, pageOptions) {
      const phone = await demo.phoneOf(login, pageOptions)
      await phone.openTab('Inventory')
      await phone.openTab('Counts')
      await phone.tap(/^Curing store/)
      return phone
    },
  }
}

test('Acceptance check 7: duplicate scan', async (t) => {
  const label = await drawnBarcode('ean13', '2001042000018')
  const { join, enter, countedAfter } = await setUp(t, {
    browserArgs: await fakeCamera(t, label),
  })
  const phone = await join('employee')
  await phone.see('CH-1042 · Expected 50')
  // The label leaves the camera's sight.
  await phone.page.locator('video').evaluate((video) => {
    video.srcObject = null
  })
  await phone.tapEach('3', '0', 'Save')
  await scanAndType(phone, '2001042000018', '12,5')
  await phone.see('Add or replace?')
  await phone.tap(/^Add, making 42.5/)
  await phone.see('Expected 50 · Counted 42.5')
  assert.deepEqual(await countedAfter(2), { 'CH-1042': 42.5 })

  await enter('SP-3307', 6)
  await phone.find('button', /Steam trap.*new item/).waitFor()
})

test('Acceptance check 8: closing a count', async (t) => {
  const { demo, manager, path, enter } = await setUp(t)
  await enter('CH-1042', 45)
  await manager.ok.post(`${path}/submit`)
  const phone = await demo.phoneOf('supervisor')
  await phone.openTab('Alerts')
  await phone.tap(/Count submitted.*Curing store/)
  await phone.find('button', /−10%.*Expected 50 · Counted 45/).waitFor()
  await phone.find('checkbox', '5 Not counted').waitFor()

  await phone.setOffline(true)
  await phone.tap('Close count')
  await phone.see('Connection needed')
  await phone.setOffline(false)
  await phone.tap('Close count')
  await phone.see('1 ends below its minimum')
  await phone.tap('Close and post')
  await phone.see(/^Closed$/)

  const { id } = demo.products['CH-1042']
  const { stock } = await manager.ok.get(`/products/${id}`)
  assert.equal(stock.find((level) => level.locationCode === 'CUR').qty, 45)
  const { items } = await manager.ok.get('/alerts')
  assert.equal(
    items.filter(
      ({ type, refId, params }) =>
        type === 'low_stock' && refId === id && params.qty === 45
    ).length,
    1
  )
})

test('a count goes on offline after a restart, and asks about a line that a colleague sent first', async (t) => {
  const { join, enter, countedAfter } = await setUp(t)
  const phone = await join('technician', { serviceWorkers: 'allow' })
  await phone.see('Scan the first item')
  await phone.waitUntilInstalled()
  await phone.setOffline(true)
  await scanAndType(phone, 'SP-2210', 41)
  await phone.tap(/Counted 41/)
  await phone.tapEach('1', '4', 'Save')
  await phone.see('Counted 14')

  await phone.page.reload()
  await phone.see('Expected 24 · Counted 14')
  await scanAndType(phone, 'sp-1180', '1,500')
  await phone.see('Type it without a thousands mark')
  await phone.type('Quantity', '1500')
  await phone.tap('Save')
  await phone.see('Expected 500 · Counted 1,500')
  await scanAndType(phone, 'SP-4015', 8)
  await phone.tapEach(/Counted 8/, 'Take the line out')
  await phone.see('Take this line out?')
  await phone.tapEach('Take the line out', 'Review and submit', 'Submit count')
  await phone.see('3 lines on this phone must be sent first')

  await enter('SP-2210', 10)
  await phone.setOffline(false)
  await countedAfter(4)
  await phone.see('1 line needs your attention first')
  await phone.tapEach(/Counted twice/, /^Add, making 24/)
  await phone.see('Submitted. A supervisor will close it.')
  assert.deepEqual(await countedAfter(5), { 'SP-2210': 24, 'SP-1180': 1500 })
})

test('a recount leads with what differs and with Replace, and a line sent after the close is shown as late', async (t) => {
  const { manager, path, join, enter, countedAfter } = await setUp(t)
  await enter('CH-1042', 45)
  await enter('SP-2210', 24)
  await manager.ok.post(`${path}/submit`)
  await manager.ok.post(`${path}/recount`)
  const phone = await join('employee')
  const topOf = async (name) =>
    (await phone.find('button', name).boundingBox()).y
  await phone.see('2 lines · 1 differs · 4 to go')
  await eventually(
    async () => (await topOf(/CH-1042/)) < (await topOf(/SP-2210/))
  )

  await scanAndType(phone, 'CH-1042', 49)
  await eventually(
    async () => (await topOf(/^Replace/)) < (await topOf(/^Add, making/))
  )
  await phone.tap(/^Replace with 49/)
  assert.deepEqual(await countedAfter(3), { 'CH-1042': 49, 'SP-2210': 24 })

  await phone.setOffline(true)
  await scanAndType(phone, 'SP-1180', 520)
  await phone.see('Counted 520')
  await manager.ok.post(`${path}/submit`)
  await manager.ok.post(`${path}/close`)
  await phone.setOffline(false)
  await phone.see('Lines arrived after the close')
  await phone.see('Expected 500 · Counted 520')
})

test('in Spanish, 1234,5 saved untouched stays, and the comma key marks decimals', async (t) => {
  const { demo, enter, countedAfter } = await setUp(t)
  await enter('CH-1042', 1234.5)
  await enter('CH-1043', 2)
  const phone = await demo.phoneOf(null, { locale: 'es-ES' })
  await phone.page.locator('input').first().fill('employee@plant.example')
  await phone.page.locator('input').last().fill(DEMO_PASSWORD)
  await phone.page.keyboard.press('Enter')
  await phone.openTab('Inventario')
  await phone.openTab('Recuentos')
  await phone.tapEach(/^Curing store/, /Contado 1234,5/)
  assert.equal(await phone.find('textbox', 'Cantidad').inputValue(), '1234,5')
  await phone.tapEach(
    'Guardar',
    /Contado 2/,
    '1',
    'Coma decimal',
    '5',
    'Guardar'
  )
  assert.deepEqual(await countedAfter(3), { 'CH-1042': 1234.5, 'CH-1043': 1.5 })
})
