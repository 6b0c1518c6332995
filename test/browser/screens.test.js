import assert from 'node:assert/strict'
import { test } from 'node:test'
import { devices } from '../screenshots/devices.js'
import { screens } from '../screenshots/screens/index.js'
import { openStudio } from '../screenshots/studio.js'

test('no filled screen has a serious access fault, or writes to the console', async (t) => {
  const show = await openStudio(t)
  const faults = []
  for (const screen of screens.filter(({ states }) =>
    states.includes('filled')
  )) {
    const [size] = devices[screen.device].sizes
    const stage = await show(screen, { state: 'filled', language: 'en', size })
    const found = [...(await stage.accessFaults()), ...stage.takeConsole()]
    faults.push(...found.map((fault) => `${screen.name}: ${fault}`))
  }
  assert.deepEqual(faults, [])
})
