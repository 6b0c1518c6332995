import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key, bytes } = ddlFor(db)
  await run(
    `create table issues (
      ${seq},
      id ${key} not null unique,
      "clientId" ${key} not null,
      "reporterId" ${key} not null references users,
      category text not null,
      "pressId" ${key} references presses,
      "bladderId" ${key} references bladders,
      severity text not null,
      description text not null,
      "photoUrls" text not null,
      status ${key} not null,
      urgency integer not null,
      "resolutionNote" text,
      "capturedAt" bigint not null,
      "createdAt" bigint not null,
      "updatedAt" bigint not null,
      unique ("clientId", "reporterId"),
      check (status in ('open', 'acknowledged') or "resolutionNote" is not null)
    )`,
    `create index issues_by_reporter on issues ("reporterId", seq)`,
    `create index issues_by_press on issues ("pressId", "capturedAt", urgency)`,
    `create index issues_by_bladder on issues ("bladderId")`,
    `create index issues_by_urgency on issues (urgency, seq)`,
    `create table "issueTimeline" (
      ${seq},
      "issueId" ${key} not null references issues (id),
      status text not null,
      note text,
      "userId" ${key} not null references users,
      at bigint not null,
      unique ("issueId", status)
    )`,
    // In the database, so that a photo commits, is backed up and is shared
    // between servers like every other record.
    `create table photos (
      id ${key} primary key,
      "clientId" ${key} not null,
      "ownerId" ${key} not null references users,
      "issueId" ${key} references issues (id),
      "createdAt" bigint not null,
      thumbnail ${bytes} not null,
      picture ${bytes} not null,
      unique ("clientId", "ownerId")
    )`,
    `create index photos_unattached on photos ("createdAt") where "issueId" is null`
  )
}
