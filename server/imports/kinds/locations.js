import { newLocationInput } from '#rules/schemas/stock.js'
import { partsOf } from '../../bulk/parts.js'
import { locationsByCode } from '../../stock/byCode.js'
import { resendParts } from '../../stock/resendProducts.js'
import { compareRecords, valuesIn } from '../planning/compareRecords.js'

export default async function planLocations(db, records, job) {
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: await locationsByCode(db, valuesIn(records, 'code')),
    schema: newLocationInput,
  })

  const toParts = async () => [
    ...partsOf('locations', [...updated, ...created], { admin: job.admin }),
    ...(await resendParts(
      db,
      updated.map(({ before }) => before.id)
    )),
  ]
  return { created, updated, toParts }
}
