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
    // One index serves the list, the badge and the stream, as each report pays for it.
    `create index alerts_by_user on alerts ("userId", read, seq)`,
    // Finds a topic's few alerts among years of reports, and costs a report nothing.
    `create index alerts_by_type on alerts ("userId", type, read, seq)
      where type <> 'issue_new'`,
    `create table "alertSettings" (
      "userId" ${key} primary key references users,
      lines text not null default '[]',
      "offShiftUntil" bigint
    )`,
    // A row is deleted in the transaction that fires it.
    `create table "alertTimers" (
      ${seq},
      "dueAt" bigint not null,
      task text not null
    )`,
    `create index timers_by_due on "alertTimers" ("dueAt", seq)`,
    // A row is deleted once it is sent. "dueAt" is null once it is given up on.
    `create table mails (
      id ${key} primary key,
      recipient text not null,
      subject text not null,
      text text not null,
      "searchText" ${key} not null,
      attempts integer not null default 0,
      "lastError" text,
      "createdAt" bigint not null,
      "dueAt" bigint
    )`,
    `create index mails_by_due on mails ("dueAt")`
  )
}
