import { orderBy } from 'es-toolkit'
import { issueAsSeenBy } from '#rules/issues.js'
import { encodeCursor, readPage } from '../db/paging.js'
import { selectIssues, toIssue } from '../issues/records.js'
import { selectPressLog, toLogEntry } from './pressLog.js'

// A press's edits and issues as one list, newest first.
export async function listPressTimeline(db, user, pressId, page) {
  const newest = { ...page, order: 'desc' }
  const pages = await Promise.all([
    readPage(selectPressLog(db).where('pressId', '=', pressId), {
      ...newest,
      by: ['at', 'pressLog.id'],
      toItem: (row) => ({ at: row.at, id: row.id, edit: toLogEntry(row) }),
    }),
    readPage(selectIssues(db).where('pressId', '=', pressId), {
      ...newest,
      by: ['capturedAt', 'issues.id'],
      toItem: (row) => ({
        at: row.capturedAt,
        id: row.id,
        issue: issueAsSeenBy(user, toIssue(row)),
      }),
    }),
  ])
  const merged = pages.flatMap(({ items }) => items)
  const items = orderBy(merged, ['at', 'id'], ['desc', 'desc']).slice(
    0,
    page.limit
  )
  const hasMore = merged.length > page.limit || pages.some(({ next }) => next)
  const last = items.at(-1)
  return { items, next: hasMore ? encodeCursor([last.at, last.id]) : null }
}
