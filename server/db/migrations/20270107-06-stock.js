import { ddlFor } from '../ddl.js'

const postgresSearch = [
  `create extension if not exists pg_trgm`,
  `create index products_by_text on products
    using gin ("searchText" gin_trgm_ops)`,
]

const sqliteSearch = [
  `create virtual table "productSearch" using fts5(
    text, content='', contentless_delete=1, detail=none,
    tokenize='ascii'
  )`,
  // Small pages let a search leap through the long list of a common word.
  `insert into "productSearch" ("productSearch", rank) values ('pgsz', 250)`,
]

export async function up(db) {
  const { run, seq, key, isPostgres } = ddlFor(db)
  await run(
    `create table locations (
      id ${key} primary key,
      code text not null,
      "codeKey" ${key} not null unique,
      "sortKey" ${key} not null,
      name text not null,
      "nameKey" ${key} not null,
      "searchText" text not null,
      retired integer not null default 0
    )`,
    // The last four columns sum up the levels and the ledger: see summarise.js.
    `create table products (
      ${seq},
      id ${key} not null unique,
      code text not null,
      "codeKey" ${key} not null unique,
      "sortKey" ${key} not null,
      barcode text,
      "barcodeKey" ${key} unique,
      name text not null,
      "nameKey" ${key} not null,
      "searchText" text not null,
      unit text not null,
      "minLevel" bigint not null check ("minLevel" >= 0),
      retired integer not null default 0,
      "onHand" bigint not null default 0,
      "lowSince" bigint,
      "lastMovementSeq" bigint,
      version bigint not null
    )`,
    `create index products_by_code on products ("sortKey", seq)`,
    `create index products_by_name on products ("nameKey", seq)`,
    `create index products_by_version on products (version, seq)`,
    `create index products_low on products ("sortKey", seq, "lowSince")
      where "lowSince" is not null`,
    `create index products_retired on products ("sortKey", seq)
      where retired = 1`,
    `create index products_low_by_name on products ("nameKey", seq)
      where "lowSince" is not null`,
    `create index products_retired_by_name on products ("nameKey", seq)
      where retired = 1`,
    `create table "stockLevels" (
      "productId" ${key} not null references products (id),
      "locationId" ${key} not null references locations,
      qty bigint not null,
      "checkpointAt" bigint not null,
      "updatedAt" bigint not null,
      primary key ("productId", "locationId")
    ) ${isPostgres ? '' : 'without rowid'}`,
    `create index levels_by_location on "stockLevels" ("locationId", "productId")`,
    `create table "stockMovements" (
      ${seq},
      "productId" ${key} not null references products (id),
      "locationId" ${key} not null references locations,
      kind text not null,
      change bigint not null,
      qty bigint,
      superseded integer not null,
      at bigint not null,
      "clientId" ${key},
      "refId" ${key},
      reason text,
      "userId" ${key} references users,
      "createdAt" bigint not null,
      unique ("productId", at, "locationId", "clientId"),
      check ((kind = 'movement') = (qty is null))
    )`,
    ...(isPostgres ? postgresSearch : sqliteSearch)
  )
}
