// How each engine lists, reads and fills whatever tables it has.
import { sql } from 'kysely'
import { searchTables } from '../search/backlogs.js'

const rowsOf = async (db, query) => (await query.execute(db)).rows

const sqlite = {
  inSnapshot: (db, work) => db.transaction().execute(work),

  // The type leaves out the text indexes, which are rebuilt.
  tablesInOrder: sql`
    select name from sqlite_schema join pragma_table_list list using (name)
    where list.type = 'table' and name not like 'sqlite%'
    order by sqlite_schema.rowid`,

  async *readRows(trx, table, size) {
    let rows = []
    for await (const row of trx.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) < size) continue
      yield rows
      rows = []
    }
    if (rows.length > 0) yield rows
  },

  async fill(trx, insertAll) {
    await sql`pragma defer_foreign_keys = on`.execute(trx)
    await insertAll()
  },
}

async function catchUpSequences(trx) {
  const identities = sql`
    select quote_ident(table_name) as "table", column_name as "column"
    from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`
  for (const { table, column } of await rowsOf(trx, identities)) {
    await sql`
      select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.id(column)}))
      from ${sql.raw(table)}`.execute(trx)
  }
}

const ownSchema = sql`quote_ident(current_schema())::regnamespace`

const postgres = {
  inSnapshot: (db, work) =>
    db.transaction().setIsolationLevel('repeatable read').execute(work),

  tablesInOrder: sql`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = ${ownSchema} order by oid`,

  async *readRows(trx, table, size) {
    await sql`declare backup cursor for table ${sql.id(table)}`.execute(trx)
    for (;;) {
      const rows = await rowsOf(trx, sql`fetch ${sql.lit(size)} from backup`)
      if (rows.length === 0) break
      yield rows
    }
    await sql`close backup`.execute(trx)
  },

  // As pg_restore does: each foreign key is checked once, when all rows are in.
  async fill(trx, insertAll) {
    const keys = await rowsOf(
      trx,
      sql`
        select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
        from pg_constraint where contype = 'f' and connamespace = ${ownSchema}`
    )
    for (const { drop } of keys) await sql.raw(drop).execute(trx)
    await insertAll()
    for (const { add } of keys) await sql.raw(add).execute(trx)
    await catchUpSequences(trx)
  },
}

export const engineOf = ({ engine }) => ({ sqlite, postgres })[engine]

// In the order of their creation, so that a row follows those it refers to.
export const dataTables = async (trx) =>
  (await rowsOf(trx, engineOf(trx).tablesInOrder))
    .map(({ name }) => name)
    .filter(
      (name) => !name.startsWith('kysely_') && !searchTables.includes(name)
    )
