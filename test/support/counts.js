import { randomUUID } from 'node:crypto'
import { range } from 'es-toolkit'
import { toThousandths } from '#rules/quantities.js'
import { DAY } from '#rules/time.js'
import { postEntries } from '#server/stock/postEntries.js'
import { saveProducts } from '#server/stock/saveProducts.js'

export const anEntry = (productId, countedQty, fields) => ({
  clientId: randomUUID(),
  productId,
  countedQty,
  ...fields,
})

// Adds the products PART-1, PART-2 and so on, with 50 of each in the location. Gives their ids.
export const stockParts = (db, locationId, count) =>
  db.write(async (trx) => {
    const ids = await saveProducts(
      trx,
      range(1, count + 1).map((number) => ({
        code: `PART-${number}`,
        name: `Spare part ${number}`,
        unit: 'pcs',
        minLevel: 0,
      }))
    )
    const at = Date.now() - DAY
    const level = { kind: 'import', locationId, qty: toThousandths(50), at }
    await postEntries(
      trx,
      ids.map((productId) => ({ ...level, productId }))
    )
    return ids
  })
