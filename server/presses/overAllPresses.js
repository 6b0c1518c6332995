import { prepared } from '../db/prepared.js'
import { runHere, runTask } from '../tasks/runTask.js'

const MANY_PRESSES = 400

const pressPastMany = prepared((db) =>
  db.selectFrom('presses').select('id').limit(1).offset(MANY_PRESSES)
)

// Runs a task that works through every press: on a thread, if they are many.
export async function overAllPresses(db, url, input) {
  const [isLarge] = await pressPastMany(db)
  return (isLarge ? runTask : runHere)(db, url, input)
}
