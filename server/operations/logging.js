import { LogController } from 'fastify'
import { SECOND } from '#rules/time.js'

const SLOW = 2 * SECOND
const WATCHED_STATUSES = new Set([401, 403, 429])

export const loggerOptions = ({ logLevel }) => ({
  level: logLevel,
  stream: process.stdout,
  timestamp: () => `,"time":"${new Date().toISOString()}"`,
  formatters: { level: (level) => ({ level }) },
  serializers: {
    // The route, and never the address as sent, which may hold anything.
    req: ({ method, routeOptions, ip, user }) => ({
      method,
      route: routeOptions.url,
      ip,
      userId: user?.id,
    }),
    // A driver's error also carries the row or the connection, secrets included.
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  },
})

function levelOf(reply) {
  if (reply.statusCode >= 500) return 'error'
  if (WATCHED_STATUSES.has(reply.statusCode)) return 'info'
  return reply.elapsedTime > SLOW ? 'info' : 'debug'
}

// An ordinary request writes no line, unless the level is debug.
export class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, req, reply) {
    const ms = Math.round(reply.elapsedTime)
    reply.log[levelOf(reply)](
      { req, status: reply.statusCode, ms, err },
      'request'
    )
  }
}
