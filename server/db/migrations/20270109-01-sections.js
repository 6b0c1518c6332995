import { ddlFor } from '../ddl.js'

// Sections take the place of their text indexes.
const LONG_LISTS = ['auditLog', 'bladders']

const sqlite = {
  lists: ['productsByCode', 'productsByName', ...LONG_LISTS],
  statements: [
    ...LONG_LISTS.flatMap((table) => [
      `drop trigger "${table}_text_added"`,
      `drop trigger "${table}_text_changed"`,
      `drop table "${table}Text"`,
    ]),
    `create virtual table "sectionSearch" using fts5(
      text, content='', contentless_delete=1, detail=none, tokenize='ascii'
    )`,
  ],
}

// No write has to merge the pending list: see server/search/settleIndex.js.
const LONG_PENDING_LIST = `with (gin_pending_list_limit = ${2 ** 20})`

const postgres = {
  lists: [...sqlite.lists, 'productsByAge'],
  statements: [
    ...LONG_LISTS.map((table) => `drop index "${table}_by_text"`),
    `create table "sectionSearch" (
      rowid bigint primary key, text text collate "C" not null
    )`,
    // A high cost and no statistics keep the planner from ever splitting each row's text.
    `create or replace function grams_in(text) returns text[]
      language plpgsql immutable cost 100000
      as 'begin return string_to_array($1, '' ''); end'`,
    `create index sections_by_text on "sectionSearch"
      using gin (grams_in(text)) ${LONG_PENDING_LIST}`,
    `alter index sections_by_text alter column 1 set statistics 0`,
    `alter table "sectionDigests" alter "searchText" set storage external`,
    // In a table of its own, the text is not indexed anew at every stock movement.
    `drop index products_by_text`,
    `create table "productSearch" (
      rowid bigint primary key, "searchText" text not null
    )`,
    `insert into "productSearch" select seq, "searchText" from products order by seq`,
    `create index products_by_text on "productSearch"
      using gin ("searchText" gin_trgm_ops) ${LONG_PENDING_LIST}`,
    `create index products_low_by_age on products (seq) where "lowSince" is not null`,
    `create index products_retired_by_age on products (seq) where retired = 1`,
  ],
}

// No key repeats the last character so often, so all sort before this.
const END = {
  endKey: '\u{10ffff}'.repeat(101),
  endSeq: Number.MAX_SAFE_INTEGER,
}

// Each list starts as one stale section, which the server then cuts up.
export async function up(db) {
  const { run, seq, key, isPostgres } = ddlFor(db)
  const { lists, statements } = isPostgres ? postgres : sqlite
  await run(
    `create table sections (
      ${seq},
      list ${key} not null,
      "firstKey" ${key} not null,
      "firstSeq" bigint not null,
      "endKey" ${key} not null,
      "endSeq" bigint not null,
      stale integer not null default 1
    )`,
    `create index sections_in_order on sections (list, "firstKey", "firstSeq", seq)`,
    `create index sections_stale on sections (seq) where stale = 1`,
    `create table "sectionDigests" (
      rowid bigint primary key, ids text not null, "searchText" text not null
    )`,
    `create table "unindexedProducts" (${seq})`,
    ...statements
  )
  await db
    .insertInto('sections')
    .values(lists.map((list) => ({ list, firstKey: '', firstSeq: 0, ...END })))
    .execute()
}
