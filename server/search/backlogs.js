// A write only notes what is to be indexed, so that it stays short. That backlog
// is worked off in small writes, and searches read through it meanwhile.
import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '#rules/time.js'
import { unindexedProducts } from '../stock/indexProducts.js'
import { runRecurring } from '../tasks/recurring.js'
import { staleSections } from './refreshSections.js'
import { settleIndex } from './settleIndex.js'

const PAUSE_FOR_OTHERS_MS = 10

const backlogs = [unindexedProducts, staleSections]

// They follow from the other tables, so a backup leaves them out.
export const searchTables = [
  'productSearch',
  'unindexedProducts',
  'sections',
  'sectionDigests',
  'sectionSearch',
]

// Gives whether there was anything to do.
async function takeStep(db, among) {
  for (const { hasWork, step, postgresIndex } of among) {
    if (!(await hasWork(db))) continue
    await db.write(step)
    if (!(await hasWork(db))) await settleIndex(db, postgresIndex)
    return true
  }
  return false
}

export async function workOff(db, among = backlogs) {
  while (await takeStep(db, among)) await sleep(PAUSE_FOR_OTHERS_MS)
}

export async function keepIndexing(app, { db }) {
  const wake = runRecurring(app, MINUTE, async () => {
    if (await takeStep(db, backlogs))
      setTimeout(wake, PAUSE_FOR_OTHERS_MS).unref()
  })
  db.signals.on('backlog', wake)
}
