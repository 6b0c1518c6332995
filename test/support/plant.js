import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { startSession } from '#server/accounts/sessions.js'
import { buildApp } from '#server/app.js'
import { openDatabase } from '#server/db/database.js'
import { migrate } from '#server/db/migrate.js'
import { createPlant } from '#server/plant/plant.js'
import { readSettings } from '#server/settings.js'
import { addReadyUser } from '../../dev/accounts.js'
import { clientOf } from './client.js'
import { emptyStorage } from './engines.js'

// Gives the user's record and a client signed in as them, in one object.
export async function signedInAs({ app, db }, { id }) {
  const { token, user } = await db.write((trx) => startSession(trx, id))
  return { ...user, ...clientOf(app, token) }
}

export const newKey = async (admin, ...scopes) =>
  (await admin.ok.post('/api-keys', { name: scopes.join(), scopes })).key

// The real server on an empty database, closed when the test `t` ends.
export async function openServer(t, engine, overrides) {
  const { remove, ...storage } = await emptyStorage(engine)
  const settings = { ...readSettings({}), ...storage, ...overrides }
  const db = await openDatabase(settings.database)
  await migrate(db)
  await db.listen()
  const app = buildApp(
    { db, settings },
    { logger: { level: 'error' }, forceCloseConnections: true }
  )
  t.after(async () => {
    await app.close()
    await db.close()
    await remove()
  })
  await app.ready()
  return {
    app,
    db,
    settings,
    guest: clientOf(app),
    as: (token) => clientOf(app, token),
  }
}

// The same with an admin, and short ways to add what most tests need.
export async function openPlant(
  t,
  engine,
  { timeZone = 'Europe/Berlin', ...settings } = {}
) {
  const server = await openServer(t, engine, settings)
  const { db } = server
  let serial = 0

  async function addUser(role, fields) {
    const name = `${role}${++serial}`
    const input = {
      email: `${name}@plant.example`,
      employeeNo: name,
      displayName: name,
      role,
      ...fields,
    }
    return signedInAs(server, await addReadyUser(db, null, input))
  }

  await db.write((trx) => createPlant(trx, { timeZone }))
  const admin = await addUser('admin')
  return {
    ...server,
    admin,
    addUser,
    addPress: (fields) =>
      admin.ok.post('/presses', {
        code: `P-${++serial}`,
        line: 'A',
        ...fields,
      }),
    addBladder: (fields) =>
      admin.ok.post('/bladders', {
        code: `B-${++serial}`,
        size: 'PCR-15',
        cureLimit: 450,
        ...fields,
      }),
  }
}

// Edits the press as it now stands, and gives `{ status, body }`.
export async function sendPressEdit(user, { id }, edit) {
  const { updatedAt, status } = await user.ok.get(`/presses/${id}`)
  return user.put(`/presses/${id}`, { updatedAt, status, ...edit })
}

// The same, but it insists on success and gives the press.
export async function savePressEdit(user, press, edit) {
  const { status, body } = await sendPressEdit(user, press, edit)
  assert.equal(status, 200, JSON.stringify(body))
  return body
}

export const anIssue = (fields) => ({
  clientId: randomUUID(),
  category: 'bladder',
  severity: 'high',
  description: 'Pinhole leak near the lower clamp ring.',
  ...fields,
})
