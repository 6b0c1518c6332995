import { idParams, pageOf } from '#rules/schemas/fields.js'
import { leaveQuery, leaveSchema, newLeaveInput } from '#rules/schemas/leave.js'
import { createdOrRepeated } from '../http/replies.js'
import { markMessageRead } from './markMessageRead.js'
import { listMessages, readMessage } from './records.js'
import { sendMessage } from './sendMessage.js'

const config = { permission: 'leave.send' }

export default async function leaveRoutes(app, { db }) {
  app.post('/leave-messages', {
    config,
    schema: {
      body: newLeaveInput,
      response: { 200: leaveSchema, 201: leaveSchema },
    },
    handler: async ({ user, body }, reply) =>
      createdOrRepeated(
        reply,
        await db.write((trx) => sendMessage(trx, user, body))
      ),
  })

  app.get('/leave-messages', {
    config,
    schema: { querystring: leaveQuery, response: { 200: pageOf(leaveSchema) } },
    handler: ({ user, query }) => listMessages(db, user, query),
  })

  app.get('/leave-messages/:id', {
    config,
    schema: { params: idParams, response: { 200: leaveSchema } },
    handler: ({ user, params }) => readMessage(db, user, params.id),
  })

  app.post('/leave-messages/:id/read', {
    config: { permission: 'leave.receive' },
    schema: { params: idParams, response: { 200: leaveSchema } },
    handler: ({ user, params }) =>
      db.write((trx) => markMessageRead(trx, user, params.id)),
  })
}
