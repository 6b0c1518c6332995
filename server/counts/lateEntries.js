import { sql } from 'kysely'
import { fromThousandths } from '#rules/quantities.js'
import { matching } from '../db/filters.js'
import { againstBooks, productColumns, toLine } from './lines.js'

const asLine = ({ userName, ...row }) => ({
  ...row,
  revision: 0,
  entries: JSON.stringify([
    { clientId: row.clientId, qty: fromThousandths(row.countedQty), userName },
  ]),
})

// The entries that came after the count had ended, each as a line of its own.
export async function readLateEntries(
  db,
  session,
  { clientId, scannedBy } = {}
) {
  const rows = await db
    .selectFrom('countEntries')
    .leftJoin('products', 'products.id', 'productId')
    .leftJoin('users', 'users.id', 'scannedBy')
    .selectAll('countEntries')
    .select([...productColumns, 'displayName as userName'])
    .where('late', '=', sql.lit(1))
    .$call(matching({ sessionId: session.id, clientId, scannedBy }))
    .orderBy('countEntries.seq')
    .execute()
  return (await againstBooks(db, session, rows.map(asLine))).map(toLine)
}
