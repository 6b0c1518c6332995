import { ddlFor } from '../ddl.js'

// A part counts only once its write is accepted: see server/bulk/.
export async function up(db) {
  const { run, key } = ddlFor(db)
  await run(
    `create table "bulkParts" (
      "writeId" ${key} not null,
      place integer not null,
      "storedAt" bigint not null,
      part text not null,
      primary key ("writeId", place)
    )`,
    `create table "acceptedWrites" (
      id ${key} primary key,
      subject ${key},
      "advancedAt" bigint not null
    )`,
    `create table "subjectWrites" (
      subject ${key} primary key,
      count bigint not null
    )`
  )
}
