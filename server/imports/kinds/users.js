import { uniqBy } from 'es-toolkit'
import * as z from 'zod'
import { refusal } from '#rules/errors.js'
import { newUserInput } from '#rules/schemas/accounts.js'
import { code } from '#rules/schemas/fields.js'
import { identityKey } from '#rules/text.js'
import { toUser } from '../../accounts/records.js'
import { mailCode } from '../../accounts/oneTimeCodes.js'
import { overTexts } from '../../db/given.js'
import { exportQueries } from '../exports/queries.js'
import { checkUsers } from '../planning/checkUsers.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'
import { lookUpBy } from '../planning/lookUp.js'
import { saveUsers } from '../planning/saveUsers.js'

const schema = newUserInput
  .pick({ email: true, employeeNo: true, displayName: true, role: true })
  .extend({
    supervisorEmployeeNo: code.optional(),
    active: z.boolean().default(true),
  })

// Those that the file names in any way, and the admins, of whom one must stay.
async function readUsers(db, records) {
  const keysIn = (...fields) =>
    fields.flatMap((field) => valuesIn(records, field)).map(identityKey)
  const withAny = (column, values) =>
    overTexts(db, values, (wanted) =>
      exportQueries.users(db).clearOrderBy().where(column, 'in', wanted)
    )
  const numbers = keysIn('employeeNo', 'supervisorEmployeeNo')
  const rows = [
    ...(await withAny('emailKey', keysIn('email'))),
    ...(await withAny('users.employeeKey', numbers)),
    ...(await withAny('users.role', ['admin'])),
  ]
  return uniqBy(rows, ({ id }) => id).map(toUser)
}

// An empty cell must not bring back someone who was deactivated.
const withoutBlankActive = ({ row, values: { active, ...values } }) => ({
  row,
  values: active == null ? values : { ...values, active },
})

const waitingForInvitation = (records, users) =>
  valuesIn(records, 'email')
    .map(lookUpBy('email', users))
    .filter((user) => user?.active && !user.hasPassword)

export default async function planUsers(db, records, job) {
  const { options, settings, problems } = job
  if (options.invite && !settings.smtpUrl) throw refusal('mail_not_set')
  const stored = await readUsers(db, records)
  const { created, updated } = compareRecords(
    records.map(withoutBlankActive),
    job,
    {
      key: 'email',
      caseless: ['email', 'employeeNo', 'supervisorEmployeeNo'],
      storedOf: lookUpBy('email', stored),
      schema,
    }
  )
  problems.refuseIfAny()
  const changes = [...updated, ...created]
  checkUsers(stored, changes, problems)

  async function save(trx) {
    await saveUsers(trx, job.admin, { stored, updated, created })
    if (!options.invite) return
    const saved = await readUsers(trx, records)
    await mailCode(
      trx,
      settings,
      'invitation',
      ...waitingForInvitation(records, saved)
    )
  }
  const waiting = waitingForInvitation(records, [
    ...stored,
    ...aftersOf(changes),
  ])
  const notes = settings.smtpUrl ? { invitations: waiting.length } : {}
  return { created, updated, notes, save, savedBy: 'writeAlone' }
}
