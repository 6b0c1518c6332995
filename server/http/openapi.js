import swagger from '@fastify/swagger'
import { once } from 'es-toolkit'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { keyScopes, permissions } from '#rules/permissions.js'
import { version } from '../version.js'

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

export async function describeRoutes(app) {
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
  const document = once(() => Buffer.from(JSON.stringify(app.swagger())))
  app.get('/openapi.json', {
    config: { permission: 'public' },
    handler: (_request, reply) =>
      reply.type('application/json').send(document()),
  })
}
