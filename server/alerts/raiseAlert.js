import { memoize } from 'es-toolkit'
import { alertReaders, alertTypes } from '#rules/alerts.js'
import { partsOf } from '../bulk/parts.js'
import { saveAfterCommit } from '../bulk/saveAfterCommit.js'
import { newId } from '../db/ids.js'
import { insertRows } from '../db/insertRows.js'
import { prepared, preparedInsert } from '../db/prepared.js'
import { startTimers } from './startTimers.js'

const ALERTS_PER_WRITE = 500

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

function readerFinder(trx, type) {
  const usersWith = memoize((role) => withRole(trx, { role }))
  return async (event) => {
    const roles = alertTypes[type].roles?.(event.params)
    const staff = roles ? [] : await withId(trx, { id: event.readerId })
    for (const role of new Set(roles && [...roles, 'manager'])) {
      staff.push(...(await usersWith(role)))
    }
    return alertReaders(type, event, staff)
  }
}

// Each event is `{ refId, params, actorId?, readerId?, at? }`. Call it in the
// transaction of the change that it tells of. For one event, it gives the alerts' ids.
export async function raiseAlerts(trx, type, events) {
  if (events.length === 0) return []
  const readersOf = readerFinder(trx, type)
  const atOnce = Math.ceil(
    ALERTS_PER_WRITE / (await readersOf(events[0])).length
  )
  if (events.length > atOnce)
    return saveAfterCommit(trx, partsOf('alerts', events, { type }, atOnce))

  const rows = []
  for (const event of events) {
    const alert = {
      type,
      refId: event.refId,
      params: JSON.stringify(event.params),
      createdAt: event.at ?? Date.now(),
    }
    const own = (await readersOf(event)).map((reader) => ({
      id: newId(),
      userId: reader.id,
      ...alert,
    }))
    rows.push(...own)
    const alertIds = own.map(({ id }) => id)
    await startTimers(trx, { type, alertIds, ...event, at: alert.createdAt })
  }
  await (events.length > 1
    ? insertRows(trx, 'alerts', rows)
    : insertAlerts(trx, ...rows))
  trx.signal('alerts')
  return rows.map(({ id }) => id)
}

export const raiseAlert = (trx, type, event) => raiseAlerts(trx, type, [event])
