import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'
import { drawnBarcode, fakeCamera } from '#test/fakeCamera.js'

async function openSearch(demo, pageOptions) {
  const phone = await demo.phoneOf('employee', pageOptions)
  await phone.openTab('Inventory')
  await phone.see(/\d+ on this phone/)
  return phone
}

async function lookUp(phone, code) {
  await phone.type('Code', code)
  await phone.tap('Look up')
}

const cameraDenied = {
  browserArgs: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream=deny',
  ],
}

test('Acceptance check 11: camera denied', async (t) => {
  const phone = await openSearch(await openDemo(t, cameraDenied))
  await phone.tap('Scan')
  await phone.see('The camera is off for Treadshift')
  await lookUp(phone, '4006381333931')
  await phone.see('Product not found')
  await lookUp(phone, 'sp-3307')
  await phone.find('heading', 'Steam trap, DN20').waitFor()
  await phone.see('Main warehouse')
})

test('the camera reads a barcode into Product detail, calling no other host, also after its decoder failed to load', async (t) => {
  const browserArgs = await fakeCamera(
    t,
    await drawnBarcode('ean13', '2001042000018')
  )
  const phone = await openSearch(await openDemo(t, { browserArgs }))
  await phone.page.route('**/*.wasm', (route) => route.abort())
  await phone.tap('Scan')
  await phone.page.getByPlaceholder('Type the code').waitFor()
  await phone.tap('Back')
  await phone.page.unrouteAll()
  await phone.tap('Scan')
  await phone.find('heading', 'Bladder release agent, silicone').waitFor()
  await phone.see('48 L')
  await phone.tap('See all')
  await phone.see('Received')
})

test('a slow old answer never replaces a newer one, and Enter opens a scanned code', async (t) => {
  const phone = await openSearch(await openDemo(t))
  const held = new Promise((hold) => phone.page.route(/q=valve/, hold))
  await phone.type('Code or name', 'valve')
  const oldRequest = await held
  const newAnswer = phone.page.waitForResponse(/q=2055516/)
  await phone.type('Code or name', '2055516')
  await newAnswer
  await oldRequest.continue()
  await (await oldRequest.request().response())?.finished()
  await phone.see(/Tyre 205\/55 R16/)
  assert.equal(await phone.text(/valve,/).count(), 0)

  await phone.type('Code or name', ']C1010200104200001810LOT7')
  await phone.page.keyboard.press('Enter')
  await phone.find('heading', 'Bladder release agent, silicone').waitFor()
})

test('after a restart with no connection, a product never opened is found and marked stale', async (t) => {
  const browserArgs = await fakeCamera(
    t,
    await drawnBarcode('code128', 'SP-3307')
  )
  const phone = await openSearch(await openDemo(t, { browserArgs }), {
    serviceWorkers: 'allow',
  })
  await phone.waitUntilInstalled()
  await phone.setOffline(true)
  await phone.page.reload()
  await phone.openTab('Inventory')
  await phone.tap('Low only', 'checkbox')
  await phone.type('Code or name', 'seal clamp')
  await phone.tap(/SP-2214/)
  await phone.see('5 pcs below minimum')
  await phone.see('Issued')
  await phone.see(/Offline, stale since/)

  await phone.tap('Scan a product')
  await phone.find('heading', 'Steam trap, DN20').waitFor()
})

test('an admin adds a location and a product, adjusts its level, and gives the location up', async (t) => {
  const office = await (await openDemo(t)).office()
  await office.open('Locations')
  await office.click('Add location')
  await office.fill({ Code: 'LAB', Name: 'Test lab' })
  await office.save()

  await office.open('Products')
  await office.click('Add product')
  await office.fill({
    Code: 'CH-9',
    Name: 'Talc',
    Unit: 'kg',
    Minimum: '2,5',
    Barcode: '02001042000018',
  })
  await office.click('Save')
  await office.see('This barcode already belongs to CH-1042')
  await office.fill({ Barcode: '' })
  await office.save()

  await office.fill({ 'Search code, name or barcode': 'talc' })
  await office.click('CH-9')
  assert.equal(await office.input('Minimum').inputValue(), '2.5')
  await office.click('Add to a location')
  await office.select('Location', 'Test lab · LAB')
  await office.fill({ 'Level now': '0', Reason: 'Shelf set aside' })
  await office.click('Set level')
  await office.see(/Ines Duarte · Shelf set aside/)
  await office.click('No longer kept here')
  await office.see('No location keeps this product yet.')
})
