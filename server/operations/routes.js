import { sql } from 'kysely'
import * as z from 'zod'
import { found } from '#rules/errors.js'
import { time } from '#rules/schemas/fields.js'
import { isoTime } from '#rules/time.js'
import { readPlantCertificate } from '../tls/plantCertificate.js'
import { version } from '../version.js'

const healthSchema = z.object({
  status: z.string(),
  product: z.string(),
  version: z.string(),
  time,
  sendsMail: z.boolean(),
})

export default async function operationsRoutes(app, { db, settings }) {
  app.get('/health', {
    config: { permission: 'public' },
    schema: { response: { 200: healthSchema } },
    async handler() {
      await sql`select 1`.execute(db)
      return {
        status: 'ok',
        product: 'treadshift',
        version,
        time: isoTime(Date.now()),
        sendsMail: Boolean(settings.smtpUrl),
      }
    },
  })

  // Public, as a phone needs it before it can sign in.
  app.get('/plant-certificate', {
    config: { permission: 'public' },
    async handler(_request, reply) {
      const pem = found(await readPlantCertificate(settings))
      // Safari offers to install it only when it is sent inline.
      return reply
        .type('application/x-x509-ca-cert')
        .header('content-disposition', 'inline; filename="treadshift-ca.crt"')
        .send(pem)
    },
  })
}
