import { newPressInput } from '#rules/schemas/presses.js'
import { identityKey } from '#rules/text.js'
import { partsOf } from '../../bulk/parts.js'
import { overTexts } from '../../db/given.js'
import { selectPresses, toPress } from '../../presses/records.js'
import { compareRecords, valuesIn } from '../planning/compareRecords.js'
import { lookUpBy } from '../planning/lookUp.js'

export async function pressesByCode(db, codes) {
  const rows = await overTexts(db, codes.map(identityKey), (keys) =>
    selectPresses(db).where('presses.codeKey', 'in', keys)
  )
  return lookUpBy('code', rows.map(toPress))
}

export default async function planPresses(db, records, job) {
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: await pressesByCode(db, valuesIn(records, 'code')),
    schema: newPressInput,
  })

  const { admin } = job
  const toParts = () => partsOf('presses', [...updated, ...created], { admin })
  return { created, updated, toParts }
}
