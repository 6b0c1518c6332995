import { insertRows } from '../db/insertRows.js'

export const appendToLedger = (trx, rows) =>
  insertRows(
    trx,
    'cureLedger',
    rows.map((row) => ({
      kind: row.kind,
      pressId: row.pressId ?? null,
      bladderId: row.bladderId ?? null,
      at: row.at,
      count: row.count,
      defects: row.defects ?? 0,
      clientId: row.clientId ?? null,
      userId: row.userId ?? null,
      reason: row.reason ?? null,
    }))
  )
