import { once } from 'es-toolkit'
import { fromThousandths } from '#rules/quantities.js'
import { newProductInput } from '#rules/schemas/stock.js'
import { workOff } from '../../search/backlogs.js'
import { productsByCode } from '../../stock/byCode.js'
import {
  PRODUCTS_PER_STEP,
  unindexedProducts,
} from '../../stock/indexProducts.js'
import {
  barcodeClashes,
  draftProducts,
  saveDrafts,
} from '../../stock/saveProducts.js'
import { auditUpdates } from '../planning/auditUpdates.js'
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

  const prepare = once(() => draftProducts(db, aftersOf(changes)))

  async function save(trx) {
    const drafts = await prepare()
    const onSaved = (done) => job.progress('saving', done, changes.length)
    await saveDrafts(trx, drafts, onSaved)
    await auditUpdates(trx, job, 'product', updated)
  }

  const tidy = (db) =>
    workOff(db, [unindexedProducts], (steps) => {
      const done = Math.min(steps * PRODUCTS_PER_STEP, changes.length)
      job.progress('indexing', done, changes.length)
    })
  return { created, updated, prepare, save, tidy, savedBy: 'writeStock' }
}
