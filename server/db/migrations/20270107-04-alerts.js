import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key } = ddlFor(db)
  await run(
    `create table alerts (
      ${seq},
      id ${key} not null unique,
      "userId" ${key} not null references users,
      type text not null,
      "refId" ${key} not null,
      params text not null,
      read integer not null default 0,
      "createdAt" bigint not null
    )`,
    `create index alerts_by_user on alerts ("userId", seq)`,
    // A row is deleted once it is sent. "dueAt" is null once it is given up on.
    `create table mails (
      id ${key} primary key,
      recipient text not null,
      subject text not null,
      text text not null,
      attempts integer not null default 0,
      "lastError" text,
      "createdAt" bigint not null,
      "dueAt" bigint
    )`
  )
}
