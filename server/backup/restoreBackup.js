import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { zipObject } from 'es-toolkit'
import writeFileAtomic from 'write-file-atomic'
import { insertRows } from '../db/insertRows.js'
import { migrateWithin, refuseNewerData } from '../db/migrate.js'
import { openStorage } from '../operations/openStorage.js'
import { StartError, sqliteFileIn } from '../settings.js'
import { queueForIndex } from '../stock/indexProducts.js'
import { tlsFolder } from '../tls/plantCertificate.js'
import { readArchive } from './archive.js'
import { dataTables, engineOf } from './engines.js'

async function refuseUnlessEmpty(db, settings) {
  const holdsFiles = [tlsFolder(settings), sqliteFileIn(settings.dataDir)].some(
    (path) => path !== db.location && existsSync(path)
  )
  if (!holdsFiles && (await dataTables(db)).length === 0) return
  const place =
    holdsFiles || db.engine === 'sqlite'
      ? `The data folder ${settings.dataDir}`
      : 'The database at TREADSHIFT_DATABASE_URL'
  throw new StartError(
    `${place} already holds data. Restore into an empty one.`
  )
}

async function insertBatches(trx, batches) {
  // The backup has its own copy of any row that a migration puts in.
  for (const table of await dataTables(trx)) {
    await trx.deleteFrom(table).execute()
  }
  for await (const { table, columns, rows } of batches) {
    const records = rows.map((row) => zipObject(columns, row))
    // The quick way sends JSON, which has no bytes.
    await (rows[0].some(Buffer.isBuffer)
      ? trx.insertInto(table).values(records).execute()
      : insertRows(trx, table, records, { columns }))
  }
}

async function writeTlsFiles(settings, files) {
  const folder = tlsFolder(settings)
  for (const [name, pem] of Object.entries(files)) {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    await writeFileAtomic(join(folder, basename(name)), pem, { mode: 0o600 })
  }
}

// All or nothing. The rows go into the tables of the release that wrote them,
// which are then migrated. Gives the backup's heading.
export async function restoreBackup(settings, file) {
  const archive = readArchive(file)
  const { value: heading } = await archive.next()
  await refuseNewerData(heading.migrations)
  const db = await openStorage(settings, (db) =>
    refuseUnlessEmpty(db, settings)
  )
  await db
    .write(async (trx) => {
      await migrateWithin(trx, heading.migrations.at(-1))
      await engineOf(trx).fill(trx, () => insertBatches(trx, archive))
      await migrateWithin(trx)
      await queueForIndex(trx).execute()
    })
    .finally(() => db.close())
  await writeTlsFiles(settings, heading.tls)
  return heading
}
