import { partition } from 'es-toolkit'
import { partsOf } from '../../bulk/parts.js'
import { aftersOf } from './compareRecords.js'
import { lookUpBy } from './lookUp.js'

const USERS_PER_PART = 100

// A supervisor is one of the file's users, or of those `stored`.
function withSupervisors(stored, changes) {
  const memberOf = lookUpBy('employeeNo', [...stored, ...aftersOf(changes)])
  return changes.map(({ before, after }) => {
    const number = after.supervisorEmployeeNo ?? null
    const supervisorId =
      number === (before?.supervisorEmployeeNo ?? null)
        ? before?.supervisorId
        : number && memberOf(number).id
    // A user may have chosen another language since the file was compared.
    return { before, after: { ...after, supervisorId, language: undefined } }
  })
}

const changesAccess = ({ before, after }) =>
  before && (before.role !== after.role || before.active !== after.active)

// The first part holds the supervisors, who may refer to each other, and the
// admins, so that the plant is never without one. Changes of access come next.
export function userParts(admin, stored, asked) {
  const changes = withSupervisors(stored, asked)
  const supervisorIds = new Set(changes.map(({ after }) => after.supervisorId))
  const [first, others] = partition(
    changes,
    ({ after }) => after.role === 'admin' || supervisorIds.has(after.id)
  )
  const inOrder = [...first, ...partition(others, changesAccess).flat()]
  const size = Math.max(first.length, USERS_PER_PART)
  return [
    ...partsOf('users', inOrder.slice(0, size), { admin }, size),
    ...partsOf('users', inOrder.slice(size), { admin }, USERS_PER_PART),
  ]
}
