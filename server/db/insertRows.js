import { chunk, difference, pick, uniq } from 'es-toolkit'
import { sql } from 'kysely'
import { ROWS_PER_STATEMENT } from './given.js'

const jsonForms = {
  sqlite: {
    pack: (columns, row) => columns.map((name) => row[name]),
    value: (_name, at) => sql.raw(`value ->> ${at}`),
    // Without a "where", SQLite reads "on conflict" as part of a join.
    source: (_table, json) => sql`jsonb_each(${json}) where true`,
  },
  postgres: {
    pack: (columns, row) => pick(row, columns),
    value: (name) => sql.id(name),
    source: (table, json) =>
      sql`json_populate_recordset(null::${sql.id(table)}, ${json})`,
  },
}

// Rows as they travel to the database: their `columns`, or else all their fields.
export function packRows(db, rows, columns = uniq(rows.flatMap(Object.keys))) {
  const packed = rows.map((row) => jsonForms[db.engine].pack(columns, row))
  const parts = chunk(packed, ROWS_PER_STATEMENT)
  return { columns, parts: parts.map((part) => JSON.stringify(part)) }
}

// Each row also gets the values in `shared`. A stored row with the same values in
// the `unique` columns is overwritten, or gets `merge(stored, given)` in each other
// column.
export async function insertPacked(trx, table, packed, options) {
  const { shared = {}, unique, merge = (_stored, given) => given } = options
  const { value, source } = jsonForms[trx.engine]
  const columns = [...packed.columns, ...Object.keys(shared)]
  const values = [...packed.columns.map(value), ...Object.values(shared)]
  let insert = trx.insertInto(table).columns(columns)
  if (unique) {
    const merged = difference(columns, unique).map((name) => [
      name,
      merge(sql.id(table, name), sql.id('excluded', name)),
    ])
    insert = insert.onConflict((clash) =>
      clash.columns(unique).doUpdateSet(Object.fromEntries(merged))
    )
  }
  for (const json of packed.parts) {
    const rows = sql`select ${sql.join(values)} from ${source(table, json)}`
    await insert.expression(rows).execute()
  }
}

// Inserts any number of rows. It takes the options of both of the above.
export const insertRows = (trx, table, rows, options = {}) =>
  insertPacked(trx, table, packRows(trx, rows, options.columns), options)
