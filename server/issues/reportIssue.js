import { refusal } from '#rules/errors.js'
import { urgencyOf } from '#rules/issues.js'
import { excerptOf } from '#rules/text.js'
import { cappedAt } from '#rules/time.js'
import { raiseAlert } from '../alerts/raiseAlert.js'
import { bladderIdInPressAt } from '../bladders/stints.js'
import { newId } from '../db/ids.js'
import { prepared, preparedInsert } from '../db/prepared.js'
import { claimPhoto } from '../photos/records.js'
import { addTimelineStep, selectIssues, toIssue } from './records.js'

const earlierReport = prepared((db, slot) =>
  selectIssues(db)
    .where('clientId', '=', slot('clientId'))
    .where('reporterId', '=', slot('reporterId'))
)

const labelsFrom = (table, columns) =>
  prepared((db, slot) =>
    db.selectFrom(table).select(columns).where('id', '=', slot('id'))
  )
const pressLabels = labelsFrom('presses', ['code', 'line'])
const bladderLabels = labelsFrom('bladders', ['code'])

const insertIssue = preparedInsert('issues', [
  'id',
  'clientId',
  'reporterId',
  'category',
  'pressId',
  'bladderId',
  'severity',
  'description',
  'photoUrls',
  'status',
  'urgency',
  'capturedAt',
  'createdAt',
  'updatedAt',
])

// The bladder that the author saw, or else the one that was in the press then.
async function placeOf(trx, input, capturedAt) {
  const pressId = input.pressId ?? null
  const [press] = pressId ? await pressLabels(trx, { id: pressId }) : [null]
  if (pressId && !press) throw refusal('unknown_press', { field: 'pressId' })

  const bladderId =
    input.bladderId ??
    (pressId && (await bladderIdInPressAt(trx, pressId, capturedAt)))
  const [bladder] = bladderId
    ? await bladderLabels(trx, { id: bladderId })
    : [null]
  if (bladderId && !bladder)
    throw refusal('unknown_bladder', { field: 'bladderId' })

  return {
    pressId,
    pressCode: press && press.code,
    line: press && press.line,
    bladderId,
    bladderCode: bladder && bladder.code,
  }
}

const issueAlertParams = (issue) => ({
  category: issue.category,
  severity: issue.severity,
  pressCode: issue.pressCode,
  line: issue.line,
  reporterName: issue.reporterName,
  excerpt: excerptOf(issue.description),
})

export async function reportIssue(trx, user, input, now = Date.now()) {
  const [earlier] = await earlierReport(trx, {
    clientId: input.clientId,
    reporterId: user.id,
  })
  if (earlier) return { record: toIssue(earlier), isRepeat: true }

  const capturedAt = cappedAt(now, input.capturedAt)
  const photoUrls = [...new Set(input.photoUrls)]
  const row = {
    id: newId(),
    ...input,
    ...(await placeOf(trx, input, capturedAt)),
    reporterId: user.id,
    reporterName: user.displayName,
    photoUrls: JSON.stringify(photoUrls),
    status: 'open',
    urgency: urgencyOf({ status: 'open', severity: input.severity }),
    resolutionNote: null,
    capturedAt,
    createdAt: now,
    updatedAt: now,
  }
  await insertIssue(trx, row)
  await addTimelineStep(trx, {
    issueId: row.id,
    status: 'open',
    userId: user.id,
    at: capturedAt,
  })
  for (const url of photoUrls) {
    await claimPhoto(trx, user, { url, issueId: row.id, field: 'photoUrls' })
  }
  await raiseAlert(trx, 'issue_new', {
    refId: row.id,
    actorId: user.id,
    params: issueAlertParams(row),
    at: now,
  })
  trx.signal('issues', [row.id])
  return { record: toIssue(row), isRepeat: false }
}
