import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '#rules/time.js'
import { findPress } from '#server/presses/records.js'
import { startCureFeeder } from './cureFeeder.js'
import { buildStandIn } from './standIn.js'

test("the demo's feeder keeps running presses curing, and no others", async (t) => {
  const { app, db, presses } = await buildStandIn({ days: 1 })
  t.after(() => app.close())
  t.mock.timers.enable({ apis: ['Date', 'setInterval'], now: Date.now() })
  const stop = startCureFeeder({ db })
  t.mock.timers.tick(13 * MINUTE)
  stop()

  async function gainOf(code) {
    const { id, bladder } = presses[code]
    // Writes take turns, so this one follows the feeder's.
    const press = await db.write((trx) => findPress(trx, id))
    return press.bladder.cureCount - bladder.cureCount
  }
  assert.ok([1, 2].includes(await gainOf('P-12')))
  assert.equal(await gainOf('P-10'), 0)
})
