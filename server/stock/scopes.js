import { sql } from 'kysely'
import { productColumns } from './records.js'

const SMALL_SCOPE = 1000

export const searchedColumns = [
  ...productColumns,
  ...['seq', 'codeKey', 'barcodeKey', 'sortKey', 'nameKey', 'searchText'],
]

export const scopes = {
  current: sql`retired = 0`,
  retired: sql`retired = 1`,
  low: sql`"lowSince" is not null`,
}

const inScope = (db, scope) => db.selectFrom('products').where(scopes[scope])

export const selectScope = (db, scope) =>
  inScope(db, scope).select(searchedColumns)

// When few products are low or retired, an index would pass over all the others
// to find them. So these few are read through.
export async function isSmall(db, scope) {
  if (scope === 'current') return false
  const members = inScope(db, scope).select('seq')
  return !(await members.limit(1).offset(SMALL_SCOPE).executeTakeFirst())
}
