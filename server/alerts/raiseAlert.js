import { chunk, memoize, range } from 'es-toolkit'
import { alertReaders, alertTypes } from '#rules/alerts.js'
import { newId } from '../db/ids.js'
import { prepared } from '../db/prepared.js'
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

const READERS_PER_INSERT = 50

// One statement for so many readers, as each is a round trip to PostgreSQL.
const insertFor = memoize((count) =>
  prepared((db, slot) =>
    db.insertInto('alerts').values(
      range(count).map((index) => ({
        id: slot(`id${index}`),
        userId: slot(`userId${index}`),
        type: slot('type'),
        refId: slot('refId'),
        params: slot('params'),
        createdAt: slot('createdAt'),
      }))
    )
  )
)

async function insertAlerts(trx, alert, readers) {
  const ids = []
  for (const part of chunk(readers, READERS_PER_INSERT)) {
    const values = { ...alert }
    for (const [index, reader] of part.entries()) {
      ids.push(newId())
      values[`id${index}`] = ids.at(-1)
      values[`userId${index}`] = reader.id
    }
    await insertFor(part.length)(trx, values)
  }
  return ids
}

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
  const ids = await insertAlerts(trx, alert, readers)
  await startTimers(trx, { ...event, type, at: alert.createdAt, alertIds: ids })
  trx.signal('alerts')
  return ids
}
