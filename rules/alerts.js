import { reasonText } from './presses.js'

const supervisors = () => ['supervisor']
const onPress = (key, { pressCode }) => (pressCode ? `${key}OnPress` : key)

// One row for each type of alert.
//   roles: who gets it. Without it, the caller names the reader.
//   includesActor: the person who caused it gets it too.
//   wording: its title and body, from its stored params.
export const alertTypes = {
  issue_new: {
    roles: supervisors,
    wording: (t, params) => ({
      title: t(onPress('alertText.issueNew', params), {
        ...params,
        issue: t(`alertText.issueOfSeverity.${params.severity}`),
      }),
      body: params.excerpt,
    }),
  },
  issue_update: {
    wording: (t, params) => ({
      title: t(onPress(`alertText.${params.status}`, params), params),
      body: [params.actorName, params.note].filter(Boolean).join(': '),
    }),
  },
  press_down: {
    roles: supervisors,
    wording: (t, params) => ({
      title: t(`alertText.${params.status}`, params),
      body: reasonText(t, params.reasonCode, params.reason),
    }),
  },
  bladder_due: {
    roles: ({ wear }) =>
      wear === 'over' ? ['technician', 'supervisor'] : ['technician'],
    includesActor: true,
    wording: (t, params) => ({
      title: t(`alertText.bladder.${params.wear}`, params),
      body: t('alertText.bladder.body', params),
    }),
  },
  low_stock: {
    roles: () => ['manager'],
    includesActor: true,
    wording: (t, params) => ({
      title: t('alertText.lowStock.title', params),
      body: t('alertText.lowStock.body', params),
    }),
  },
  count_submitted: {
    roles: supervisors,
    wording: (t, params) => ({
      title: t('alertText.countSubmitted.title'),
      body: t('alertText.countSubmitted.body', params),
    }),
  },
}

export const alertText = (t, { type, params }) =>
  alertTypes[type].wording(t, params)

// `staff` are the active users who might get it, as `{ id, role }`.
export function alertReaders(type, { params, actorId, readerId }, staff) {
  const { roles, includesActor } = alertTypes[type]
  const others = staff.filter(({ id }) => includesActor || id !== actorId)
  if (!roles) return others.filter(({ id }) => id === readerId)
  const hasSupervisor = others.some(({ role }) => role === 'supervisor')
  const wanted = roles(params).map((role) =>
    role === 'supervisor' && !hasSupervisor ? 'manager' : role
  )
  return others.filter(({ role }) => wanted.includes(role))
}
