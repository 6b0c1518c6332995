import { countStatuses } from '#rules/counts.js'
import {
  changesQuery,
  countChangesSchema,
  countDetailSchema,
  countLineSchema,
  countSessionSchema,
  entryInput,
  newCountInput,
  removalInput,
  stepAnswerSchema,
  stepInputs,
} from '#rules/schemas/counts.js'
import {
  choices,
  id,
  idParams,
  pageOf,
  pageQuery,
} from '#rules/schemas/fields.js'
import { created, createdOrRepeated } from '../http/replies.js'
import { answerWholeCount } from './answerWholeCount.js'
import { openCount } from './openCount.js'
import { listSessions } from './sessions.js'
import { takeEntry } from './takeEntry.js'

const sessionQuery = pageQuery.extend({
  status: choices(countStatuses).optional(),
  locationId: id.optional(),
})

const entryRoutes = {
  lines: { input: entryInput },
  removals: { input: removalInput, fixed: { mode: 'remove' } },
}

export default async function countRoutes(app, { db }) {
  function whole(reply, request) {
    reply.type('application/json')
    return answerWholeCount(db, request)
  }

  app.get('/count-sessions', {
    config: { permission: 'counts.read' },
    schema: {
      querystring: sessionQuery,
      response: { 200: pageOf(countSessionSchema) },
    },
    handler: ({ query }) => listSessions(db, query),
  })

  app.post('/count-sessions', {
    config: { permission: 'counts.manage' },
    schema: { body: newCountInput, response: { 201: countSessionSchema } },
    handler: async ({ user, body }, reply) =>
      created(reply, await db.write((trx) => openCount(trx, user, body))),
  })

  app.get('/count-sessions/:id', {
    config: { permission: 'counts.read' },
    schema: { params: idParams, response: { 200: countDetailSchema } },
    handler: ({ params: { id } }, reply) => whole(reply, { id }),
  })

  app.get('/count-sessions/:id/changes', {
    config: { permission: 'counts.read' },
    schema: {
      params: idParams,
      querystring: changesQuery,
      response: { 200: countChangesSchema },
    },
    handler: ({ params: { id }, query: { since } }, reply) =>
      whole(reply, { id, since }),
  })

  for (const [name, { input, fixed }] of Object.entries(entryRoutes)) {
    app.post(`/count-sessions/:id/${name}`, {
      config: { permission: 'counts.enter' },
      schema: {
        params: idParams,
        body: input,
        response: { '2xx': countLineSchema },
      },
      handler: async ({ user, params, body }, reply) =>
        createdOrRepeated(
          reply,
          await db.write((trx) =>
            takeEntry(trx, user, params.id, { ...body, ...fixed })
          )
        ),
    })
  }

  for (const [action, input] of Object.entries(stepInputs)) {
    app.post(`/count-sessions/:id/${action}`, {
      config: {
        permission: action === 'submit' ? 'counts.enter' : 'counts.manage',
      },
      schema: {
        params: idParams,
        body: input,
        response: { 200: stepAnswerSchema },
      },
      handler: ({ user, params: { id }, body }, reply) =>
        whole(reply, { id, user, step: { action, ...body } }),
    })
  }
}
