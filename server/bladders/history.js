import { issueAsSeenBy } from '#rules/issues.js'
import { isoTime } from '#rules/time.js'
import { readPage } from '../db/paging.js'
import { selectIssues, toIssue } from '../issues/records.js'

// Where a bladder's count came from, newest first. The two lists add up to it.
export async function readBladderHistory(db, id) {
  const stints = await db
    .selectFrom('bladderStints')
    .innerJoin('presses', 'presses.id', 'pressId')
    .select([
      'pressId',
      'code as pressCode',
      'installedAt',
      'removedAt',
      'cures',
    ])
    .where('bladderId', '=', id)
    .orderBy('seq', 'desc')
    .execute()
  const adjustments = await db
    .selectFrom('cureLedger')
    .leftJoin('users', 'users.id', 'userId')
    .select(['kind', 'at', 'count', 'reason', 'displayName as userName'])
    .where('bladderId', '=', id)
    .where('pressId', 'is', null)
    .orderBy('seq', 'desc')
    .execute()
  return {
    stints: stints.map((stint) => ({
      ...stint,
      installedAt: isoTime(stint.installedAt),
      removedAt: isoTime(stint.removedAt),
    })),
    adjustments: adjustments.map((row) => ({ ...row, at: isoTime(row.at) })),
  }
}

export const listBladderIssues = (db, user, id, page) =>
  readPage(selectIssues(db).where('bladderId', '=', id), {
    ...page,
    by: ['issues.seq'],
    order: 'desc',
    toItem: (row) => issueAsSeenBy(user, toIssue(row)),
  })
