import { sql } from 'kysely'

// A table in one order. A place in it is `{ key, seq }`, of which a list may use only one.
function listOf(name, table, id, columns) {
  const by = Object.values(columns)
  const here = sql`(${sql.join(by.map(sql.ref))})`
  const at = (place) =>
    sql`(${sql.join(Object.keys(columns).map((part) => place[part]))})`
  return {
    name,
    table,
    id,
    by,
    placeOf: (row) => ({
      key: row[columns.key] ?? '',
      seq: row[columns.seq] ?? 0,
    }),
    between: (first, end) =>
      sql`${here} >= ${at(first)} and ${here} < ${at(end)}`,
  }
}

// The lists that are cut into sections. SQLite has none of productsByAge, as its
// index of products is in that order.
export const lists = Object.fromEntries(
  [
    ['productsByCode', 'products', 'seq', { key: 'sortKey', seq: 'seq' }],
    ['productsByName', 'products', 'seq', { key: 'nameKey', seq: 'seq' }],
    ['productsByAge', 'products', 'seq', { seq: 'seq' }],
    ['auditLog', 'auditLog', 'seq', { seq: 'seq' }],
    ['bladders', 'bladders', 'id', { key: 'codeKey' }],
  ].map((list) => [list[0], listOf(...list)])
)
