import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isEqual, range } from 'es-toolkit'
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

  await phone.choose('All')
  await page.mouse.wheel(0, 3000)
  await eventually(() => readsInOrder('P-50'))

  await page.mouse.wheel(0, -3000)
  await phone.type('Press or bladder', 'P-7')
  await eventually(() => readsInOrder('P-70'))
})
