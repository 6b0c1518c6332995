import { insertRows } from '../db/insertRows.js'
import { postEntries } from '../stock/postEntries.js'
import { againstBooks, checkpointOf, lineColumns, lineKey } from './lines.js'

// Those of `rows` whose figures differ from their `stored` ones.
export const unsettled = (stored, rows) =>
  rows.filter(
    (row, index) =>
      row.expectedQty !== stored[index].expectedQty ||
      row.levelAfter !== stored[index].levelAfter
  )

// Brings the lines' stored figures up to date with the books. If the count is
// `closed`, as `{ userId, at }`, it also posts them.
export async function settleLines(trx, seqs, { session, closed }) {
  const stored = await trx
    .selectFrom('countLines')
    .selectAll()
    .where('seq', 'in', seqs)
    .orderBy('revision')
    .execute()
  const rows = await againstBooks(trx, session, stored)
  await insertRows(trx, 'countLines', unsettled(stored, rows), {
    columns: lineColumns,
    unique: lineKey,
  })
  if (!closed) return
  const checkpoints = rows.map((row) => ({
    userId: closed.userId,
    ...checkpointOf(session, row),
  }))
  await postEntries(trx, checkpoints, closed.at)
}
