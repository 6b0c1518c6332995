import { buildApp } from '#server/app.js'
import { openDatabase } from '#server/db/database.js'
import { migrate } from '#server/db/migrate.js'
import { createPlant } from '#server/plant/plant.js'
import { readSettings } from '#server/settings.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { seedPeople } from '../../dev/plant/people.js'

// A plant on its first day: the demo's people, and nothing else. It does not listen yet.
export async function buildEmptyPlant() {
  const db = await openDatabase(':memory:')
  await migrate(db)
  await db.write((trx) =>
    createPlant(trx, { name: 'New plant', timeZone: 'UTC' })
  )
  const { users } = await seedPeople({ db, passwordOf: () => DEMO_PASSWORD })
  const settings = {
    ...readSettings({ TREADSHIFT_DATA_DIR: '.cache/demo' }),
    database: ':memory:',
    backupsKept: 0,
  }
  const app = buildApp(
    { db, settings },
    { logger: { level: 'error' }, forceCloseConnections: true }
  )
  app.addHook('onClose', () => db.close())
  return { app, db, users }
}
