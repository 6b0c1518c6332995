import { ddlFor } from '../ddl.js'

// An import leaves many parts in the search index, which no one write should merge at once.
export async function up(db) {
  const { run, isPostgres } = ddlFor(db)
  if (isPostgres) return
  await run(
    `insert into "productSearch" ("productSearch", rank) values ('crisismerge', 500)`
  )
}
