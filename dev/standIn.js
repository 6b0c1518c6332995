import cors from '@fastify/cors'
import { buildApp } from '#server/app.js'
import { openDatabase } from '#server/db/database.js'
import { migrate } from '#server/db/migrate.js'
import { readSettings } from '#server/settings.js'
import { addFaultSwitches } from './faults.js'
import { seedDemoPlant } from './plant/index.js'

// Not ./data, whose certificate and backups are those of a real plant.
const UNUSED_FOLDER = '.cache/demo'

// Under `npm run app`, Expo serves the web version from a port of its own.
const allowExpo = (app) =>
  app.register(cors, {
    origin: /^http:\/\/localhost:\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
  })

// The real server on an in-memory demo plant, with fault switches. It does not listen yet.
export async function buildStandIn({
  settings: overrides,
  seed = seedDemoPlant,
  ...seedOptions
} = {}) {
  const settings = {
    ...readSettings({ TREADSHIFT_DATA_DIR: UNUSED_FOLDER }),
    database: ':memory:',
    backupsKept: 0,
    ...overrides,
  }
  const db = await openDatabase(settings.database)
  await migrate(db)
  const plant = await seed(db, seedOptions)
  const app = buildApp(
    { db, settings },
    {
      logger: { level: 'error' },
      forceCloseConnections: true,
      beforeRoutes: allowExpo,
    }
  )
  app.addHook('onClose', () => db.close())
  return { ...plant, app, settings, faults: addFaultSwitches(app) }
}
