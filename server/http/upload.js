import { refusal } from '#rules/errors.js'

// Reads a multipart request's one `file`, up to the route's bodyLimit, and its text fields.
export async function readUpload(request) {
  const fileSize = request.routeOptions.bodyLimit
  const limits = { files: 1, fileSize, fields: 20, fieldSize: 20_000 }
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
