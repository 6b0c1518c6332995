import { bladderLifeReport } from '#rules/reports/bladderLife.js'
import { downtimeReport } from '#rules/reports/downtime.js'
import { issueReport } from '#rules/reports/issues.js'
import { periodOf } from '#rules/reports/period.js'
import { isoTime } from '#rules/time.js'
import { readCalendar } from '../plant/plant.js'
import { readOutput } from './readOutput.js'
import { inShiftOf } from './readScope.js'
import { readStatusSpans } from './readStatusSpans.js'
import { readWithin } from './readWithin.js'

// A new spare that is written off had no life to measure.
const wasUsed = ({ eb, or, exists, selectFrom }) =>
  or([
    eb('cureCount', '>', 0),
    exists(
      selectFrom('bladderStints')
        .select('seq')
        .whereRef('bladderId', '=', 'bladders.id')
    ),
  ])

const scrappedBladders = (db) =>
  db
    .selectFrom('bladders')
    .select(['id', 'code', 'size', 'cureCount', 'cureLimit'])
    .select(['scrapReasonCode as reasonCode', 'scrapReason as reason'])
    .where(wasUsed)

const timeOfStep = (status) => (issue) =>
  issue
    .selectFrom('issueTimeline as step')
    .select('at')
    .whereRef('issueId', '=', 'issues.id')
    .where('step.status', '=', status)
    .as(`${status}At`)

const issuesWithSteps = (db) =>
  db
    .selectFrom('issues')
    .leftJoin('presses', 'presses.id', 'pressId')
    .select(['category', 'issues.status', 'issues.createdAt'])
    .select(['pressId', 'code as pressCode'])
    .select([timeOfStep('acknowledged'), timeOfStep('resolved')])

async function readPeriod(db, scope) {
  const shifts = (await readCalendar(db)).shiftsBetween(scope.from, scope.to)
  return periodOf(shifts.filter(inShiftOf(scope)))
}

const reports = {
  output: (db, { scope }) => readOutput(db, scope),
  downtime: async (db, { period, now }) =>
    downtimeReport(await readStatusSpans(db, period, now)),
  'bladder-life': async (db, { period }) =>
    bladderLifeReport(
      await readWithin(period, scrappedBladders(db), 'scrappedAt')
    ),
  issues: async (db, { period }) =>
    issueReport(await readWithin(period, issuesWithSteps(db), 'capturedAt')),
}

export default async function readReport(db, { name, scope, now }) {
  const period = await readPeriod(db, scope)
  const figures = await reports[name](db, { scope, period, now })
  return { takenAt: isoTime(now), scope, ...figures }
}
