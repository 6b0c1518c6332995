import { refusal } from '#rules/errors.js'
import { canSupervise } from '#rules/permissions.js'
import { identityKey } from '#rules/text.js'
import { aftersOf } from './compareRecords.js'
import { lookUpBy } from './lookUp.js'
import { repeatChecker } from './repeats.js'

const isActiveAdmin = (user) => user?.role === 'admin' && user.active

// What saving one user enforces, judged by the staff as the whole file would leave it.
export function checkUsers(stored, changes, problems) {
  const replaced = new Set(changes.map(({ before }) => before))
  const staff = [
    ...stored.filter((user) => !replaced.has(user)),
    ...aftersOf(changes),
  ]
  const holderOf = lookUpBy('employeeNo', stored)
  const memberOf = lookUpBy('employeeNo', staff)
  const isFirst = repeatChecker(problems, 'employeeNo')
  const keepsAnAdmin = staff.some(isActiveAdmin)

  for (const { row, before, after } of changes) {
    const refuse = (column, code) =>
      problems.addRefusal(row, column, refusal(code))
    const holder = holderOf(after.employeeNo)
    if (holder && holder !== before) refuse('employeeNo', 'employee_no_taken')
    else isFirst(row, identityKey(after.employeeNo), after.employeeNo)
    if (!keepsAnAdmin && isActiveAdmin(before))
      refuse(after.active ? 'role' : 'active', 'last_admin')

    const column = 'supervisorEmployeeNo'
    const value = after[column]
    if (!value || value === before?.[column]) continue
    const supervisor = memberOf(value)
    if (!supervisor) problems.add(row, column, 'unknown_supervisor', { value })
    else if (supervisor === after) refuse(column, 'own_supervisor')
    else if (!canSupervise(supervisor)) refuse(column, 'not_a_supervisor')
  }
}
