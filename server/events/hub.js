import { setImmediate as nextTurn } from 'node:timers/promises'
import { chunk } from 'es-toolkit'
import { may } from '#rules/permissions.js'
import { selectAlerts } from '../alerts/records.js'
import { prepared } from '../db/prepared.js'
import { selectPresses, toPress } from '../presses/records.js'
import { Listener } from './Listener.js'
import { HEARTBEAT, frame, pressFrame } from './frames.js'

const BATCH = 500

const newestAlert = prepared((db) =>
  db.selectFrom('alerts').select(db.fn.max('seq').as('seq'))
)

const alertsAfter = prepared((db, slot) =>
  selectAlerts(db).where('seq', '>', slot('seq')).orderBy('seq').limit(BATCH)
)

const liveSessions = prepared((db, slot) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'language'])
    .where('userId', '=', slot('userId'))
    .where('active', '=', 1)
)

// This process's open streams. `relays` has a function for each database signal that they hear of.
export function createHub(db) {
  const listenersByUser = new Map()
  // The last alert passed on. It is not kept up while nobody listens.
  let relayedSeq = null
  let isClosed = false

  const listenersOf = (userId) => [...(listenersByUser.get(userId) ?? [])]
  const everyone = () => [...listenersByUser.keys()].flatMap(listenersOf)
  const endAll = () => everyone().forEach((listener) => listener.end())

  function broadcast(permission, frames) {
    const bytes = Buffer.from(frames.join(''))
    for (const listener of everyone()) {
      if (may(listener.user, permission)) listener.send(bytes)
    }
  }

  async function checkAccess(userId) {
    const listeners = listenersOf(userId)
    if (listeners.length === 0) return
    const sessions = await liveSessions(db, { userId })
    for (const listener of listeners) {
      const session = sessions.find(
        ({ tokenHash }) => tokenHash === listener.user.tokenHash
      )
      if (session) listener.user = { ...listener.user, ...session }
      else listener.end()
    }
  }

  async function join(user, response, lastEventId) {
    if (isClosed) return void response.end()
    const listener = new Listener(db, user, response)
    const ofUser = listenersByUser.get(user.id) ?? new Set()
    listenersByUser.set(user.id, ofUser.add(listener))
    response.once('close', () => {
      ofUser.delete(listener)
      if (ofUser.size === 0) listenersByUser.delete(user.id)
    })
    // Access may have ended between the request's own check and now.
    await checkAccess(user.id)
    const newestSeq = (await newestAlert(db))[0].seq ?? 0
    relayedSeq ??= newestSeq
    // After a restore from a backup, a phone may be ahead of the database.
    listener.startAfter(Math.min(lastEventId ?? newestSeq, newestSeq))
  }

  async function relayAlerts() {
    if (listenersByUser.size === 0) relayedSeq = null
    while (relayedSeq !== null) {
      const rows = await alertsAfter(db, { seq: relayedSeq })
      for (const row of rows) {
        relayedSeq = row.seq
        for (const listener of listenersOf(row.userId)) listener.offer(row)
      }
      if (rows.length < BATCH) return
      await nextTurn()
    }
  }

  async function relayPresses(pressIds) {
    if (listenersByUser.size === 0) return
    const frames = []
    for (const ids of chunk(pressIds, BATCH)) {
      const rows = await selectPresses(db)
        .where('presses.id', 'in', ids)
        .execute()
      frames.push(...rows.map((row) => pressFrame(toPress(row))))
    }
    broadcast('presses.read', frames)
  }

  const relayIds = (name, permission) => (ids) =>
    broadcast(
      permission,
      ids.map((id) => frame(name, JSON.stringify({ id })))
    )

  const nudgeUsers = (name) => (userIds) =>
    userIds
      .flatMap(listenersOf)
      .forEach((listener) => listener.send(frame(name)))

  return {
    join,
    streamsOf: (userId) => listenersOf(userId).length,
    endAll,
    close() {
      isClosed = true
      endAll()
    },
    beat: () => everyone().forEach((listener) => listener.send(HEARTBEAT)),
    relays: {
      alerts: relayAlerts,
      presses: relayPresses,
      issues: relayIds('issue', 'issues.readAll'),
      counts: relayIds('count', 'counts.read'),
      alertsRead: nudgeUsers('read'),
      leave: nudgeUsers('leave'),
      access: (userIds) => Promise.all(userIds.map(checkAccess)),
      // Each listener connects again, which checks its access and makes up for the gap.
      missed: endAll,
    },
  }
}
