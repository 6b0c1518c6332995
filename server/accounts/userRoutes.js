import { found } from '#rules/errors.js'
import { roles } from '#rules/permissions.js'
import {
  newUserInput,
  userChangeInput,
  userSchema,
} from '#rules/schemas/accounts.js'
import {
  choices,
  flag,
  id,
  idParams,
  pageOf,
  tableQuery,
} from '#rules/schemas/fields.js'
import { created, noContent } from '../http/replies.js'
import { changeUser, inviteUser, registerUser } from './manageUsers.js'
import { findUser, listUsers, userSorts } from './records.js'

const userQuery = tableQuery(Object.keys(userSorts)).extend({
  role: choices(roles).optional(),
  active: flag.optional(),
  supervisorId: id.optional(),
})

export default async function userRoutes(app, { db, settings }) {
  app.get('/users', {
    config: { permission: 'users.read' },
    schema: { querystring: userQuery, response: { 200: pageOf(userSchema) } },
    handler: ({ query }) => listUsers(db, query),
  })

  app.get('/users/:id', {
    config: { permission: 'users.read' },
    schema: { params: idParams, response: { 200: userSchema } },
    handler: async ({ params }) => found(await findUser(db, params.id)),
  })

  app.post('/users', {
    config: { permission: 'plant.manage' },
    schema: { body: newUserInput, response: { 201: userSchema } },
    handler: async ({ user, body }, reply) =>
      created(reply, await registerUser(db, settings, user, body)),
  })

  app.patch('/users/:id', {
    config: { permission: 'plant.manage' },
    schema: {
      params: idParams,
      body: userChangeInput,
      response: { 200: userSchema },
    },
    handler: ({ user, params, body }) => changeUser(db, user, params.id, body),
  })

  app.post('/users/:id/invitation', {
    config: { permission: 'plant.manage' },
    schema: { params: idParams },
    async handler({ params }, reply) {
      await inviteUser(db, settings, params.id)
      return noContent(reply)
    },
  })
}
