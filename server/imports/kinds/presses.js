import { newPressInput } from '#rules/schemas/presses.js'
import { selectPresses } from '../../presses/records.js'
import { insertPress, updatePress } from '../../presses/savePress.js'
import { compareRecords } from '../planning/compareRecords.js'
import { lookUpBy } from '../planning/lookUp.js'
import { saveEach } from '../planning/saveInParts.js'

export const pressesByCode = async (db) =>
  lookUpBy('code', await selectPresses(db).execute())

export default async function planPresses(db, records, job) {
  const { created, updated } = compareRecords(records, job, {
    key: 'code',
    storedOf: await pressesByCode(db),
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
