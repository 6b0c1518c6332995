import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '#rules/time.js'
import { hasUnindexed } from '../stock/indexProducts.js'
import { runRecurring } from '../tasks/recurring.js'
import { FEW_ROWS, runTask } from '../tasks/runTask.js'
import { PAUSE_FOR_OTHERS_MS, takeStep } from './backlogs.js'

// Enough for what one save leaves, which is not worth a thread.
const STEPS_WITHOUT_THREAD = 5
// A server that is stopping waits for these.
const STEPS_PER_TASK = 20

export default async function takeSteps(db) {
  for (let step = 0; step < STEPS_PER_TASK; step++) {
    if (!(await takeStep(db))) return false
    await sleep(PAUSE_FOR_OTHERS_MS)
  }
  return true
}

export async function keepIndexing(app, { db }) {
  let steps = 0
  const wake = runRecurring(app, MINUTE, async () => {
    const isLong =
      steps >= STEPS_WITHOUT_THREAD || (await hasUnindexed(db, FEW_ROWS))
    const mayHaveMore = await (isLong
      ? runTask(db, import.meta.url)
      : takeStep(db))
    steps = mayHaveMore ? steps + 1 : 0
    if (mayHaveMore) setTimeout(wake, PAUSE_FOR_OTHERS_MS).unref()
  })
  db.signals.on('backlog', wake)
}
