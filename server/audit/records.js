import { isoTime } from '#rules/time.js'
import { matching } from '../db/filters.js'
import { readPage } from '../db/paging.js'
import { rowsHolding } from '../search/rowsHolding.js'

const toEntry = (row) => ({
  ...row,
  changes: JSON.parse(row.changes),
  at: isoTime(row.at),
})

export async function listAuditLog(db, { q, kind, ...page }) {
  const query = db
    .selectFrom(await rowsHolding(db, 'auditLog', q))
    .leftJoin('users', 'users.id', 'auditLog.userId')
    .selectAll('auditLog')
    .select('displayName as userName')
    .$call(matching({ kind }))
  return readPage(query, { ...page, by: ['seq'], toItem: toEntry })
}
