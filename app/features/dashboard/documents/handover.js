import { reasonText } from '#rules/presses.js'
import { t } from '../../../contexts/language'
import { issueStatusLook, issueTitle, severityLook } from '../../issues/looks'
import { pressStatusLook } from '../../presses/looks'
import { plantTime } from './cells'
import { linkTo, outputByLine, outputColumns, pressRow } from './rows'

const withStatus = (statusLook) => ({ statusLook, status: statusLook.label })

const stopTable = ({ stops, next }) => ({
  title: t('handover.stops'),
  columns: [
    'press',
    'stoppedSeconds',
    'reason',
    'status',
    'startedAt',
    'endedAt',
  ],
  rows: stops.map((stop) => {
    const look = pressStatusLook(stop.status)
    const label = stop.endedAt
      ? look.label
      : t(next ? 'handover.handedOver' : 'handover.ongoing', {
          status: look.label,
        })
    return {
      ...pressRow(stop),
      ...withStatus({ ...look, label }),
      reason: reasonText(t, stop.reasonCode, stop.reason),
    }
  }),
  none: t('handover.noStops'),
})

const changeTable = ({ bladderChanges }) => ({
  title: t('handover.changes'),
  columns: ['press', 'changedAt', 'bladderOutCode', 'bladderInCode', 'reason'],
  rows: bladderChanges.map((change) => ({
    ...pressRow(change),
    reason: [
      change.bladderOutTo && t(`bladderStates.${change.bladderOutTo}`),
      reasonText(t, change.bladderOutReasonCode, change.bladderOutReason),
    ]
      .filter(Boolean)
      .join(' · '),
  })),
  none: t('handover.noChanges'),
})

const dueTable = ({ bladdersDue }) => ({
  title: t('handover.due'),
  columns: ['press', 'bladder', 'curesLeft', 'dueAt', 'size'],
  rows: (bladdersDue ?? []).map(({ pressCode, bladder, curesLeft, dueAt }) => ({
    press: pressCode,
    bladder: bladder.code,
    size: bladder.size,
    curesLeft,
    dueAt,
    link: linkTo('Bladder', bladder.id),
  })),
  none: t(bladdersDue ? 'handover.noneDue' : 'handover.tooOldForDue'),
})

// A colleague's issue may come with no id and no description, and then opens its press.
const issueTable = ({ openIssues, totals }) => ({
  title:
    openIssues.length < totals.openIssues
      ? t('handover.mostUrgentIssues', { rows: openIssues.length })
      : t('handover.issues'),
  columns: ['issue', 'severity', 'description', 'status', 'capturedAt'],
  rows: openIssues.map(({ pressId, pressCode, issue }) => ({
    ...withStatus(issueStatusLook(issue.status)),
    issue: issueTitle({ ...issue, pressCode }),
    badge: severityLook(issue.severity),
    severity: severityLook(issue.severity).label,
    description: issue.description,
    capturedAt: issue.capturedAt,
    link: linkTo('Issue', issue.id) ?? linkTo('Press', pressId),
  })),
  none: t('handover.noIssues'),
})

export function shiftHours({ scope, shift, next }) {
  const [from, to] = [shift.from, shift.to].map(
    (time) => plantTime(time, scope).clock
  )
  return t(next ? 'handover.hours' : 'handover.hoursSoFar', { from, to })
}

export const handoverDocument = (handover) => ({
  name: 'handover',
  title: t('handover.title'),
  subtitle: shiftHours(handover),
  shift: handover.shift,
  scope: handover.scope,
  takenAt: handover.takenAt,
  totals: handover.totals,
  figures: [...outputColumns, 'openIssues'],
  tables: [
    stopTable(handover),
    changeTable(handover),
    dueTable(handover),
    issueTable(handover),
    outputByLine(handover.byLine),
  ],
})
