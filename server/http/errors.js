import { Refusal, refusal } from '#rules/errors.js'

const megabytes = (bytes) => `${Math.round(bytes / 2 ** 20)} MB`

function asRefusal(error, request) {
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
  return refusal('server_error')
}

// The one place that writes an error body.
export function answerErrors(app) {
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = asRefusal(error, request)
    return reply.code(status).type('application/json').send({ error: body })
  })
}
