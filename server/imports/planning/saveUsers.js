import { asNewUsers, writeUsers } from '../../accounts/saveUser.js'
import { aftersOf } from './compareRecords.js'
import { lookUpBy } from './lookUp.js'

// A supervisor is one of the file's users, or of those `stored`.
export async function saveUsers(trx, admin, { stored, updated, created }) {
  const added = await asNewUsers(trx, aftersOf(created))
  const changes = [...updated, ...added.map((after) => ({ after }))]
  const memberOf = lookUpBy('employeeNo', [...stored, ...aftersOf(changes)])

  function withSupervisor({ before, after }) {
    const number = after.supervisorEmployeeNo ?? null
    const supervisorId =
      number === (before?.supervisorEmployeeNo ?? null)
        ? before?.supervisorId
        : number && memberOf(number).id
    // A user may have chosen another language since the file was compared.
    return { before, after: { ...after, supervisorId, language: undefined } }
  }
  await writeUsers(trx, admin, changes.map(withSupervisor))
}
