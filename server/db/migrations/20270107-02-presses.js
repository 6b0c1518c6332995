import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key } = ddlFor(db)
  await run(
    `create table bladders (
      id ${key} primary key,
      code text not null,
      "codeKey" ${key} not null unique,
      "sortKey" ${key} not null,
      "searchText" ${key} not null,
      size ${key} not null,
      "cureCount" bigint not null default 0,
      "cureLimit" integer not null check ("cureLimit" > 0),
      state ${key} not null check (state in ('stock', 'installed', 'scrapped')),
      "alertedWear" text not null default 'ok',
      "scrappedAt" bigint,
      "scrapReasonCode" text,
      "scrapReason" text
    )`,
    // With the text in it, a search reads only the rows that match.
    `create index bladders_by_code on bladders ("sortKey", id, "searchText")`,
    `create index bladders_by_state on bladders (state, "sortKey", id)`,
    `create index bladders_by_size on bladders (size, "sortKey", id)`,
    `create index bladders_by_state_and_size on bladders (state, size, "sortKey", id)`,
    `create index bladders_by_cures on bladders ("cureCount", "sortKey", id)`,
    `create index bladders_by_scrapping on bladders ("scrappedAt")`,
    // The link is stored on this side only, and is unique: one bladder, one press.
    `create table presses (
      id ${key} primary key,
      code text not null,
      "codeKey" ${key} not null unique,
      "sortKey" ${key} not null,
      "searchText" ${key} not null,
      line ${key} not null,
      status ${key} not null,
      "statusSince" bigint not null,
      "statusReason" text,
      "reasonCode" text,
      "installedBladderId" ${key} unique references bladders,
      "curingUnexpectedly" integer not null default 0,
      retired integer not null default 0,
      "createdAt" bigint not null,
      "updatedAt" bigint not null,
      "updatedBy" ${key} not null references users,
      check (status <> 'running' or "installedBladderId" is not null),
      check (status not in ('down', 'maintenance')
        or coalesce("reasonCode", "statusReason") is not null)
    )`,
    `create index presses_by_code on presses ("sortKey", id)`,
    `create index presses_by_line on presses (line, "sortKey", id)`,
    `create index presses_by_status on presses (status, "sortKey", id)`,
    `create table "gridRevision" (revision bigint primary key)`,
    `insert into "gridRevision" values (0)`,
    // A swap may be dated before the last status change. "at" is when it was
    // done; "statusAt", which never goes back, is when "toStatus" began to hold.
    `create table "pressLog" (
      ${seq},
      id ${key} not null unique,
      "clientId" ${key},
      "pressId" ${key} not null references presses,
      "fromStatus" text not null,
      "toStatus" text not null,
      reason text,
      "reasonCode" text,
      "bladderOutId" ${key} references bladders,
      "bladderOutTo" text,
      "bladderOutReason" text,
      "bladderOutReasonCode" text,
      "bladderInId" ${key} references bladders,
      at bigint not null,
      "statusAt" bigint not null,
      "userId" ${key} not null references users,
      unique ("clientId", "userId", "pressId")
    )`,
    `create index press_log_by_press on "pressLog" ("pressId", at, seq)`,
    // One row for each stay of a bladder in a press. A change can be entered
    // later than it was made, so each end has both times.
    `create table "bladderStints" (
      ${seq},
      "bladderId" ${key} not null references bladders,
      "pressId" ${key} not null references presses,
      "installedAt" bigint not null,
      "removedAt" bigint check ("removedAt" >= "installedAt"),
      "installEnteredAt" bigint not null default 0,
      "removalEnteredAt" bigint,
      cures bigint not null default 0
    )`,
    `create index stints_by_press on "bladderStints" ("pressId", "installedAt", seq)`,
    `create index stints_by_removal on "bladderStints" ("pressId", "removedAt")`,
    `create index stints_by_bladder on "bladderStints" ("bladderId", seq)`,
    `create unique index one_open_stint_per_press
      on "bladderStints" ("pressId") where "removedAt" is null`,
    `create unique index one_open_stint_per_bladder
      on "bladderStints" ("bladderId") where "removedAt" is null`
  )
}
