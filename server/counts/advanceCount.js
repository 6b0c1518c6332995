import { pick, sortBy } from 'es-toolkit'
import { countSteps, differs } from '#rules/counts.js'
import { refusal } from '#rules/errors.js'
import { raiseAlert } from '../alerts/raiseAlert.js'
import { partsOf } from '../bulk/parts.js'
import { writeAsPlanned } from '../bulk/writeAsPlanned.js'
import { refuseOverflow } from '../stock/overflow.js'
import { againstBooks, countedLines } from './lines.js'
import { locationInUse } from './openCount.js'
import { readSession } from './sessions.js'
import { unsettled } from './settleLines.js'

const lineParts = (session, rows, closed) =>
  partsOf(
    'countLines',
    sortBy(rows, ['productId']).map(({ seq }) => seq),
    { session: pick(session, ['id', 'locationId']), closed }
  )

// Each gives the session's `changes`, if it has any, with the step's `parts` and
// what `goesWith(trx)` those changes.
const steps = {
  async submit(db, session, { user, input, at }) {
    // A submit that waited in an outbox does not undo a recount asked for since.
    if ((input.recounts ?? session.recounts) !== session.recounts) return {}
    const stored = await countedLines(db, { sessionId: session.id })
    const rows = await againstBooks(db, session, stored)
    const event = {
      refId: session.id,
      actorId: user.id,
      params: {
        locationName: session.locationName,
        lines: rows.length,
        differing: rows.filter(differs).length,
      },
      at,
    }
    return {
      changes: { status: 'submitted', submittedBy: user.id, submittedAt: at },
      parts: lineParts(session, unsettled(stored, rows)),
      goesWith: (trx) => raiseAlert(trx, 'count_submitted', event),
    }
  },

  recount: (_db, session) => ({
    changes: {
      status: 'open',
      recounts: session.recounts + 1,
      submittedBy: null,
      submittedAt: null,
    },
  }),

  async close(db, session, { user, input, at }) {
    if ((input.revision ?? session.revision) !== session.revision)
      throw refusal('count_changed', { field: 'revision' })
    const stored = await countedLines(db, { sessionId: session.id })
    for (const row of await againstBooks(db, session, stored))
      refuseOverflow(row.levelAfter, row.productCode, session.locationCode)
    return {
      changes: { status: 'closed', closedBy: user.id, closedAt: at },
      parts: lineParts(session, stored, { userId: user.id, at }),
      goesWith: (trx) => locationInUse(trx, session.locationId),
    }
  },

  discard: (_db, _session, { user, at }) => ({
    changes: { status: 'discarded', closedBy: user.id, closedAt: at },
  }),
}

// The bulk write that takes a count one step on.
export async function planStep(
  db,
  user,
  { id, action, ...input },
  at = Date.now()
) {
  const session = await readSession(db, id)
  const { from, done } = countSteps[action]
  if (done.includes(session.status)) return { parts: [] }
  if (!from.includes(session.status))
    throw refusal(`count_is_${session.status}`)

  const step = await steps[action](db, session, { user, input, at })
  async function accept(trx) {
    await step.goesWith?.(trx)
    await trx
      .updateTable('countSessions')
      .set(step.changes)
      .where('id', '=', id)
      .execute()
    trx.signal('counts', [id])
  }
  return { parts: step.parts ?? [], accept: step.changes && accept }
}

export const advanceCount = (db, user, step) =>
  writeAsPlanned(db, {
    subject: step.id,
    async markOf(db) {
      const { status, revision, recounts } = await readSession(db, step.id)
      return [status, revision, recounts].join()
    },
    plan: (db) => planStep(db, user, step),
  })
