import { readdir } from 'node:fs/promises'
import { Migrator } from 'kysely'

const folder = new URL('./migrations/', import.meta.url)

async function getMigrations() {
  const migrations = {}
  for (const file of await readdir(folder)) {
    migrations[file.replace('.js', '')] = await import(new URL(file, folder))
  }
  return migrations
}

export const migrate = (db) =>
  db.write(async (trx) => {
    const { error } = await new Migrator({
      db: trx,
      provider: { getMigrations },
      disableTransactions: true,
    }).migrateToLatest()
    if (error) throw error
  })
