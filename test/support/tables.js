import { dataTables } from '#server/backup/engines.js'

// Every row of every table, in a form that is the same on both engines.
export async function readTables(db) {
  const tables = {}
  for (const name of await dataTables(db)) {
    const rows = await db.selectFrom(name).selectAll().execute()
    tables[name] = rows.map((row) => JSON.stringify(row)).sort()
  }
  return tables
}
