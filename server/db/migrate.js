import { readdir } from 'node:fs/promises'
import { Migrator } from 'kysely'
import { StartError } from '../settings.js'
import { version } from '../version.js'

const folder = new URL('./migrations/', import.meta.url)

async function getMigrations() {
  const migrations = {}
  for (const file of await readdir(folder)) {
    migrations[file.replace('.js', '')] = await import(new URL(file, folder))
  }
  return migrations
}

// The names of those that have run, oldest first.
export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  })
  if (!tables.some(({ name }) => name === 'kysely_migration')) return []
  const rows = await db.selectFrom('kysely_migration').select('name').execute()
  return rows.map(({ name }) => name).sort()
}

export async function refuseNewerData(migrationNames) {
  const known = await getMigrations()
  if (migrationNames.every((name) => Object.hasOwn(known, name))) return
  throw new StartError(
    `This data comes from a newer release of Treadshift than ${version}. Install that release. Nothing was changed.`
  )
}

// Runs the migrations up to `last`, or all of them.
export async function migrateWithin(trx, last) {
  const migrator = new Migrator({
    db: trx,
    provider: { getMigrations },
    disableTransactions: true,
  })
  const { error } = await (last
    ? migrator.migrateTo(last)
    : migrator.migrateToLatest())
  if (error) throw error
}

export const migrate = (db) =>
  db.write(async (trx) => {
    await refuseNewerData(await appliedMigrations(trx))
    await migrateWithin(trx)
  })
