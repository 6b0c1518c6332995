import assert from 'node:assert/strict'
import { EventEmitter, once } from 'node:events'
import { it } from 'node:test'
import { engines } from '#test/engines.js'
import { eventually } from '#test/eventually.js'
import { anIssue, openPlant } from '#test/plant.js'
import { raiseAlert } from '../alerts/raiseAlert.js'
import { recordAction } from '../audit/recordChange.js'
import { openCount } from '../counts/openCount.js'
import { openDatabase } from './database.js'

const skip = !engines.includes('postgres') && 'TEST_POSTGRES_URL is not set'

// Runs `work` in a stock write, which stays open while `meanwhile` runs.
async function duringStockWrite(db, work, meanwhile) {
  const cues = new EventEmitter()
  const write = db.writeStock(async (trx) => {
    await work(trx)
    cues.emit('open')
    await once(cues, 'close')
  })
  await once(cues, 'open')
  await meanwhile().finally(() => cues.emit('close'))
  await write
}

const untilOneWaits = (db) =>
  eventually(async () => {
    const waiting = await db
      .selectFrom('pg_stat_activity')
      .select('pid')
      .where('wait_event_type', '=', 'Lock')
      .where('datname', '=', ({ fn }) => fn('current_database'))
      .execute()
    return waiting.length > 0
  })

it(
  'On PostgreSQL, a report does not wait for a stock write',
  { skip },
  async (t) => {
    const { db, addUser } = await openPlant(t, 'postgres')
    const technician = await addUser('technician')
    await duringStockWrite(
      db,
      () => {},
      async () =>
        assert.equal((await technician.post('/issues', anIssue())).status, 201)
    )
  }
)

it(
  'A stock write that has added an alert or audit entry is not overtaken',
  { skip },
  async (t) => {
    const { db, admin } = await openPlant(t, 'postgres')
    const additions = [
      (trx) => raiseAlert(trx, 'low_stock', { refId: admin.id, params: {} }),
      (trx) =>
        recordAction(trx, admin, {
          kind: 'import',
          action: 'imported',
          label: 'A file',
        }),
    ]
    for (const add of additions) {
      let later
      await duringStockWrite(db, add, async () => {
        later = admin.ok.patch('/me', { language: 'es' })
        await untilOneWaits(db)
      })
      await later
    }
  }
)

it(
  'A user can be renumbered while a stock write refers to them',
  { skip },
  async (t) => {
    const { db, admin } = await openPlant(t, 'postgres')
    const location = await admin.ok.post('/locations', {
      code: 'A',
      name: 'Rack',
    })
    let renumbering
    const thread = await openDatabase(db.location)
    await thread
      .writeStock(async (trx) => {
        await openCount(trx, admin, { locationId: location.id })
        renumbering = admin.patch(`/users/${admin.id}`, { employeeNo: 'NEW-1' })
        await untilOneWaits(db)
        await trx.takeCommonTurn()
      })
      .finally(() => thread.close())
    assert.equal((await renumbering).body.employeeNo, 'NEW-1')
  }
)
