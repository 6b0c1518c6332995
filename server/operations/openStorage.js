import { mkdir } from 'node:fs/promises'
import { openDatabase } from '../db/database.js'
import { StartError } from '../settings.js'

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
    const name = database.startsWith(dataDir)
      ? `${database}, in TREADSHIFT_DATA_DIR,`
      : 'at TREADSHIFT_DATABASE_URL'
    throw new StartError(
      `The database ${name} cannot be opened: ${error.message || error.code}`
    )
  }
}
