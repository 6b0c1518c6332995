import { Refusal, refusal } from '#rules/errors.js'

const megabytes = (bytes) => `${Math.round(bytes / 2 ** 20)} MB`

const NO_ROOM =
  /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT|53100)$/
// PostgreSQL's classes 08 and 57P, too many connections, and the socket's own.
const NO_DATABASE =
  /^(08\w{3}|57P\d\d|53300|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/
// pg gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/

function faultCode({ code, message }) {
  if (code === 'SAVING_PAUSED') return 'saving_paused'
  if (NO_ROOM.test(code)) return 'storage_full'
  return NO_DATABASE.test(code) || LOST_CONNECTION.test(message)
    ? 'database_unavailable'
    : 'server_error'
}

export function asRefusal(error, request) {
  if (error instanceof Refusal) return error
  if (error.statusCode === 413) {
    const limit = megabytes(request.routeOptions.bodyLimit)
    return refusal('too_large', { params: { limit } })
  }
  if (error.statusCode === 429) return refusal('too_many_requests')
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return refusal('bad_request', { cause: error.message })
  }
  // PostgreSQL's class 22: a value that does not fit its column, as in a made-up cursor.
  if (/^22\w{3}$/.test(error.code)) return refusal('not_valid')
  request.log.error(error)
  return refusal(faultCode(error))
}

// The one place that writes an error body.
export function answerError(error, request, reply) {
  const { status, body } = asRefusal(error, request)
  return reply.code(status).type('application/json').send({ error: body })
}
