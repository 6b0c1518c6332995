import { ddlFor } from '../ddl.js'

const postgresIndex = (table) => [
  `create index "${table}_by_text" on "${table}"
    using gin ("searchText" gin_trgm_ops)`,
]

// Nothing is taken out: a row's former text only proposes it in vain.
function sqliteIndex(table, key) {
  const index = `"${table}Text"`
  const addRow = `begin insert into ${index} values (new.${key}, new."searchText"); end`
  return [
    `create virtual table ${index} using fts5(
      key unindexed, text, columnsize=0, tokenize='trigram case_sensitive 1'
    )`,
    `insert into ${index} (${index}, rank) values ('pgsz', 250)`,
    `insert into ${index} select ${key}, "searchText" from "${table}"`,
    `create trigger "${table}_text_added" after insert on "${table}" ${addRow}`,
    `create trigger "${table}_text_changed" after update of "searchText" on "${table}"
      when new."searchText" <> old."searchText" ${addRow}`,
  ]
}

// Of the lists that are searched by text, these two grow every year.
export async function up(db) {
  const { run, isPostgres } = ddlFor(db)
  const indexOf = isPostgres ? postgresIndex : sqliteIndex
  await run(...indexOf('auditLog', 'seq'), ...indexOf('bladders', 'id'))
}
