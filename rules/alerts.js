import { leaveDates } from './leave.js'
import { may } from './permissions.js'
import { reasonText } from './presses.js'
import { identityKey } from './text.js'
import { numberText } from './text.js'
import { SECOND } from './time.js'

// The badge counts no further.
export const UNREAD_COUNT_LIMIT = 100
// How often a quiet event stream shows that it is still open.
export const HEARTBEAT_EVERY = 10 * SECOND

const supervisors = () => ['supervisor']
const onPress = (key, { pressCode }) => (pressCode ? `${key}OnPress` : key)
const urgentIf = (isUrgent) => (isUrgent ? 'urgent' : 'normal')

// One row for each type of alert.
//   topic: the filter that lists it.
//   roles: who gets it. Without it, the caller names the reader.
//   permission: what its reader needs to go on seeing it, if more than alerts.
//   includesActor: the person who caused it gets it too.
//   tone: "urgent", "quiet" or, without it, "normal".
//   insists: no setting silences it.
//   followUps: the `followUpSteps` that are taken while nobody answers.
//   wording: its title and body, from its stored params.
export const alertTypes = {
  issue_new: {
    topic: 'issues',
    roles: supervisors,
    permission: 'issues.readAll',
    tone: ({ severity }) => urgentIf(['high', 'critical'].includes(severity)),
    followUps: ({ severity }) =>
      severity === 'critical' ? ['mail', 'managers', 'executives'] : [],
    wording: (t, params) => ({
      title: t(onPress('alertText.issueNew', params), {
        ...params,
        issue: t(`alertText.issueOfSeverity.${params.severity}`),
      }),
      body: params.excerpt,
    }),
  },
  issue_escalated: {
    topic: 'issues',
    roles: ({ role }) => [role],
    permission: 'issues.readAll',
    tone: () => 'urgent',
    insists: true,
    wording: (t, params) => ({
      title: t(onPress('alertText.escalated', params), params),
      body: t('alertText.escalatedBody', params),
    }),
  },
  issue_update: {
    topic: 'issues',
    wording: (t, params) => ({
      title: t(onPress(`alertText.${params.status}`, params), params),
      body: [params.actorName, params.note].filter(Boolean).join(': '),
    }),
  },
  press_down: {
    topic: 'presses',
    roles: supervisors,
    tone: ({ status }) => urgentIf(status === 'down'),
    followUps: ({ status }) => (status === 'down' ? ['mail'] : []),
    wording: (t, params) => ({
      title: t(`alertText.${params.status}`, params),
      body: reasonText(t, params.reasonCode, params.reason),
    }),
  },
  bladder_due: {
    topic: 'presses',
    roles: ({ wear }) =>
      wear === 'over' ? ['technician', 'supervisor'] : ['technician'],
    includesActor: true,
    tone: ({ wear }) => (wear === 'over' ? 'normal' : 'quiet'),
    wording: (t, params) => ({
      title: t(`alertText.bladder.${params.wear}`, params),
      body: t('alertText.bladder.body', params),
    }),
  },
  low_stock: {
    topic: 'stock',
    roles: () => ['manager'],
    includesActor: true,
    wording: (t, params, language) => ({
      title: t('alertText.lowStock.title', params),
      body: t('alertText.lowStock.body', {
        ...params,
        qty: numberText(params.qty, language),
        minLevel: numberText(params.minLevel, language),
      }),
    }),
  },
  count_submitted: {
    topic: 'stock',
    roles: supervisors,
    wording: (t, params) => ({
      title: t('alertText.countSubmitted.title'),
      body: t('alertText.countSubmitted.body', params),
    }),
  },
  // The message's own text may be private, and a notification shows on a locked phone.
  leave_message: {
    topic: 'leave',
    permission: 'leave.receive',
    wording: (t, params, language) => ({
      title: t('alertText.leaveMessage', params),
      body: leaveDates(t, language, params),
    }),
  },
}

export const alertTopics = [
  ...new Set(Object.values(alertTypes).map(({ topic }) => topic)),
]

export const typesOfTopic = (topic) =>
  Object.keys(alertTypes).filter((type) => alertTypes[type].topic === topic)

// An alert quotes its record, so it goes out of sight when a new role may not read that.
export const alertTypesHiddenFrom = (user) =>
  Object.keys(alertTypes).filter(
    (type) => !may(user, alertTypes[type].permission ?? 'alerts.read')
  )

// A step with a `role` escalates to it. The other one mails the alert to its readers.
export const followUpSteps = {
  mail: { afterSeconds: (plant) => plant.mailAfterSeconds },
  managers: {
    role: 'manager',
    afterSeconds: (plant) => plant.escalateAfterSeconds[0],
  },
  executives: {
    role: 'executive',
    afterSeconds: (plant) => plant.escalateAfterSeconds[1],
  },
}

export const alertText = (t, { type, params }, language) =>
  alertTypes[type].wording(t, params, language)

export const alertTone = ({ type, params }) =>
  alertTypes[type]?.tone?.(params) ?? 'normal'

// Whether its reader's settings hold back its notification and mail. No lines means all of them.
export function isSilenced({ type, params, createdAt }, settings) {
  if (alertTypes[type].insists) return false
  const { lines, offShiftUntil } = settings
  const isOnOtherLine =
    lines.length > 0 &&
    Boolean(params.line) &&
    !lines.map(identityKey).includes(identityKey(params.line))
  return isOnOtherLine || createdAt < (offShiftUntil ?? 0)
}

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
