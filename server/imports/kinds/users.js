import * as z from 'zod'
import { refusal } from '#rules/errors.js'
import { newUserInput } from '#rules/schemas/accounts.js'
import { code } from '#rules/schemas/fields.js'
import { toUser } from '../../accounts/records.js'
import { mailCode } from '../../accounts/oneTimeCodes.js'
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

const readUsers = async (db) =>
  (await exportQueries.users(db).execute()).map(toUser)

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
  const stored = await readUsers(db)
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
    await saveUsers(trx, changes, job)
    if (!options.invite) return
    for (const user of waitingForInvitation(records, await readUsers(trx))) {
      await mailCode(trx, settings, 'invitation', user)
    }
  }
  const waiting = waitingForInvitation(records, [
    ...stored,
    ...aftersOf(changes),
  ])
  const notes = settings.smtpUrl ? { invitations: waiting.length } : {}
  return { created, updated, notes, save }
}
