import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { devices } from '../screenshots/devices.js'
import { screens } from '../screenshots/screens/index.js'
import { openStudio } from '../screenshots/studio.js'

test('no filled screen has a serious access fault or a missing word, or writes to the console', async (t) => {
  const show = await openStudio(t)
  const faults = []
  for (const screen of screens.filter(({ states }) =>
    states.includes('filled')
  )) {
    const [size] = devices[screen.device].sizes
    const stage = await show(screen, { state: 'filled', language: 'en', size })
    const found = [
      ...(await stage.accessFaults()),
      ...(await stage.page.getByText('[missing ').allTextContents()),
      ...stage.takeConsole(),
    ]
    faults.push(...found.map((fault) => `${screen.name}: ${fault}`))
  }
  assert.deepEqual(faults, [])
})

test('no report goes on loading once the server has failed', async (t) => {
  const show = await openStudio(t)
  for (const screen of screens) {
    if (
      !screen.name.startsWith('dashboard/') ||
      !screen.states.includes('failing')
    )
      continue
    const [size] = devices.phone.sizes
    const { page } = await show(screen, {
      state: 'failing',
      language: 'en',
      size,
    })
    await assert.doesNotReject(
      page
        .getByRole('progressbar', { name: 'Loading' })
        .first()
        .waitFor({ state: 'hidden' }),
      screen.name
    )
  }
})

test('a tablet sets cards side by side in their order, and each opens its own record', async (t) => {
  const demo = await openDemo(t)
  const tablet = await demo.phoneOf('supervisor', {
    viewport: devices.phone.sizes.at(-1),
  })
  await tablet.openTab('Work')
  await tablet.openTab('Issues')
  const cards = [/Steam leak at/, /surface is cracking/, /Loader jammed/].map(
    (words) => tablet.find('button', words)
  )
  await eventually(async () => {
    const [first, second, third] = await Promise.all(
      cards.map((card) => card.boundingBox())
    )
    return (
      first.y === second.y &&
      first.x < second.x &&
      third.x === first.x &&
      third.y > first.y
    )
  })
  await cards[1].click()
  await tablet.find('button', 'Press P-14').waitFor()
})
