import { prepared } from '../db/prepared.js'
import { runHere, runTask } from '../tasks/runTask.js'

const MANY_PRESSES = 400
// A month of 200 presses takes less time than a thread takes to start.
const MANY_PRESS_DAYS = 200 * 31

const pressPast = prepared((db, slot) =>
  db.selectFrom('presses').select('id').limit(1).offset(slot('many'))
)

// Runs a task that works through so many `days` of every press: on a thread, if that is much.
export async function overAllPresses(db, url, input, days = 1) {
  const many = Math.min(MANY_PRESSES, Math.floor(MANY_PRESS_DAYS / days))
  const [isLarge] = await pressPast(db, { many })
  return (isLarge ? runTask : runHere)(db, url, input)
}
