import rateLimit from '@fastify/rate-limit'
import * as z from 'zod'
import { id, idParams } from '#rules/schemas/fields.js'
import { HOUR } from '#rules/time.js'
import { invalidFields, validate } from '#rules/validation.js'
import { createdOrRepeated } from '../http/replies.js'
import { readUpload } from '../http/upload.js'
import { runRecurring } from '../tasks/recurring.js'
import { pruneUnattached } from './pruneUnattached.js'
import { readPhoto } from './records.js'
import { storePhoto } from './storePhoto.js'

const MAX_BYTES = 10 * 2 ** 20
const UPLOADS_PER_MINUTE = 120

const uploadFields = z.object({ clientId: id })

export default async function photoRoutes(app, { db }) {
  await app.register(rateLimit, {
    global: false,
    keyGenerator: ({ user }) => user.id,
  })

  runRecurring(app, HOUR, () => pruneUnattached(db))

  app.post('/photos', {
    config: {
      permission: 'issues.report',
      rateLimit: { max: UPLOADS_PER_MINUTE, timeWindow: '1 minute' },
    },
    bodyLimit: MAX_BYTES,
    schema: {
      summary: 'Multipart: clientId, then file',
      response: { '2xx': z.object({ url: z.string() }) },
    },
    async handler(request, reply) {
      const { bytes, fields } = await readUpload(request)
      const checked = validate(uploadFields, fields)
      if (checked.fields) throw invalidFields(checked.fields)
      const upload = { ...checked.value, bytes }
      return createdOrRepeated(
        reply,
        await storePhoto(db, request.user, upload)
      )
    },
  })

  app.get('/photos/:id', {
    config: { permission: 'issues.read' },
    schema: {
      params: idParams,
      querystring: z.object({
        size: z.enum(['picture', 'thumbnail']).default('picture'),
      }),
    },
    async handler({ user, params, query }, reply) {
      const bytes = await readPhoto(db, user, params.id, query.size)
      return reply.type('image/jpeg').send(bytes)
    },
  })
}
