import { uniqBy } from 'es-toolkit'
import * as z from 'zod'
import { refusal } from '#rules/errors.js'
import { newUserInput } from '#rules/schemas/accounts.js'
import { code } from '#rules/schemas/fields.js'
import { identityKey } from '#rules/text.js'
import { toUser } from '../../accounts/records.js'
import { refuseFormerAdmin } from '../../accounts/refuseFormerAdmin.js'
import { partsOf } from '../../bulk/parts.js'
import { overTexts } from '../../db/given.js'
import { newId } from '../../db/ids.js'
import { exportQueries } from '../exports/queries.js'
import { checkUsers } from '../planning/checkUsers.js'
import {
  aftersOf,
  compareRecords,
  valuesIn,
} from '../planning/compareRecords.js'
import { lookUpBy } from '../planning/lookUp.js'
import { userParts } from '../planning/userParts.js'
import { awaitsInvitation } from '../saving/users.js'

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
  for (const { after } of created) after.id = newId()

  const waitingIds = valuesIn(records, 'email')
    .map(lookUpBy('email', [...stored, ...aftersOf(changes)]))
    .filter(awaitsInvitation)
    .map(({ id }) => id)
  const toParts = () => [
    ...userParts(job.admin, stored, changes),
    ...partsOf('invitations', options.invite ? waitingIds : [], {
      publicUrl: settings.publicUrl,
    }),
  ]
  const notes = settings.smtpUrl ? { invitations: waitingIds.length } : {}
  const accept = (trx) => refuseFormerAdmin(trx, job.admin)
  return { created, updated, notes, accept, toParts }
}
