import { identityKey } from '#rules/text.js'
import { overTexts } from '../db/given.js'

// Gives a function from any of `codes`, however typed, to its stored row.
const lookUpIn = (table, columns) => async (db, codes) => {
  const rows = await overTexts(db, codes.map(identityKey), (keys) =>
    db
      .selectFrom(table)
      .select(['id', 'code', 'codeKey', 'name', 'retired', ...columns])
      .where('codeKey', 'in', keys)
  )
  const byKey = new Map(rows.map((row) => [row.codeKey, row]))
  return (code) => byKey.get(identityKey(code))
}

export const productsByCode = lookUpIn('products', [
  'barcode',
  'unit',
  'minLevel',
])
export const locationsByCode = lookUpIn('locations', [])
