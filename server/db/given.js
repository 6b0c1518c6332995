import { chunk, mapValues } from 'es-toolkit'
import { sql } from 'kysely'

export const ROWS_PER_STATEMENT = 5000
const unpack = {
  sqlite: (json) => sql`jsonb_each(${json})`,
  // Without the limit PostgreSQL plans for 100 rows, also when there is one.
  postgres: (json, count) => sql`jsonb_array_elements(${json}) limit ${count}`,
}

// Tables named "given" that hold the rows, some thousands each, with the columns and SQL
// types of `types`. Each travels as one JSON value, so the SQL is short and always the same.
export function givenTables(db, types, rows) {
  const names = Object.keys(types)
  const columns = sql.raw(
    names
      .map((name, at) => `cast(value ->> ${at} as ${types[name]}) as "${name}"`)
      .join(', ')
  )
  return chunk(rows, ROWS_PER_STATEMENT).map((part) => {
    const json = JSON.stringify(
      part.map((row) => names.map((name) => row[name]))
    )
    const source = unpack[db.engine](json, part.length)
    return sql`(select ${columns} from ${source})`.as('given')
  })
}

// Runs `build(given)` over each such table, and joins the answers.
export async function overRows(db, types, rows, build) {
  const answers = []
  for (const given of givenTables(db, types, rows))
    answers.push(await build(given).execute())
  return answers.flat()
}

// The same for plain texts. `build` gets a subquery to use with "in".
export const overTexts = (db, texts, build) =>
  overRows(
    db,
    { text: 'text' },
    [...new Set(texts)].map((text) => ({ text })),
    (given) => build(db.selectFrom(given).select('given.text'))
  )

// Selects from `given` and `table`, in an order that makes SQLite look each
// given row up in the table's index, and never the other way round.
export const fromGiven = (db, given, table) =>
  db.selectFrom(given).crossJoin(table)

// Sets the other columns of `types` in each row of `table` that has a given `id`.
export function updateRows(trx, table, types, rows) {
  const values = mapValues(types, (_type, name) => sql.id('given', name))
  return overRows(trx, { id: 'text', ...types }, rows, (given) =>
    trx
      .updateTable(table)
      .from(given)
      .set(values)
      .whereRef(`${table}.id`, '=', 'given.id')
  )
}
