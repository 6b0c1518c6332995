import rateLimit from '@fastify/rate-limit'
import {
  forgotInput,
  passwordChangeInput,
  profileChangeInput,
  resetInput,
  sessionSchema,
  setupInput,
  signInInput,
  userSchema,
} from '#rules/schemas/accounts.js'
import { noContent } from '../http/replies.js'
import { changePassword } from './changePassword.js'
import { completeSetup } from './firstAdmin.js'
import { changeProfile } from './manageUsers.js'
import { requestReset, resetPassword } from './passwords.js'
import { findUser } from './records.js'
import { endSessions } from './sessions.js'
import { signIn } from './signIn.js'

const anyone = { permission: 'public' }
const anyUser = { permission: 'self.manage', withStartingPassword: true }

// For each address, which a whole shift may share.
const anyoneAtMost = (max) => ({
  ...anyone,
  rateLimit: { max, timeWindow: '1 minute' },
})
const CODES_PER_MINUTE = 600
const RESET_REQUESTS_PER_MINUTE = 60

export default async function authRoutes(app, { db, settings }) {
  await app.register(rateLimit, { global: false })

  app.post('/auth/setup', {
    config: anyoneAtMost(CODES_PER_MINUTE),
    schema: { body: setupInput, response: { 200: sessionSchema } },
    handler: ({ body }) => completeSetup(db, body),
  })

  app.post('/auth/login', {
    config: anyone,
    schema: { body: signInInput, response: { 200: sessionSchema } },
    handler: ({ body, ip }) => signIn(db, body, ip),
  })

  app.post('/auth/forgot', {
    config: anyoneAtMost(RESET_REQUESTS_PER_MINUTE),
    schema: { body: forgotInput },
    async handler({ body }, reply) {
      await requestReset(db, settings, body.email)
      return reply.code(202).send({})
    },
  })

  app.post('/auth/reset', {
    config: anyoneAtMost(CODES_PER_MINUTE),
    schema: { body: resetInput },
    async handler({ body }, reply) {
      await resetPassword(db, body)
      return noContent(reply)
    },
  })

  app.post('/auth/password', {
    config: anyUser,
    schema: { body: passwordChangeInput, response: { 200: sessionSchema } },
    handler: ({ user, body }) => changePassword(db, user, body),
  })

  app.post('/auth/logout', {
    config: anyUser,
    async handler({ user }, reply) {
      await db.write((trx) => endSessions(trx, user.id, user.tokenHash))
      return noContent(reply)
    },
  })

  app.get('/me', {
    config: anyUser,
    schema: { response: { 200: userSchema } },
    handler: ({ user }) => findUser(db, user.id),
  })

  app.patch('/me', {
    config: { permission: 'self.manage' },
    schema: { body: profileChangeInput, response: { 200: userSchema } },
    handler: ({ user, body }) => changeProfile(db, user, body),
  })
}
