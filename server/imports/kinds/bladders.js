import { pick } from 'es-toolkit'
import { refusal } from '#rules/errors.js'
import { pressEditProblem } from '#rules/presses.js'
import { code } from '#rules/schemas/fields.js'
import { newBladderInput } from '#rules/schemas/presses.js'
import { identityKey } from '#rules/text.js'
import { partsOf } from '../../bulk/parts.js'
import { overTexts } from '../../db/given.js'
import { newId } from '../../db/ids.js'
import { exportQueries } from '../exports/queries.js'
import { compareRecords, valuesIn } from '../planning/compareRecords.js'
import { lookUpBy, reportingUnknown } from '../planning/lookUp.js'
import { repeatChecker } from '../planning/repeats.js'
import { pressesByCode } from './presses.js'

const INSTALLS_PER_PART = 4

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

// Gives a `{ pressId, bladderId }` for each new bladder that names its press.
async function checkedInstalls(db, created, problems) {
  const asking = created.filter(({ after }) => after.pressCode)
  const pressOf = reportingUnknown(
    await pressesByCode(
      db,
      asking.map(({ after }) => after.pressCode)
    ),
    problems,
    'pressCode',
    'unknown_press'
  )
  const isFirst = repeatChecker(problems, 'pressCode')
  return asking.flatMap(({ row, after }) => {
    const press = pressOf(row, after.pressCode)
    if (!press || !isFirst(row, press.id, press.code)) return []
    const edit = { status: press.status, bladderInId: after.id }
    const problem = pressEditProblem(press, edit, { ...after, state: 'stock' })
    if (problem)
      problems.addRefusal(row, 'pressCode', refusal(problem.code, problem))
    return { pressId: press.id, bladderId: after.id }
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
  for (const { after } of created) after.id = newId()
  const installs = await checkedInstalls(db, created, problems)

  // The floor may have filled one of the presses meanwhile.
  async function accept(trx) {
    await checkedInstalls(trx, created, problems)
    problems.refuseIfAny()
  }
  const toParts = () => [
    ...partsOf('bladders', [...updated, ...created], { admin }),
    ...partsOf(
      'installs',
      installs,
      { admin, at: Date.now() },
      INSTALLS_PER_PART
    ),
  ]
  return { created, updated, accept, toParts }
}
