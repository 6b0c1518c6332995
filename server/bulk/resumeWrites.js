import { MINUTE, SECOND } from '#rules/time.js'
import { runRecurring } from '../tasks/recurring.js'
import { runLoneTask } from '../tasks/runTask.js'
import { deleteUnaccepted } from './storedParts.js'

const STALLED_AFTER = 5 * SECOND
const ABANDONED_AFTER = 10 * MINUTE

const savingTask = new URL('./saveStoredParts.js', import.meta.url)

async function dropAbandonedParts(db) {
  const isOld = ['storedAt', '<', Date.now() - ABANDONED_AFTER]
  const old = db
    .selectFrom('bulkParts')
    .select('place')
    .where(...isOld)
  if (await old.limit(1).executeTakeFirst())
    await db.write((trx) =>
      deleteUnaccepted(trx)
        .where(...isOld)
        .execute()
    )
}

// Finishes the bulk writes that a crash or a fault cut short. A server that starts
// does so before it answers anyone.
export async function resumeWrites(app, { db }) {
  let hasStarted = false
  const resume = runRecurring(app, STALLED_AFTER, async () => {
    const writes = await db.selectFrom('acceptedWrites').selectAll().execute()
    for (const { id, advancedAt } of writes) {
      if (hasStarted && advancedAt > Date.now() - STALLED_AFTER) continue
      await runLoneTask(db, savingTask, id).catch((error) =>
        app.log.error(error)
      )
    }
    await dropAbandonedParts(db)
  })
  app.addHook('onReady', async () => {
    await resume()
    hasStarted = true
  })
}
