import { mkdir } from 'node:fs/promises'
import { openSetup } from './accounts/firstAdmin.js'
import { buildApp } from './app.js'
import { openDatabase } from './db/database.js'
import { migrate } from './db/migrate.js'

export async function serve(settings) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 })
  const db = await openDatabase(settings.database)
  await migrate(db)
  await db.listen()
  const app = buildApp({ db, settings }, { logger: { level: 'warn' } })
  app.addHook('onClose', () => db.close())
  await app.listen({ host: settings.host, port: settings.port })
  return { app, setupPath: await openSetup(db) }
}
