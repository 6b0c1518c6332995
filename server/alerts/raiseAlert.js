import { alertReaders, alertTypes } from '#rules/alerts.js'
import { newId } from '../db/ids.js'
import { prepared, preparedInsert } from '../db/prepared.js'
import { startTimers } from './startTimers.js'

const activeUsersBy = (column) =>
  prepared((db, slot) =>
    db
      .selectFrom('users')
      .select(['id', 'role'])
      .where(column, '=', slot(column))
      .where('active', '=', 1)
  )
const withRole = activeUsersBy('role')
const withId = activeUsersBy('id')

const insertAlerts = preparedInsert('alerts', [
  'id',
  'userId',
  'type',
  'refId',
  'params',
  'createdAt',
])

async function possibleReaders(trx, type, { params, readerId }) {
  const roles = alertTypes[type].roles?.(params)
  if (!roles) return withId(trx, { id: readerId })
  const staff = []
  for (const role of new Set([...roles, 'manager'])) {
    staff.push(...(await withRole(trx, { role })))
  }
  return staff
}

// `event` is `{ refId, params, actorId?, readerId?, at? }`. Call it in the
// transaction of the change that it tells of. Gives the new alerts' ids.
export async function raiseAlert(trx, type, event) {
  await trx.takeCommonTurn()
  const readers = alertReaders(
    type,
    event,
    await possibleReaders(trx, type, event)
  )
  const alert = {
    type,
    refId: event.refId,
    params: JSON.stringify(event.params),
    createdAt: event.at ?? Date.now(),
  }
  const rows = readers.map((reader) => ({
    id: newId(),
    userId: reader.id,
    ...alert,
  }))
  await insertAlerts(trx, ...rows)
  const ids = rows.map(({ id }) => id)
  await startTimers(trx, { type, alertIds: ids, ...event, at: alert.createdAt })
  trx.signal('alerts')
  return ids
}
