import { Semaphore } from 'es-toolkit'
import { runTask } from '../tasks/runTask.js'

// Fewer than there are threads, so that files never hold up a report.
const turns = new Semaphore(2)

export async function runFileTask(db, url, input) {
  await turns.acquire()
  return runTask(db, url, input).finally(() => turns.release())
}
