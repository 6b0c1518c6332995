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

// Inserts any number of rows: their `columns`, or else all their fields, and the
// values in `shared`. A stored row with the same values in the `unique` columns is
// overwritten, or gets `merge(stored, given)` in each other column.
export async function insertRows(trx, table, rows, options = {}) {
  const { shared = {}, unique, merge = (_stored, given) => given } = options
  const own = options.columns ?? uniq(rows.flatMap(Object.keys))
  const { pack, value, source } = jsonForms[trx.engine]
  const columns = [...own, ...Object.keys(shared)]
  const values = [...own.map(value), ...Object.values(shared)]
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
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const json = JSON.stringify(some.map((row) => pack(own, row)))
    const given = sql`select ${sql.join(values)} from ${source(table, json)}`
    await insert.expression(given).execute()
  }
}
