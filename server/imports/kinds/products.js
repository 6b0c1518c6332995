import { fromThousandths } from '#rules/quantities.js'
import { newProductInput } from '#rules/schemas/stock.js'
import { partsOf } from '../../bulk/parts.js'
import { workOff } from '../../search/backlogs.js'
import { productsByCode } from '../../stock/byCode.js'
import {
  PRODUCTS_PER_STEP,
  unindexedProducts,
} from '../../stock/indexProducts.js'
import { barcodeClashes } from '../../stock/saveProducts.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'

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

  const toParts = () => partsOf('products', changes, { admin: job.admin })
  const tidy = (db) =>
    workOff(db, [unindexedProducts], (steps) => {
      const done = Math.min(steps * PRODUCTS_PER_STEP, changes.length)
      job.progress('indexing', done, changes.length)
    })
  return { created, updated, toParts, tidy }
}
