import { installObstacle } from './bladders.js'

export const pressStatuses = [
  'running',
  'idle',
  'down',
  'bladder_change',
  'maintenance',
]

export const downReasons = [
  'bladder_leak',
  'steam_leak',
  'low_platen_temperature',
  'stuck_steam_trap',
  'vacuum_fault',
  'loader_jam',
  'hydraulic_leak',
]

export const needsReason = (status) =>
  status === 'down' || status === 'maintenance'

export const movesBladder = (edit) =>
  Boolean(edit.bladderOut || edit.bladderInId)

// A press that keeps its status keeps its reason too, unless the edit gives another.
export function reasonAfter(press, edit) {
  const givesReason = edit.reasonCode || edit.statusReason?.trim()
  const source = givesReason || edit.status !== press.status ? edit : press
  return {
    reasonCode: source.reasonCode ?? null,
    statusReason: source.statusReason?.trim() || null,
  }
}

export const bladderIdAfter = (press, edit) =>
  edit.bladderInId ?? (edit.bladderOut ? null : press.installedBladderId)

function bladderInProblem(press, edit, incoming) {
  if (!incoming) return 'unknown_bladder'
  if (press.installedBladderId && !edit.bladderOut) return 'press_occupied'
  return installObstacle(incoming)
}

// Gives the first broken rule as `{ code, field, params }`, or null.
// `incoming` is the bladder that `edit.bladderInId` names.
export function pressEditProblem(press, edit, incoming) {
  const problem = (code, field) => ({
    code,
    field,
    params: { press: press.code, bladder: incoming?.code },
  })
  if (press.retired) return problem('press_retired', 'status')
  if (edit.bladderOut && !press.installedBladderId) {
    return problem('no_bladder_to_remove', 'bladderOut')
  }
  const obstacle = edit.bladderInId && bladderInProblem(press, edit, incoming)
  if (obstacle) return problem(obstacle, 'bladderInId')
  const consistent = [
    undefined,
    press.installedBladderId,
    bladderIdAfter(press, edit),
  ]
  if (!consistent.includes(edit.installedBladderId)) {
    return problem('bladder_needs_swap', 'installedBladderId')
  }
  if (edit.status === 'running' && !bladderIdAfter(press, edit)) {
    return problem('running_needs_bladder', 'status')
  }
  const { reasonCode, statusReason } = reasonAfter(press, edit)
  if (needsReason(edit.status) && !reasonCode && !statusReason) {
    return problem('reason_required', 'statusReason')
  }
  return null
}

// A reason is a code, free text, or both.
export const reasonText = (t, code, text) =>
  [code && t(`reasons.${code}`), text].filter(Boolean).join(': ')
