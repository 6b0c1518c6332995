import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import Fastify from 'fastify'
import { newSecret } from '#server/accounts/secrets.js'
import { guardRoutes } from '#server/http/access.js'
import { openServer } from '#test/plant.js'
import { openBusyPlant } from './busyPlant.js'
import { PUBLIC, expectedAccess } from './expectedAccess.js'
import { operationIn, routeTableOf } from './routeTable.js'

const LET_IN = 'let in'
const FORBIDDEN = '403 forbidden'
const outsiderRefusals = {
  guest: '401 sign_in_needed',
  madeUpToken: '401 sign_in_needed',
  signedOut: '401 sign_in_needed',
  revokedKey: '401 sign_in_needed',
  deactivated: '403 not_registered',
  newcomer: '422 password_change_required',
}

async function outsidersOf({ admin, addUser, as, guest }) {
  const signedOut = await addUser('admin')
  await signedOut.ok.post('/auth/logout')
  const deactivated = await addUser('admin')
  await admin.ok.patch(`/users/${deactivated.id}`, { active: false })
  const old = await admin.ok.post('/api-keys', {
    name: 'Old',
    scopes: ['cures', 'stock'],
  })
  await admin.ok.delete(`/api-keys/${old.id}`)
  const { id, email } = await addUser('admin')
  const password = 'a starting password'
  await admin.ok.patch(`/users/${id}`, { password })
  return {
    guest,
    madeUpToken: as(newSecret()),
    signedOut,
    revokedKey: as(old.key),
    deactivated,
    newcomer: await guest.ok.post('/auth/login', { email, password }),
  }
}

// The body and the event id are broken, so whoever is let in changes nothing and opens no stream.
async function outcomeOf(app, route, { token }) {
  const [method, path] = route.split(' ')
  const answer = await app.inject({
    method,
    url: `/api${path.replace(/:\w+/g, randomUUID())}`,
    headers: {
      'content-type': 'application/json',
      'last-event-id': 'none',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    payload: '{',
  })
  const status = answer.statusCode
  if (status < 400) return LET_IN
  const outcome = `${status} ${answer.body && answer.json().error.code}`
  return /^(401|403|429|5|422 password_change_required)/.test(outcome)
    ? outcome
    : LET_IN
}

const withoutHead = (routes) =>
  routes.filter((route) => !route.startsWith('HEAD'))

it('Each route lets in those whose job needs it, and nobody else, before it reads the body', async (t) => {
  const plant = await openBusyPlant(t, 'sqlite')
  const callers = { ...plant.callers, ...(await outsidersOf(plant)) }
  const routes = withoutHead(await routeTableOf(plant))
  assert.deepEqual(routes.toSorted(), [...expectedAccess.keys()].sort())

  const faults = []
  for (const [route, allowed] of expectedAccess) {
    for (const [name, caller] of Object.entries(callers)) {
      const isAllowed = allowed === PUBLIC || allowed.includes(name)
      const expected = isAllowed
        ? LET_IN
        : (outsiderRefusals[name] ?? FORBIDDEN)
      const outcome = await outcomeOf(plant.app, route, caller)
      if (outcome !== expected)
        faults.push(`${route} as ${name}: ${outcome}, not ${expected}`)
    }
  }
  assert.deepEqual(faults, [])
})

it('HEAD needs a token wherever GET does', async (t) => {
  const server = await openServer(t, 'sqlite')
  const heads = (await routeTableOf(server)).filter((route) =>
    route.startsWith('HEAD')
  )
  assert.ok(heads.includes('HEAD /users'))
  for (const route of heads) {
    const isPublic = expectedAccess.get(route.replace('HEAD', 'GET')) === PUBLIC
    const outcome = await outcomeOf(server.app, route, server.guest)
    assert.equal(outcome.startsWith('401'), !isPublic, route)
  }
})

it('A route with no permission, or a misspelt one, stops the server from starting', async () => {
  for (const config of [undefined, { permission: 'isues.read' }]) {
    const app = Fastify()
    guardRoutes(app, {})
    app.register(async (subject) =>
      subject.get('/secrets', { config }, () => 'open')
    )
    await assert.rejects(
      app.ready(),
      /GET \/secrets declares no known permission/
    )
  }
})

it('The OpenAPI document describes every route: who may call it, its address and its answers', async (t) => {
  const server = await openServer(t, 'sqlite')
  const { paths, components } = await server.guest.ok.get('/openapi.json')
  assert.deepEqual(components.schemas.Refusal.required, ['error'])

  for (const route of withoutHead(await routeTableOf(server))) {
    const operation = operationIn(paths, route)
    assert.ok(operation?.description, route)
    const { security, parameters = [], responses } = operation
    assert.equal(
      security?.length === 0,
      expectedAccess.get(route) === PUBLIC,
      route
    )
    assert.deepEqual(
      parameters
        .filter((part) => part.in === 'path')
        .map(({ name }) => `:${name}`),
      route.match(/:\w+/g) ?? [],
      route
    )
    assert.match(Object.keys(responses).join(), /^2.*,default$/, route)
  }
})
