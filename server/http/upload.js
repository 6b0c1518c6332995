import { errorCodes } from 'fastify'
import { refusal } from '#rules/errors.js'

const MAX_FIELDS = 20
const MAX_FIELD_BYTES = 20_000

// Reads a multipart request's one `file`, up to the route's bodyLimit, and its text fields.
export async function readUpload(request) {
  const fileSize = request.routeOptions.bodyLimit
  const declaredBytes = Number(request.headers['content-length'])
  if (declaredBytes > fileSize + MAX_FIELDS * MAX_FIELD_BYTES)
    throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE()

  const limits = {
    files: 1,
    fileSize,
    fields: MAX_FIELDS,
    fieldSize: MAX_FIELD_BYTES,
  }
  const upload = { fields: {} }
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') {
        upload.filename = part.filename
        upload.bytes = await part.toBuffer()
      } else {
        upload.fields[part.fieldname] = part.value
      }
    }
  } catch (error) {
    if (error.statusCode === 413) throw error
    throw refusal('bad_request', { cause: error.message })
  }
  if (!upload.bytes) throw refusal('required', { field: 'file' })
  return upload
}
