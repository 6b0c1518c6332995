import { identityKey } from '#rules/text.js'
import { prepared } from '../db/prepared.js'

// Who dealt with an alert is read from its record's own history, so it is never out of step.

const withActor =
  (table, column = 'userId') =>
  (query) =>
    query
      .innerJoin('users', 'users.id', `${table}.${column}`)
      .select(['users.id as userId', 'displayName as userName'])

async function lastIssueSteps(db, alerts) {
  const steps = await db
    .selectFrom('issueTimeline')
    .$call(withActor('issueTimeline'))
    .select(['issueId', 'status as action'])
    .where(
      'issueId',
      'in',
      alerts.map(({ refId }) => refId)
    )
    .where('status', '!=', 'open')
    .orderBy('seq')
    .execute()
  const byIssue = new Map(steps.map((step) => [step.issueId, step]))
  return alerts.map(({ refId }) => byIssue.get(refId))
}

const endOfStop = prepared((db, slot) =>
  db
    .selectFrom('pressLog')
    .$call(withActor('pressLog'))
    .select('toStatus as action')
    .where('pressId', '=', slot('pressId'))
    // An edit with a swap can be dated back as far as the swap before it.
    .where('at', '>=', (eb) =>
      eb
        .selectFrom('bladderStints')
        .select(eb.fn.coalesce(eb.fn.max('installedAt'), eb.lit(0)).as('at'))
        .where('pressId', '=', slot('pressId'))
        .where('installedAt', '<=', slot('since'))
    )
    .where('statusAt', '>=', slot('since'))
    .where('fromStatus', '=', slot('status'))
    .where('toStatus', '!=', slot('status'))
    .orderBy('at')
    .orderBy('seq')
    .limit(1)
)

const removalOfBladder = prepared((db, slot) =>
  db
    .selectFrom('bladders')
    .innerJoin('bladderStints as stint', 'stint.bladderId', 'bladders.id')
    .innerJoin('pressLog', (join) =>
      join
        .onRef('pressLog.pressId', '=', 'stint.pressId')
        .onRef('pressLog.at', '=', 'stint.removedAt')
        .onRef('bladderOutId', '=', 'bladders.id')
    )
    .$call(withActor('pressLog'))
    .select((eb) => eb.cast(eb.val('removed'), 'text').as('action'))
    .where('codeKey', '=', slot('codeKey'))
    .where('stint.seq', '=', (eb) =>
      eb
        .selectFrom('bladderStints')
        .select(eb.fn.max('seq').as('seq'))
        .whereRef('bladderId', '=', 'bladders.id')
        .where('installedAt', '<=', slot('at'))
    )
    .limit(1)
)

const closeOfCount = prepared((db, slot) =>
  db
    .selectFrom('countSessions')
    .$call(withActor('countSessions', 'closedBy'))
    .select('status as action')
    .where('countSessions.id', '=', slot('id'))
    .where('status', '=', 'closed')
)

const oneByOne = (query, valuesOf) => (db, alerts) =>
  Promise.all(
    alerts.map(async (alert) => (await query(db, valuesOf(alert)))[0])
  )

// Each gives, for a list of alerts, a list of `{ action, userId, userName }` or undefined.
const handlingOfType = {
  issue_new: lastIssueSteps,
  issue_escalated: lastIssueSteps,
  press_down: oneByOne(endOfStop, ({ refId, params }) => ({
    pressId: refId,
    status: params.status,
    since: Date.parse(params.since),
  })),
  bladder_due: oneByOne(removalOfBladder, ({ params, createdAt }) => ({
    codeKey: identityKey(params.bladderCode),
    at: Date.parse(createdAt),
  })),
  count_submitted: oneByOne(closeOfCount, ({ refId }) => ({ id: refId })),
}

// Fills in `handled` on each of the alerts, and gives them back.
export async function withHandling(db, alerts) {
  for (const [type, readHandling] of Object.entries(handlingOfType)) {
    const ofType = alerts.filter((alert) => alert.type === type)
    if (ofType.length === 0) continue
    const handlings = await readHandling(db, ofType)
    ofType.forEach((alert, index) => (alert.handled = handlings[index] ?? null))
  }
  return alerts
}
