import { omitBy, once } from 'es-toolkit'
import buildSerializer from 'fast-json-stringify'
import * as z from 'zod'
import { refusal } from '#rules/errors.js'
import { invalidFields, validate } from '#rules/validation.js'
import { excessIn } from './jsonLimits.js'

// Writes only the fields that the schema declares, and 0 or 1 as a boolean.
export function serializerFor(schema) {
  const build = once(() =>
    buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }))
  )
  return (data) => build()(data)
}

export function checkSchemas(app) {
  app.setSerializerCompiler(({ schema }) => serializerFor(schema))
  app.setValidatorCompiler(({ schema, method, httpPart }) => (sent) => {
    // A filter that is left blank is no filter.
    const isFilter = method === 'GET' && httpPart === 'querystring'
    const input = isFilter ? omitBy(sent, (value) => value === '') : sent
    const { value, fields } = validate(schema, input ?? {})
    if (!fields) return { value }
    const isAddress = httpPart === 'params'
    return { error: isAddress ? refusal('not_found') : invalidFields(fields) }
  })

  // Many clients label every request as JSON, also one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (!body) return done()
      const excess = excessIn(body)
      return excess ? done(excess) : parseJson(request, body, done)
    }
  )
}
