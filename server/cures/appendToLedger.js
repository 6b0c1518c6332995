import { insertRows } from '../db/insertRows.js'

export const appendToLedger = (trx, rows) =>
  insertRows(
    trx,
    'cureLedger',
    rows.map((row) => ({
      kind: row.kind,
      pressId: row.pressId,
      bladderId: row.bladderId,
      at: row.at,
      count: row.count,
      defects: row.defects ?? 0,
      clientId: row.clientId,
      userId: row.userId,
      reason: row.reason,
    }))
  )
