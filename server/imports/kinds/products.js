import { once } from 'es-toolkit'
import { fromThousandths } from '#rules/quantities.js'
import { newProductInput } from '#rules/schemas/stock.js'
import { productsByCode } from '../../stock/byCode.js'
import { indexerOf } from '../../stock/indexProducts.js'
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

  const indexer = indexerOf(db)
  const prepare = once(() => draftProducts(db, aftersOf(changes)))

  // The changed ones go first and together, as they may give up or swap barcodes.
  async function save(trx) {
    const drafts = await prepare()
    await indexer.untidily(trx, async () => {
      await saveDrafts(trx, drafts.slice(0, updated.length))
      await saveInParts(drafts.slice(updated.length), job, (part) =>
        saveDrafts(trx, part)
      )
    })
    await auditUpdates(trx, job, 'product', updated)
  }
  return { created, updated, prepare, save, tidy: indexer.tidy }
}
