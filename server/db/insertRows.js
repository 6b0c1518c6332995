import { chunk, difference, pick, uniq } from 'es-toolkit'
import { sql } from 'kysely'
import { ROWS_PER_STATEMENT } from './given.js'

const selectFromJson = {
  // Without a "where", SQLite reads "on conflict" as part of a join.
  sqlite(_table, columns, rows) {
    const values = sql.raw(columns.map((_name, at) => `value ->> ${at}`).join())
    const lists = rows.map((row) => columns.map((name) => row[name]))
    return sql`select ${values} from jsonb_each(${JSON.stringify(lists)}) where true`
  },
  postgres(table, columns, rows) {
    const json = JSON.stringify(rows.map((row) => pick(row, columns)))
    return sql`select ${sql.join(columns.map((name) => sql.id(name)))}
      from json_populate_recordset(null::${sql.id(table)}, ${json})`
  },
}

// Inserts any number of rows: their `columns`, or else all their fields. A stored
// row with the same values in the `unique` columns is overwritten, or gets
// `merge(stored, given)` in each other column. Gives the columns in `returning`.
export async function insertRows(trx, table, rows, options = {}) {
  const {
    columns = uniq(rows.flatMap(Object.keys)),
    unique,
    merge = (_stored, given) => given,
    returning,
  } = options
  let insert = trx.insertInto(table).columns(columns)
  if (returning) insert = insert.returning(returning)
  if (unique) {
    const merged = difference(columns, unique).map((name) => [
      name,
      merge(sql.id(table, name), sql.id('excluded', name)),
    ])
    insert = insert.onConflict((clash) =>
      clash.columns(unique).doUpdateSet(Object.fromEntries(merged))
    )
  }
  const answers = []
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) {
    const source = selectFromJson[trx.engine](table, columns, part)
    answers.push(await insert.expression(source).execute())
  }
  return answers.flat()
}
