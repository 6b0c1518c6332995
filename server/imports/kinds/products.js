import { fromThousandths } from '#rules/quantities.js'
import { newProductInput } from '#rules/schemas/stock.js'
import { productsByCode } from '../../stock/byCode.js'
import { barcodeClashes, saveProducts } from '../../stock/saveProducts.js'
import { auditUpdates } from '../planning/auditUpdates.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'
import { saveInParts } from '../planning/saveInParts.js'

const asProduct = (row) =>
  row && { ...row, minLevel: fromThousandths(row.minLevel) }

export default async function planProducts(db, records, job) {
  const rowOf = await productsByCode(db, valuesIn(records, 'code'))
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: (code) => asProduct(rowOf(code)),
    schema: newProductInput,
  })
  const changes = [...updated, ...created]
  for (const { index, error } of await barcodeClashes(db, aftersOf(changes))) {
    job.problems.addRefusal(changes[index].row, 'barcode', error)
  }

  // The changed ones go first and together, as they may give up or swap barcodes.
  async function save(trx) {
    await saveProducts(trx, aftersOf(updated))
    await auditUpdates(trx, job, 'product', updated)
    await saveInParts(aftersOf(created), job, (part) => saveProducts(trx, part))
  }
  return { created, updated, save }
}
