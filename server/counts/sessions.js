import { found } from '#rules/errors.js'
import { isoTime } from '#rules/time.js'
import { matching } from '../db/filters.js'
import { readPage } from '../db/paging.js'
import { prepared } from '../db/prepared.js'

const selectSessions = (db) =>
  db
    .selectFrom('countSessions')
    .leftJoin('locations', 'locations.id', 'locationId')
    .leftJoin('users as opener', 'opener.id', 'openedBy')
    .leftJoin('users as submitter', 'submitter.id', 'submittedBy')
    .leftJoin('users as closer', 'closer.id', 'closedBy')
    .selectAll('countSessions')
    .select([
      'locations.code as locationCode',
      'locations.name as locationName',
      'opener.displayName as openedByName',
      'submitter.displayName as submittedByName',
      'closer.displayName as closedByName',
    ])

const toSession = (row) => ({
  ...row,
  openedAt: isoTime(row.openedAt),
  submittedAt: isoTime(row.submittedAt),
  closedAt: isoTime(row.closedAt),
})

const sessionById = prepared((db, slot) =>
  selectSessions(db).where('countSessions.id', '=', slot('id'))
)

export async function readSession(db, id) {
  const [row] = await sessionById(db, { id })
  return toSession(found(row))
}

export const listSessions = (db, { status, locationId, ...page }) =>
  readPage(selectSessions(db).$call(matching({ status, locationId })), {
    ...page,
    by: ['countSessions.seq'],
    order: 'desc',
    toItem: toSession,
  })
