import { sql } from 'kysely'
import * as z from 'zod'
import { time } from '#rules/schemas/fields.js'
import { isoTime } from '#rules/time.js'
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
}
