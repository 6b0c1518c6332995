import { pick } from 'es-toolkit'
import { refusal } from '#rules/errors.js'
import { pressEditProblem } from '#rules/presses.js'
import { code } from '#rules/schemas/fields.js'
import { newBladderInput } from '#rules/schemas/presses.js'
import { identityKey } from '#rules/text.js'
import { insertBladders, updateBladders } from '../../bladders/saveBladder.js'
import { overTexts } from '../../db/given.js'
import { editPress } from '../../presses/editPress.js'
import { findPress } from '../../presses/records.js'
import { exportQueries } from '../exports/queries.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'
import { lookUpBy, reportingUnknown } from '../planning/lookUp.js'
import { repeatChecker } from '../planning/repeats.js'
import { saveInParts } from '../planning/saveInParts.js'
import { pressesByCode } from './presses.js'

const schema = newBladderInput.extend({ pressCode: code.optional() })
// A registered bladder's count and press follow the floor, not a file.
const changeable = ['code', 'size', 'cureLimit']

const bladdersByCode = async (db, codes) =>
  lookUpBy(
    'code',
    await overTexts(db, codes.map(identityKey), (keys) =>
      exportQueries
        .bladders(db)
        .clearOrderBy()
        .where('bladders.codeKey', 'in', keys)
    )
  )

function checkInstalls(created, presses, problems) {
  const pressOf = reportingUnknown(
    presses,
    problems,
    'pressCode',
    'unknown_press'
  )
  const isFirst = repeatChecker(problems, 'pressCode')
  for (const { row, after } of created) {
    const press = after.pressCode && pressOf(row, after.pressCode)
    if (!press || !isFirst(row, press.id, press.code)) continue
    const edit = { status: press.status, bladderInId: 'new' }
    const problem = pressEditProblem(press, edit, { ...after, state: 'stock' })
    if (problem)
      problems.addRefusal(row, 'pressCode', refusal(problem.code, problem))
  }
}

async function install(trx, admin, pressId, bladderInId) {
  const { status, updatedAt } = await findPress(trx, pressId)
  await editPress(trx, admin, pressId, {
    status,
    updatedAt: Date.parse(updatedAt),
    bladderInId,
  })
}

export default async function planBladders(db, records, job) {
  const { admin, problems } = job
  const storedOf = await bladdersByCode(db, valuesIn(records, 'code'))
  const applying = records.map(({ row, values }) => ({
    row,
    values: storedOf(values.code ?? '') ? pick(values, changeable) : values,
  }))
  const { created, updated } = compareRecords(applying, job, {
    key: 'code',
    caseless: ['code', 'size'],
    storedOf,
    schema,
  })
  const pressOf = await pressesByCode(db, valuesIn(applying, 'pressCode'))
  checkInstalls(created, pressOf, problems)

  async function save(trx) {
    await saveInParts(updated, job, (part) => updateBladders(trx, admin, part))
    const bladders = aftersOf(created)
    const ids = await insertBladders(trx, admin, bladders)
    for (const [index, { pressCode }] of bladders.entries()) {
      if (pressCode)
        await install(trx, admin, pressOf(pressCode).id, ids[index])
    }
  }
  return { created, updated, save }
}
