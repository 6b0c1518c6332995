import { zipObject } from 'es-toolkit'
import { SqliteDialect, SqliteQueryCompiler } from 'kysely'
import { LRUCache } from 'lru-cache'

// The driver makes a row's object several times slower than JavaScript does.
function withQuickRows(statement) {
  if (!statement.reader) return statement
  statement.raw()
  let names = []
  function toRow(values) {
    if (names.length !== values.length)
      names = statement.columns().map(({ name }) => name)
    return zipObject(names, values)
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values)
    },
  }
}

// SQLite prepares a statement anew on each run if its limit is a bare parameter.
class Compiler extends SqliteQueryCompiler {
  visitLimit(node) {
    const { value } = node.limit
    if (Number.isInteger(value)) return this.append(`limit ${value}`)
    super.visitLimit(node)
    this.append(' + 0')
  }
}

// Kysely's dialect, but that each statement is prepared only once.
export class PreparedSqliteDialect extends SqliteDialect {
  constructor(connection) {
    const statements = new LRUCache({
      max: 400,
      maxSize: 400_000,
      sizeCalculation: (_statement, text) => text.length,
      memoMethod: (text) => withQuickRows(connection.prepare(text)),
    })
    const prepare = (text) => statements.memo(text)
    super({ database: { prepare, close() {} } })
    // For hot queries, which would otherwise pay for Kysely's chain of promises.
    this.rowsAtOnce = ({ sql, parameters }) => {
      const statement = prepare(sql)
      if (statement.reader) return statement.all(parameters)
      statement.run(parameters)
      return []
    }
  }

  createQueryCompiler() {
    return new Compiler()
  }
}
