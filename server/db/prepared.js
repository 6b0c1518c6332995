import { chunk, memoize, range } from 'es-toolkit'
import { sql } from 'kysely'

class Slot {
  constructor(read) {
    this.read = read
  }
}

const slotFor = (read) => sql.val(new Slot(read))
const slot = (name) => slotFor((values) => values[name])

// Builds a hot query's SQL once for each engine:
//   const byId = prepared((db, slot) => db.selectFrom('t').selectAll().where('id', '=', slot('id')))
//   const [row] = await byId(db, { id })
export function prepared(build) {
  const compiled = {}
  return async (db, values) => {
    const query = { ...(compiled[db.engine] ??= build(db, slot).compile(db)) }
    query.parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? (parameter.read(values) ?? null) : parameter
    )
    return db.rowsAtOnce?.(query) ?? (await db.executeQuery(query)).rows
  }
}

const ROWS_PER_INSERT = 50

// Gives `insert(trx, ...rows)`. Rows share a statement, as each is a round trip to PostgreSQL.
export function preparedInsert(table, columns) {
  const slotsOf = (index) =>
    Object.fromEntries(
      columns.map((name) => [name, slotFor((rows) => rows[index][name])])
    )
  const insertOf = memoize((count) =>
    prepared((db) => db.insertInto(table).values(range(count).map(slotsOf)))
  )

  return async (trx, ...rows) => {
    for (const part of chunk(rows, ROWS_PER_INSERT))
      await insertOf(part.length)(trx, part)
  }
}
