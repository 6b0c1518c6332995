import { stepAnswerSchema } from '#rules/schemas/counts.js'
import { untilSaved } from '../bulk/subjects.js'
import { serializerFor } from '../http/schemas.js'
import { keepsMoreThan } from '../stock/locations.js'
import { FEW_ROWS, FEW_ROWS_TO_READ, runTask } from '../tasks/runTask.js'
import { advanceCount } from './advanceCount.js'
import { readChanges, readCount } from './readCount.js'
import { readSession } from './sessions.js'

const toJson = serializerFor(stepAnswerSchema)

async function isLarge(db, { id, since, step }) {
  const { revision, lineCount, locationId, closedAt } = await readSession(
    db,
    id
  )
  if (since !== undefined) return revision - since > FEW_ROWS_TO_READ
  // What a closed count left uncounted is read from the ledger.
  const few = closedAt ? FEW_ROWS : FEW_ROWS_TO_READ
  if (lineCount > (step ? FEW_ROWS : few)) return true
  return keepsMoreThan(db, locationId, few)
}

export default async function answer(db, { id, since, user, step }) {
  if (since !== undefined) return toJson(await readChanges(db, id, since))
  if (step) await advanceCount(db, user, { id, ...step })
  const read = step && !step.withLines ? readSession : readCount
  return toJson(await read(db, id))
}

// For the requests whose work grows with the count: reading it, reading what
// changed `since` a revision, or a `step` by `user`. Gives the answer as JSON.
export async function answerWholeCount(db, request) {
  await untilSaved(db, request.id)
  return (await isLarge(db, request))
    ? runTask(db, import.meta.url, request)
    : answer(db, request)
}
