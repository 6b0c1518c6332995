import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openClockedPlant, tableOf } from '#test/clockedPlant.js'
import { onEachEngine } from '#test/engines.js'

onEachEngine("a plant's first shift", (engine) => {
  test('hands over as idle a press that was registered and never started', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-03-10T15:00+01:00')
    const { code } = await plant.addPress()
    plant.at('2026-03-10T16:00+01:00')
    const stopsOf = async (shift) =>
      tableOf((await plant.manager.ok.get(`/handover?shift=${shift}`)).stops, [
        'pressCode',
        'status',
        'stoppedSeconds',
      ])
    assert.deepEqual(await stopsOf(2), [[code, 'idle', 3600]])
    assert.deepEqual(await stopsOf(1), [])
  })
})
