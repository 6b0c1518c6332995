import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isEqual, range } from 'es-toolkit'
import { moveTo } from '#test/browser.js'
import seedrandom from 'seedrandom'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'

const codeIn = (text) => text.slice(0, 'P-01'.length)

test('a keyboard and a screen reader meet the rows of a long list in their order on screen', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  const { page } = phone
  const tiles = phone.find('button', /^P-\d/)

  async function readsInOrder(code) {
    const codes = (await tiles.allTextContents()).map(codeIn)
    return codes.includes(code) && isEqual(codes, codes.toSorted())
  }

  async function focusAfter(key) {
    await page.keyboard.press(key)
    return page.evaluate(async () => {
      await new Promise(requestAnimationFrame)
      await new Promise(requestIdleCallback)
      return document.activeElement.textContent
    })
  }

  const codes = range(1, 41).map((at) => `P-${String(at).padStart(2, '0')}`)
  await phone.see('P-08')
  await phone.find('button', /^P-01/).focus()
  for (const code of codes.slice(1))
    assert.equal(codeIn(await focusAfter('Tab')), code)
  for (const code of codes.toReversed().slice(1))
    assert.equal(codeIn(await focusAfter('Shift+Tab')), code)

  await phone.choose('All lines')
  await page.mouse.wheel(0, 3000)
  await eventually(() => readsInOrder('P-50'))

  await page.mouse.wheel(0, -3000)
  await phone.type('Press or bladder', 'P-7')
  await eventually(() => readsInOrder('P-70'))
})

test('a list or a record whose refresh meets a server error says so once, until it is read again', async (t) => {
  const demo = await openDemo(t)
  const { ok } = await demo.clientOf('supervisor')
  const idAt = async (path) => (await ok.get(path)).items[0].id
  const phone = await demo.phoneOf('supervisor')
  const { page } = phone
  const notice = /^Not refreshed, stale since/
  const fault = { status: 500, json: { error: { code: 'server_error' } } }

  async function noticesOnReturn() {
    await phone.setHidden(true)
    await phone.setHidden(false)
    return phone.text(notice).count()
  }

  for (const [path, content, failing] of [
    ['/?pane=dashboard', 'Cures per shift', /dashboard/],
    ['/?pane=issues', 'Steam leak at', /issues/],
    ['/?pane=search', /\d+ on this phone/, /products/],
    [`/products/${await idAt('/products')}`, 'By location', /products/],
    [`/issues/${await idAt('/issues')}`, 'Timeline', /issues/],
    [`/presses/${demo.presses['P-12'].id}`, 'Press P-12', /presses/],
    [
      `/bladders/${await idAt('/bladders?q=B-204')}`,
      'Bladder B-204',
      /bladders\/[^/]+$/,
    ],
    [
      `/counts/${await idAt('/count-sessions?status=submitted')}`,
      'Close count',
      /count-sessions/,
    ],
  ]) {
    await moveTo(page, path)
    await phone.see(content)
    await page.route(failing, (route) => route.fulfill(fault))
    await eventually(noticesOnReturn)
    await phone.see(content)
    assert.equal(await phone.text(notice).count(), 1, path)
    await page.unrouteAll({ behavior: 'wait' })
    await eventually(async () => (await noticesOnReturn()) === 0)
  }
})

// In the page. Each tap is a share of the controls in view, and a pause in milliseconds.
async function tapAround(taps) {
  for (const [share, pause] of taps) {
    const controls = [
      ...document.querySelectorAll('[role=tab], [role=radio], [role=checkbox]'),
    ].filter((control) => control.checkVisibility())
    controls[Math.floor(share * controls.length)]?.click()
    await new Promise((resolve) => setTimeout(resolve, pause))
  }
}

test('tabs and filters that are tapped faster than the lists can follow break nothing', async (t) => {
  const phone = await (await openDemo(t)).phoneOf('technician')
  await phone.see('P-08')
  const random = seedrandom('taps')
  const taps = range(200).map(() => [random(), random() ** 2 * 60])
  await phone.page.evaluate(tapAround, taps)
  assert.equal(await phone.text('This screen stopped working').count(), 0)
})
