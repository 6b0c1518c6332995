import { english, isErrorCode } from './english.js'

// Each code is listed once, under `errors` in locales/. Those not named here answer 422.
const statuses = {
  bad_request: 400,
  sign_in_failed: 401,
  sign_in_needed: 401,
  not_registered: 403,
  forbidden: 403,
  not_found: 404,
  product_not_found: 404,
  press_changed: 409,
  too_large: 413,
  too_deep: 413,
  list_too_long: 413,
  too_many_values: 413,
  too_many_requests: 429,
  too_many_streams: 429,
  server_error: 500,
  // Not 503, after which a phone holds back its whole outbox.
  saving_paused: 500,
  still_saving: 500,
  database_unavailable: 503,
  storage_full: 507,
}

export class Refusal extends Error {
  constructor({ status, ...body }) {
    super(body.message)
    this.code = body.code
    this.status = status ?? statuses[body.code] ?? 422
    this.body = body
  }
}

// `field` puts the message beside that field; anything else joins the error body.
export function refusal(code, { field, params, ...details } = {}) {
  if (!isErrorCode(code)) throw new Error(`Unknown error code: ${code}`)
  const message = english(`errors.${code}`, params)
  const fields = field && { [field]: message }
  return new Refusal({ code, message, params, fields, ...details })
}

export function found(record) {
  if (!record) throw refusal('not_found')
  return record
}
