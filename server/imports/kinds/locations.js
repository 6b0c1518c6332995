import { newLocationInput } from '#rules/schemas/stock.js'
import { locationsByCode } from '../../stock/byCode.js'
import { saveLocations } from '../../stock/locations.js'
import { auditUpdates } from '../planning/auditUpdates.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'

export default async function planLocations(db, records, job) {
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: await locationsByCode(db, valuesIn(records, 'code')),
    schema: newLocationInput,
  })

  async function save(trx) {
    await saveLocations(trx, aftersOf([...updated, ...created]))
    await auditUpdates(trx, job, 'location', updated)
  }
  return { created, updated, save, savedBy: 'writeStock' }
}
