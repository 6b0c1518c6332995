import Fastify from 'fastify'
import { refusal } from '#rules/errors.js'
import { MINUTE } from '#rules/time.js'
import { api } from './api.js'
import { resumeWrites } from './bulk/resumeWrites.js'
import { answerError } from './http/errors.js'
import { securityHeaders } from './http/securityHeaders.js'
import { webApps } from './http/webApps.js'
import { keepIndexing } from './search/keepIndexing.js'

// `context` is `{ db, settings }`. The command, the demo and the tests all
// build the server here, and each listens in its own way.
export function buildApp(context, { beforeRoutes, ...fastifyOptions } = {}) {
  const app = Fastify({
    trustProxy: context.settings.behindProxy && 'loopback',
    routerOptions: { maxParamLength: 1000 },
    // The default of 10 seconds would crash a slow start, or a stop that waits for a mail server.
    pluginTimeout: 0,
    requestTimeout: 10 * MINUTE,
    // Fastify's own answer to an unreadable address repeats that address.
    frameworkErrors: (_error, request, reply) =>
      answerError(refusal('bad_request'), request, reply),
    ...fastifyOptions,
  })
  app.setErrorHandler(answerError)
  securityHeaders(app)
  beforeRoutes?.(app)
  app.register(api, { prefix: '/api', context })
  app.register(webApps)
  app.register(resumeWrites, context)
  app.register(keepIndexing, context)
  return app
}
