import { MINUTE, SECOND } from '#rules/time.js'
import { letOthersWrite } from '../db/shortWrites.js'
import { runRecurring } from '../tasks/recurring.js'
import { runTask } from '../tasks/runTask.js'
import { backlogs, takeStep } from './backlogs.js'

// A server that is stopping waits for these.
const STEPS_PER_TASK = 50

async function isAnyDue(db) {
  for (const { isDue } of backlogs) if (await isDue(db)) return true
  return false
}

export default async function takeSteps(db) {
  for (let step = 0; step < STEPS_PER_TASK; step++) {
    if (!(await takeStep(db))) return false
    await letOthersWrite()
  }
  return true
}

// Always on a thread, as any step may have to merge a large part of an index.
export async function keepIndexing(app, { db }) {
  let hasMore = false
  const wake = runRecurring(app, MINUTE, async () => {
    hasMore =
      (hasMore || (await isAnyDue(db))) && (await runTask(db, import.meta.url))
    if (hasMore) wake()
  })
  let timer
  db.signals.on('backlog', () => {
    clearTimeout(timer)
    timer = setTimeout(wake, SECOND).unref()
  })
}
