import { fromGiven, overRows } from '../db/given.js'

export const momentOf = ({ pressId, at }) => `${pressId} ${at}`

// The ledger's rows of those `kinds` that share a press and a time with one of `entries`.
export function ledgerRowsAt(db, entries, kinds) {
  const moments = new Map(entries.map((entry) => [momentOf(entry), entry]))
  return overRows(
    db,
    { pressId: 'text', at: 'bigint' },
    [...moments.values()],
    (given) =>
      fromGiven(db, given, 'cureLedger')
        .whereRef('cureLedger.pressId', '=', 'given.pressId')
        .whereRef('cureLedger.at', '=', 'given.at')
        .where('kind', 'in', kinds)
        .selectAll('cureLedger')
  )
}
