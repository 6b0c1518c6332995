import { stepAnswerSchema } from '#rules/schemas/counts.js'
import { prepared } from '../db/prepared.js'
import { serializerFor } from '../http/schemas.js'
import { FEW_ROWS, runTask } from '../tasks/runTask.js'
import { advanceCount } from './advanceCount.js'
import { readChanges, readCount } from './readCount.js'
import { readSession } from './sessions.js'

const toJson = serializerFor(stepAnswerSchema)

const levelPastFew = prepared((db, slot) =>
  db
    .selectFrom('stockLevels')
    .select('productId')
    .where('locationId', '=', slot('locationId'))
    .limit(1)
    .offset(FEW_ROWS)
)

async function isLarge(db, { id, since }) {
  const session = await readSession(db, id)
  if (since !== undefined) return session.revision - since > FEW_ROWS
  if (session.lineCount > FEW_ROWS) return true
  return (await levelPastFew(db, session)).length > 0
}

export default async function answer(db, { id, since, user, step }) {
  if (since !== undefined) return toJson(await readChanges(db, id, since))
  if (step) await db.write((trx) => advanceCount(trx, user, { id, ...step }))
  const read = step && !step.withLines ? readSession : readCount
  return toJson(await read(db, id))
}

// For the requests whose work grows with the count: reading it, reading what
// changed `since` a revision, or a `step` by `user`. Gives the answer as JSON.
export const answerWholeCount = async (db, request) =>
  (await isLarge(db, request))
    ? runTask(db, import.meta.url, request)
    : answer(db, request)
