import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key } = ddlFor(db)
  await run(
    // "closedAt" and "closedBy" tell of a discard too.
    `create table "countSessions" (
      ${seq},
      id ${key} not null unique,
      "locationId" ${key} not null references locations,
      status ${key} not null,
      revision integer not null default 0,
      recounts integer not null default 0,
      "lineCount" integer not null default 0,
      "openedBy" ${key} not null references users,
      "openedAt" bigint not null,
      "submittedBy" ${key} references users,
      "submittedAt" bigint,
      "closedBy" ${key} references users,
      "closedAt" bigint,
      check ((status in ('open', 'submitted')) = ("closedAt" is null))
    )`,
    `create unique index one_running_count on "countSessions" ("locationId")
      where "closedAt" is null`,
    `create index counts_by_status on "countSessions" (status, seq)`,
    // "revision" is the session's at the line's last change. A line that was
    // taken out stays, as "removed", so that other phones hear of it.
    `create table "countLines" (
      ${seq},
      id ${key} not null,
      "clientId" ${key} not null,
      "sessionId" ${key} not null references "countSessions" (id),
      "productId" ${key} not null references products (id),
      entries text not null,
      removed integer not null,
      "countedQty" bigint not null check ("countedQty" >= 0),
      "expectedQty" bigint not null,
      "levelAfter" bigint not null,
      "scannedBy" ${key} not null references users,
      "scannedAt" bigint not null,
      revision integer not null,
      unique ("sessionId", "productId")
    )`,
    `create index lines_by_revision on "countLines" ("sessionId", revision)`,
    // Every entry as it arrived, also those that were replaced or came late.
    `create table "countEntries" (
      ${seq},
      id ${key} not null,
      "clientId" ${key} not null,
      "scannedBy" ${key} not null references users,
      "sessionId" ${key} not null references "countSessions" (id),
      "productId" ${key} not null references products (id),
      mode text,
      "countedQty" bigint not null,
      "scannedAt" bigint not null,
      late integer not null,
      "createdAt" bigint not null,
      unique ("clientId", "scannedBy")
    )`,
    `create index late_entries on "countEntries" ("sessionId") where late = 1`
  )
}
