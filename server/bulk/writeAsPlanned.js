import { untilSaved, writeTo } from './subjects.js'
import { saveAtOnce, writeBulk } from './writeBulk.js'

const TRIES = 3
const outdated = new Error('The plan is out of date.')

// Writes the bulk that `plan(db)` gives, and gives it back. It plans before the write,
// and again if `markOf(db)` shows that what it relied on has changed meanwhile.
export async function writeAsPlanned(db, { subject, markOf, plan }) {
  for (let tried = 0; tried < TRIES; tried++) {
    const mark = await markOf(db)
    await untilSaved(db, subject)
    const bulk = await plan(db)
    async function accept(trx) {
      if ((await markOf(trx)) !== mark) throw outdated
      await bulk.accept?.(trx)
    }
    try {
      await writeBulk(db, { ...bulk, subject, accept })
      return bulk
    } catch (error) {
      if (error !== outdated) throw error
    }
  }
  // The changes do not let up, so this once they must wait.
  return writeTo(db, subject, async (trx) => {
    const bulk = await plan(trx)
    await saveAtOnce(trx, bulk)
    return bulk
  })
}
