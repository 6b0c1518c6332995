import { bladderStates } from '#rules/bladders.js'
import { found } from '#rules/errors.js'
import {
  choices,
  code,
  flag,
  idParams,
  pageOf,
  tableQuery,
} from '#rules/schemas/fields.js'
import {
  bladderChangeInput,
  bladderRecordSchema,
  newBladderInput,
} from '#rules/schemas/presses.js'
import { created } from '../http/replies.js'
import { bladderSorts, findBladder, listBladders } from './records.js'
import { insertBladder, updateBladder } from './saveBladder.js'

const bladderQuery = tableQuery(Object.keys(bladderSorts)).extend({
  state: choices(bladderStates).optional(),
  size: code.optional(),
  installable: flag.optional(),
})

export default async function bladderRoutes(app, { db }) {
  app.get('/bladders', {
    config: { permission: 'presses.read' },
    schema: {
      querystring: bladderQuery,
      response: { 200: pageOf(bladderRecordSchema) },
    },
    handler: ({ query }) => listBladders(db, query),
  })

  app.get('/bladders/:id', {
    config: { permission: 'presses.read' },
    schema: { params: idParams, response: { 200: bladderRecordSchema } },
    handler: async ({ params }) => found(await findBladder(db, params.id)),
  })

  app.post('/bladders', {
    config: { permission: 'plant.manage' },
    schema: { body: newBladderInput, response: { 201: bladderRecordSchema } },
    handler: async ({ user, body }, reply) =>
      created(reply, await db.write((trx) => insertBladder(trx, user, body))),
  })

  app.patch('/bladders/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: bladderChangeInput,
      response: { 200: bladderRecordSchema },
    },
    handler: ({ user, params, body }) =>
      db.write((trx) => updateBladder(trx, user, params.id, body)),
  })
}
