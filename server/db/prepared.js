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

export const preparedInsert = (table, columns) =>
  prepared((db) =>
    db
      .insertInto(table)
      .values(Object.fromEntries(columns.map((name) => [name, slot(name)])))
  )
