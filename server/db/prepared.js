import { chunk, memoize, range } from 'es-toolkit'
import { sql } from 'kysely'

class Slot {
  constructor(name) {
    this.name = name
  }
}

const slot = (name) => sql.val(new Slot(name))

// Builds a hot query's SQL once for each engine:
//   const byId = prepared((db, slot) => db.selectFrom('t').selectAll().where('id', '=', slot('id')))
//   const [row] = await byId(db, { id })
export function prepared(build) {
  const compiled = {}
  return async (db, values) => {
    const query = (compiled[db.engine] ??= build(db, slot).compile(db))
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter
    )
    return (await db.executeQuery({ ...query, parameters })).rows
  }
}

const ROWS_PER_INSERT = 50

// Gives `insert(trx, ...rows)`. Rows share a statement, as each is a round trip to PostgreSQL.
export function preparedInsert(table, columns) {
  const slotsOf = (row) =>
    Object.fromEntries(
      columns.map((name, index) => [name, slot(row * columns.length + index)])
    )
  const insertOf = memoize((count) =>
    prepared((db) => db.insertInto(table).values(range(count).map(slotsOf)))
  )

  return async (trx, ...rows) => {
    for (const part of chunk(rows, ROWS_PER_INSERT)) {
      const values = part.flatMap((row) => columns.map((name) => row[name]))
      await insertOf(part.length)(trx, values)
    }
  }
}
