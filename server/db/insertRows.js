import { chunk } from 'es-toolkit'

const ROWS_PER_STATEMENT = 250

// Inserts any number of rows. `finish` may add a clause to each statement.
export async function insertRows(trx, table, rows, finish = (query) => query) {
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) {
    await finish(trx.insertInto(table).values(part)).execute()
  }
}
