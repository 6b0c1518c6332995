import { newPressInput } from '#rules/schemas/presses.js'
import { identityKey } from '#rules/text.js'
import { overTexts } from '../../db/given.js'
import { selectPresses } from '../../presses/records.js'
import { insertPress, updatePress } from '../../presses/savePress.js'
import { compareRecords, valuesIn } from '../planning/compareRecords.js'
import { lookUpBy } from '../planning/lookUp.js'
import { saveEach } from '../planning/saveInParts.js'

export const pressesByCode = async (db, codes) =>
  lookUpBy(
    'code',
    await overTexts(db, codes.map(identityKey), (keys) =>
      selectPresses(db).where('presses.codeKey', 'in', keys)
    )
  )

export default async function planPresses(db, records, job) {
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: await pressesByCode(db, valuesIn(records, 'code')),
    schema: newPressInput,
  })

  const save = (trx) =>
    saveEach([...updated, ...created], job, ({ before, after }) =>
      before
        ? updatePress(trx, job.admin, before.id, { line: after.line })
        : insertPress(trx, job.admin, after)
    )
  return { created, updated, save }
}
