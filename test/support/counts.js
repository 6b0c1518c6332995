import { randomUUID } from 'node:crypto'
import { range } from 'es-toolkit'
import { toThousandths } from '#rules/quantities.js'
import { DAY } from '#rules/time.js'
import { insertRows } from '#server/db/insertRows.js'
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

function storedLine(sessionId, user, productId, index) {
  const [clientId, qty] = [randomUUID(), 48 + (index % 5)]
  return {
    id: randomUUID(),
    clientId,
    sessionId,
    productId,
    entries: JSON.stringify([{ clientId, qty, userName: user.displayName }]),
    removed: 0,
    countedQty: toThousandths(qty),
    expectedQty: toThousandths(50),
    levelAfter: toThousandths(qty),
    scannedBy: user.id,
    scannedAt: Date.now(),
    revision: index + 1,
  }
}

// Opens a count of a new location with `parts` products, and counts the first `lines` of them.
export async function openLongCount(
  { db, admin },
  supervisor,
  { lines, parts = lines }
) {
  const store = await admin.ok.post('/locations', {
    code: 'PARTS',
    name: 'Parts store',
  })
  const productIds = await stockParts(db, store.id, parts)
  const { id } = await supervisor.ok.post('/count-sessions', {
    locationId: store.id,
  })
  await db.write(async (trx) => {
    const rows = productIds
      .slice(0, lines)
      .map((productId, index) => storedLine(id, supervisor, productId, index))
    await insertRows(trx, 'countLines', rows)
    await trx
      .updateTable('countSessions')
      .set({ revision: lines, lineCount: lines })
      .where('id', '=', id)
      .execute()
  })
  return {
    id,
    path: `/count-sessions/${id}`,
    uncounted: productIds.slice(lines),
  }
}

// As a handheld does it: the scanner types the code, and its keys the quantity.
export async function scanAndType({ page }, code, qty) {
  for (const [field, text] of [
    ['Code', code],
    ['Quantity', String(qty)],
  ]) {
    await page.waitForFunction(
      (label) => document.activeElement.ariaLabel === label,
      field
    )
    await page.keyboard.insertText(text)
    await page.keyboard.press('Enter')
  }
}
