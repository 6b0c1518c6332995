import { countSteps, differs } from '#rules/counts.js'
import { refusal } from '#rules/errors.js'
import { raiseAlert } from '../alerts/raiseAlert.js'
import { insertRows } from '../db/insertRows.js'
import { postEntries } from '../stock/postEntries.js'
import {
  againstBooks,
  checkpointOf,
  countedLines,
  lineKey,
  lineColumns,
} from './lines.js'
import { locationInUse } from './openCount.js'
import { readSession } from './sessions.js'

// Brings the lines' stored figures up to date with the books, and gives the lines.
async function settleFigures(trx, session) {
  const stored = await countedLines(trx, { sessionId: session.id })
  const rows = await againstBooks(trx, session, stored)
  const changed = rows.filter(
    (row, index) =>
      row.expectedQty !== stored[index].expectedQty ||
      row.levelAfter !== stored[index].levelAfter
  )
  await insertRows(trx, 'countLines', changed, {
    columns: lineColumns,
    unique: lineKey,
  })
  return rows
}

// Each does a step's work, and gives the session's changes, if it has any.
const steps = {
  async submit(trx, session, { user, input, at }) {
    // A submit that waited in an outbox does not undo a recount asked for since.
    if ((input.recounts ?? session.recounts) !== session.recounts) return null
    const rows = await settleFigures(trx, session)
    await raiseAlert(trx, 'count_submitted', {
      refId: session.id,
      actorId: user.id,
      params: {
        locationName: session.locationName,
        lines: rows.length,
        differing: rows.filter(differs).length,
      },
      at,
    })
    return { status: 'submitted', submittedBy: user.id, submittedAt: at }
  },

  recount: (_trx, session) => ({
    status: 'open',
    recounts: session.recounts + 1,
    submittedBy: null,
    submittedAt: null,
  }),

  async close(trx, session, { user, input, at }) {
    if ((input.revision ?? session.revision) !== session.revision)
      throw refusal('count_changed', { field: 'revision' })
    await locationInUse(trx, session.locationId)
    const checkpoints = (await settleFigures(trx, session)).map((row) => ({
      ...checkpointOf(session, row),
      userId: user.id,
    }))
    await postEntries(trx, checkpoints, at)
    return { status: 'closed', closedBy: user.id, closedAt: at }
  },

  discard: (_trx, _session, { user, at }) => ({
    status: 'discarded',
    closedBy: user.id,
    closedAt: at,
  }),
}

export async function advanceCount(
  trx,
  user,
  { id, action, ...input },
  at = Date.now()
) {
  const session = await readSession(trx, id)
  const { from, done } = countSteps[action]
  if (done.includes(session.status)) return
  if (!from.includes(session.status))
    throw refusal(`count_is_${session.status}`)

  const changes = await steps[action](trx, session, { user, input, at })
  if (!changes) return
  await trx
    .updateTable('countSessions')
    .set(changes)
    .where('id', '=', id)
    .execute()
  trx.signal('counts', [id])
}
