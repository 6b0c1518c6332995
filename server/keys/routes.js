import * as z from 'zod'
import { apiKeySchema, newApiKeyInput } from '#rules/schemas/accounts.js'
import { idParams, pageOf, tableQuery } from '#rules/schemas/fields.js'
import { created, noContent } from '../http/replies.js'
import { createApiKey, keySorts, listApiKeys, revokeApiKey } from './apiKeys.js'

const config = { permission: 'plant.manage' }
const keyQuery = tableQuery(Object.keys(keySorts), 'desc')

export default async function keyRoutes(app, { db }) {
  app.get('/api-keys', {
    config,
    schema: { querystring: keyQuery, response: { 200: pageOf(apiKeySchema) } },
    handler: ({ query }) => listApiKeys(db, query),
  })

  app.post('/api-keys', {
    config,
    schema: {
      body: newApiKeyInput,
      response: { 201: apiKeySchema.extend({ key: z.string() }) },
    },
    handler: async ({ user, body }, reply) =>
      created(reply, await createApiKey(db, user, body)),
  })

  app.delete('/api-keys/:id', {
    config,
    schema: { params: idParams },
    async handler({ user, params }, reply) {
      await revokeApiKey(db, user, params.id)
      return noContent(reply)
    },
  })
}
