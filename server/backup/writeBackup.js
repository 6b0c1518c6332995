import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { isoTime } from '#rules/time.js'
import { appliedMigrations } from '../db/migrate.js'
import { whenMissing } from '../operations/readIfThere.js'
import { tlsFolder } from '../tls/plantCertificate.js'
import { version } from '../version.js'
import { writeArchive } from './archive.js'
import { dataTables, engineOf } from './engines.js'

const ROWS_PER_BATCH = 500
const PHOTOS_PER_BATCH = 4

async function readTlsFiles(settings) {
  const folder = tlsFolder(settings)
  const files = {}
  for (const name of await readdir(folder).catch(whenMissing([]))) {
    if (!/\.(pem|key)$/.test(name)) continue
    files[name] = await readFile(join(folder, name), 'utf8')
  }
  return files
}

async function* readBatches(trx) {
  const withBytes = (await trx.introspection.getTables())
    .filter(({ columns }) =>
      columns.some(({ dataType }) => /^(blob|bytea)$/i.test(dataType))
    )
    .map(({ name }) => name)
  for (const table of await dataTables(trx)) {
    const size = withBytes.includes(table) ? PHOTOS_PER_BATCH : ROWS_PER_BATCH
    for await (const rows of engineOf(trx).readRows(trx, table, size)) {
      yield {
        table,
        columns: Object.keys(rows[0]),
        rows: rows.map(Object.values),
      }
    }
  }
}

// Writes the plant as it stood at one moment, and holds up no write meanwhile.
export default async function writeBackup(db, { settings, file }) {
  const tls = await readTlsFiles(settings)
  await engineOf(db).inSnapshot(db, async (trx) => {
    trx.engine = db.engine
    const migrations = await appliedMigrations(trx)
    const heading = { version, takenAt: isoTime(Date.now()), migrations, tls }
    await writeArchive(file, heading, readBatches(trx))
  })
}
