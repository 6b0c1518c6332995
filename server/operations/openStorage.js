import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { openDatabase } from '../db/database.js'
import { appliedMigrations, refuseNewerData } from '../db/migrate.js'
import { StartError, sqliteFileIn } from '../settings.js'

const usesSqlite = ({ dataDir, database }) => database === sqliteFileIn(dataDir)

// Opens the data folder and the database and runs `prepare(db)`, or says plainly why not.
export async function openStorage({ dataDir, database }, prepare) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new StartError(`TREADSHIFT_DATA_DIR cannot be used: ${error.message}`)
  })
  let db
  try {
    db = await openDatabase(database)
    await prepare(db)
    return db
  } catch (error) {
    await db?.close()
    if (error instanceof StartError) throw error
    const name = usesSqlite({ dataDir, database })
      ? `${database}, in TREADSHIFT_DATA_DIR,`
      : 'at TREADSHIFT_DATABASE_URL'
    throw new StartError(
      `The database ${name} cannot be opened: ${error.message || error.code}`
    )
  }
}

// For a command that runs beside the server: it creates and migrates nothing.
export async function withExistingPlant(settings, work) {
  const noPlant = new StartError(
    'No plant is stored here. Check TREADSHIFT_DATA_DIR and TREADSHIFT_DATABASE_URL, and run this as the user who runs the server.'
  )
  if (usesSqlite(settings) && !existsSync(settings.database)) throw noPlant
  const db = await openStorage(settings, async (db) => {
    const applied = await appliedMigrations(db)
    if (applied.length === 0) throw noPlant
    await refuseNewerData(applied)
  })
  return work(db).finally(() => db.close())
}
