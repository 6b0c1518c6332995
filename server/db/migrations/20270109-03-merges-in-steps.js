import { ddlFor } from '../ddl.js'

// The server merges the index itself, in short writes: see server/stock/mergeIndex.js.
export async function up(db) {
  const { run, isPostgres } = ddlFor(db)
  if (isPostgres) return
  const set = (option, value) =>
    `insert into "productSearch" ("productSearch", rank) values ('${option}', ${value})`
  await run(set('automerge', 0), set('deletemerge', 50))
}
