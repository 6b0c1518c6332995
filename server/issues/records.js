import { range } from 'es-toolkit'
import { sql } from 'kysely'
import { found } from '#rules/errors.js'
import {
  issueAsSeenBy,
  issueCategories,
  issueStatuses,
  mayReadIssue,
  severities,
  unresolvedStatuses,
  urgencyOf,
} from '#rules/issues.js'
import { may } from '#rules/permissions.js'
import { isoTime } from '#rules/time.js'
import { matching } from '../db/filters.js'
import { readPage } from '../db/paging.js'
import { prepared, preparedInsert } from '../db/prepared.js'

export const issueSorts = {
  newest: ['issues.seq'],
  urgent: ['urgency', 'issues.seq'],
}

export const selectIssues = (db) =>
  db
    .selectFrom('issues')
    .leftJoin('users', 'users.id', 'issues.reporterId')
    .leftJoin('presses', 'presses.id', 'issues.pressId')
    .leftJoin('bladders', 'bladders.id', 'issues.bladderId')
    .selectAll('issues')
    .select([
      'displayName as reporterName',
      'presses.code as pressCode',
      'presses.line',
      'bladders.code as bladderCode',
    ])

export const toIssue = (row) => ({
  ...row,
  photoUrls: JSON.parse(row.photoUrls),
  capturedAt: isoTime(row.capturedAt),
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
})

const issueById = prepared((db, slot) =>
  selectIssues(db).where('issues.id', '=', slot('id'))
)

export const addTimelineStep = preparedInsert('issueTimeline', [
  'issueId',
  'status',
  'note',
  'userId',
  'at',
])

// The issue with its timeline. One that this user may not see does not exist.
export async function readIssue(db, user, id) {
  const [row] = await issueById(db, { id })
  found(row && mayReadIssue(user, row))
  const steps = await db
    .selectFrom('issueTimeline')
    .innerJoin('users', 'users.id', 'issueTimeline.userId')
    .select(['status', 'note', 'userId', 'displayName as userName', 'at'])
    .where('issueId', '=', id)
    .orderBy('seq')
    .execute()
  const timeline = steps.map((step) => ({ ...step, at: isoTime(step.at) }))
  return { ...toIssue(row), timeline }
}

// As a subquery, so that SQLite skips the years of closed issues in any order and under any filter.
const amongUnresolved = (db) => (query) =>
  query.where(
    'issues.seq',
    'in',
    db.selectFrom('issues').select('seq').where('urgency', '>', 0)
  )

const anyKind = {
  severity: severities,
  status: issueStatuses,
  category: issueCategories,
  urgency: range(urgencyOf({ status: 'open', severity: 'critical' }) + 1),
}

const byKind = {
  sqlite: sql`(select * from issues indexed by issues_by_kind)`.as('issues'),
  postgres: 'issues',
}

// Given every value of each column, SQLite takes the first few of each mix from the index.
const selectKind = (db, kind) =>
  db.selectFrom(byKind[db.engine]).$call(matching({ ...anyKind, ...kind }))

function selectFiltered(db, { pressId, reporterId, ...kind }) {
  const onlyUnresolved = kind.status?.every((status) =>
    unresolvedStatuses.includes(status)
  )
  const isNarrow = pressId || reporterId || onlyUnresolved
  if (!isNarrow && Object.keys(kind).length > 0) return selectKind(db, kind)
  return db
    .selectFrom('issues')
    .$call(matching({ pressId, reporterId, ...kind }))
    .$if(Boolean(onlyUnresolved), amongUnresolved(db))
}

export async function listIssues(db, user, { limit, after, sort, ...filters }) {
  const reporterId = may(user, 'issues.readAll') ? undefined : user.id
  const query = selectFiltered(db, { reporterId, ...filters }).select('seq')
  // The page is chosen first, so that a sort over years of issues joins nothing.
  const { items: seqs, next } = await readPage(query, {
    limit,
    after,
    by: issueSorts[sort],
    order: 'desc',
    toItem: ({ seq }) => seq,
  })
  if (seqs.length === 0) return { items: [], next }
  const rows = await selectIssues(db).where('issues.seq', 'in', seqs).execute()
  const bySeq = new Map(rows.map((row) => [row.seq, row]))
  return { items: seqs.map((seq) => toIssue(bySeq.get(seq))), next }
}

export const listOpenIssuesOnPress = (db, user, pressId, page) =>
  readPage(
    selectIssues(db).where('pressId', '=', pressId).$call(amongUnresolved(db)),
    {
      ...page,
      by: issueSorts.urgent,
      order: 'desc',
      toItem: (row) => issueAsSeenBy(user, toIssue(row)),
    }
  )
