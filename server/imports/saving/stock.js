import { importColumns } from '#rules/imports.js'
import { recordChanges } from '../../audit/recordChange.js'
import { saveLocations } from '../../stock/locations.js'
import { saveProducts } from '../../stock/saveProducts.js'

// Saves each `{ before?, after }`. Only the changed records are audited one by one.
const importer =
  (save, kind, columns) =>
  async (trx, changes, { admin }) => {
    await save(
      trx,
      changes.map(({ after }) => after)
    )
    await recordChanges(
      trx,
      admin,
      changes
        .filter(({ before }) => before)
        .map(({ before, after }) => ({
          kind,
          label: after.code,
          before,
          after,
          fields: Object.keys(columns),
        }))
    )
  }

const { locations, products } = importColumns
export const importLocations = importer(saveLocations, 'location', locations)
export const importProducts = importer(saveProducts, 'product', products)
