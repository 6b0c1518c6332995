import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key } = ddlFor(db)
  await run(
    `create table plant (
      id integer primary key check (id = 1),
      settings text not null
    )`,
    `create table credentials (
      "authUid" ${key} primary key,
      email text not null,
      "emailKey" ${key} not null unique,
      "passwordHash" text,
      "mustChangePassword" integer not null default 0
    )`,
    `create table users (
      id ${key} primary key,
      "authUid" ${key} not null unique references credentials,
      "employeeNo" text not null,
      "employeeKey" ${key} not null unique,
      "displayName" text not null,
      role ${key} not null,
      "supervisorId" ${key} references users deferrable initially deferred,
      active integer not null default 1,
      language text not null default 'en',
      "pushEndpoint" text,
      "searchText" ${key} not null
    )`,
    `create index users_by_role on users (role, active, id)`,
    `create index users_by_name on users ("searchText", id)`,
    `create index users_by_access on users (active, "searchText", id)`,
    `create table sessions (
      "tokenHash" ${key} primary key,
      "userId" ${key} not null references users,
      "lastUsedAt" bigint not null
    )`,
    `create index sessions_by_user on sessions ("userId")`,
    // The first admin's code is the one with no authUid.
    `create table "oneTimeCodes" (
      "codeHash" ${key} primary key,
      "authUid" ${key} references credentials,
      "expiresAt" bigint not null
    )`,
    `create table attempts (
      "attemptKey" ${key} primary key,
      count integer not null,
      "expiresAt" bigint not null
    )`,
    `create table "apiKeys" (
      id ${key} primary key,
      "keyHash" ${key} not null unique,
      name text not null,
      scopes text not null,
      "createdAt" bigint not null,
      "lastUsedAt" bigint,
      "revokedAt" bigint
    )`,
    `create table "auditLog" (
      ${seq},
      kind ${key} not null,
      "recordId" ${key},
      label text not null,
      action text not null,
      changes text not null,
      "searchText" ${key} not null,
      "userId" ${key} not null references users,
      at bigint not null
    )`,
    `create index audit_by_kind on "auditLog" (kind, seq)`
  )
}
