import * as z from 'zod'
import { time } from '#rules/schemas/fields.js'
import { readOverview } from './readOverview.js'
import { readPhoneAccess } from './readPhoneAccess.js'

const config = { permission: 'plant.manage' }

const overviewSchema = z.object({
  setUp: z.object({}).catchall(z.boolean()),
  lastCureAt: time.nullable(),
  lastMovementAt: time.nullable(),
  mail: z.object({ isSet: z.boolean(), retrying: z.int(), givenUp: z.int() }),
  backsUpDaily: z.boolean(),
  lastBackup: z
    .object({ at: time, bytes: z.int(), file: z.string() })
    .nullable(),
})

const phoneAccessSchema = z.object({
  addresses: z.array(z.string()),
  certificate: z
    .object({ fingerprint: z.string(), expiresAt: time })
    .nullable(),
})

export default async function overviewRoutes(app, { db, settings }) {
  app.get('/overview', {
    config,
    schema: {
      summary: "What is set up, and the plant's health",
      response: { 200: overviewSchema },
    },
    handler: () => readOverview(db, settings),
  })

  app.get('/phone-access', {
    config,
    schema: {
      summary: 'What a phone needs to connect',
      response: { 200: phoneAccessSchema },
    },
    handler: () => readPhoneAccess(settings),
  })
}
