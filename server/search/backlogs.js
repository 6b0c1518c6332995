// A write only notes what is to be indexed, so that it stays short. That backlog
// is worked off in small writes, and searches read through it meanwhile.
import { noop } from 'es-toolkit'
import { letOthersWrite } from '../db/shortWrites.js'
import { unindexedProducts } from '../stock/indexProducts.js'
import { staleSections } from './refreshSections.js'
import { settleIndex } from './settleIndex.js'

export const backlogs = [unindexedProducts, staleSections]

// They follow from the other tables, so a backup leaves them out.
export const searchTables = [
  'productSearch',
  'unindexedProducts',
  'sections',
  'sectionDigests',
  'sectionSearch',
]

// Gives whether there was anything to do.
export async function takeStep(db, among = backlogs) {
  for (const { hasWork, step, postgresIndex } of among) {
    if (!(await hasWork(db))) continue
    await step(db)
    if (!(await hasWork(db))) await settleIndex(db, postgresIndex)
    return true
  }
  return false
}

export async function workOff(db, among, onStep = noop) {
  for (let steps = 1; await takeStep(db, among); steps++) {
    onStep(steps)
    await letOthersWrite()
  }
}
