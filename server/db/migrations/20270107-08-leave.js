import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key } = ddlFor(db)
  await run(
    // The dates are text, so that no driver reads them in a time zone.
    `create table "leaveMessages" (
      ${seq},
      id ${key} not null unique,
      "clientId" ${key} not null,
      "senderId" ${key} not null references users,
      "supervisorId" ${key} not null references users,
      "fromDate" ${key} not null,
      "toDate" ${key} not null check ("toDate" >= "fromDate"),
      text text not null,
      "createdAt" bigint not null,
      "readAt" bigint,
      unique ("clientId", "senderId")
    )`,
    `create index leave_by_sender on "leaveMessages" ("senderId", seq)`,
    `create index leave_by_supervisor on "leaveMessages" ("supervisorId", seq)`
  )
}
