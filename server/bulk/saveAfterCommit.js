import { noop } from 'es-toolkit'
import { newId } from '../db/ids.js'
import { runTask } from '../tasks/runTask.js'
import { acceptParts, storePart } from './storedParts.js'

const savingTask = new URL('./saveStoredParts.js', import.meta.url)

// For a write that finds itself too long. The `parts` commit with it, and are saved
// before it is answered. After a fault they are resumed, and the write still stands.
export async function saveAfterCommit(trx, parts) {
  const id = newId()
  for (const place of parts.keys()) await storePart(trx, id, parts, place)
  await acceptParts(trx, id, parts)
  trx.followWith((db) => runTask(db, savingTask, id).catch(noop))
}
