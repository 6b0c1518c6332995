import { setTimeout as sleep } from 'node:timers/promises'
import swagger from '@fastify/swagger'
import { chunk, merge, noop, once, pick } from 'es-toolkit'
import Fastify from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { keyScopes, permissions } from '#rules/permissions.js'
import { version } from '../version.js'
import { checkSchemas } from './schemas.js'

const ROUTES_AT_ONCE = 5
const PAUSE_FOR_OTHERS_MS = 10

const refusalSchema = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
}

function whoMay(permission) {
  if (permission === 'public')
    return { description: 'Needs no token.', security: [] }
  const keys = Object.keys(keyScopes)
    .filter((scope) => keyScopes[scope].includes(permission))
    .map((scope) => `a key with the scope "${scope}"`)
  const callers = [...permissions[permission], ...keys]
  return { description: `For: ${callers.join(', ')}.` }
}

function describeRoute(input) {
  const { schema, url } = jsonSchemaTransform(input)
  const response = {
    ...(schema?.response ?? { '2xx': { description: 'Done.', type: 'null' } }),
    default: { description: 'Refused.', $ref: 'Refusal#' },
  }
  const access = whoMay(input.route.config.permission)
  const tags = [url.split('/')[2]]
  return { url, schema: { ...access, tags, ...schema, response } }
}

async function describeSome(routes) {
  const app = Fastify()
  checkSchemas(app)
  app.addSchema({ $id: 'Refusal', ...refusalSchema })
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Treadshift', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    refResolver: { buildLocalReference: ({ $id }) => $id },
    transform: describeRoute,
  })
  for (const route of routes) app.route({ ...route, handler: noop })
  await app.ready()
  return app.swagger()
}

// The plugin describes a whole server in one go, which would hold up other requests.
async function describeAll(routes) {
  const document = {}
  for (const some of chunk(routes, ROUTES_AT_ONCE)) {
    merge(document, await describeSome(some))
    await sleep(PAUSE_FOR_OTHERS_MS)
  }
  return Buffer.from(JSON.stringify(document))
}

export function describeRoutes(app) {
  const routes = []
  app.addHook('onRoute', (route) => {
    if (route.method !== 'HEAD')
      routes.push(pick(route, ['method', 'url', 'schema', 'config']))
  })
  const document = once(() => describeAll(routes))
  app.get('/openapi.json', {
    config: { permission: 'public' },
    handler: async (_request, reply) =>
      reply.type('application/json').send(await document()),
  })
}
