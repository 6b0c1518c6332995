import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, key } = ddlFor(db)
  await run(
    // A stock file that comes again keeps its first time, so it undoes no later movement.
    `create table "stockFiles" (
      "fileHash" ${key} primary key,
      "asOf" bigint not null
    )`
  )
}
