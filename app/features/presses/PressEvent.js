import { reasonText } from '#rules/presses.js'
import TimelineStep from '../../components/TimelineStep'
import { t } from '../../contexts/language'
import IssueEvent from '../issues/IssueEvent'
import { pressStatusLook } from './looks'

function removalLine(edit) {
  const reason = reasonText(t, edit.bladderOutReasonCode, edit.bladderOutReason)
  const removal = t(`presses.events.${edit.bladderOutTo}`, {
    code: edit.bladderOutCode,
  })
  return reason ? `${removal} (${reason})` : removal
}

function swapTitle({ bladderInId, bladderOutId }) {
  if (!bladderOutId) return t('presses.events.onlyIn')
  return t(bladderInId ? 'presses.events.swap' : 'presses.events.onlyOut')
}

// One entry of a press's timeline: an `edit` or an `issue`.
export default function PressEvent({ edit, issue, isLast }) {
  if (issue) return <IssueEvent issue={issue} isLast={isLast} />

  const isOnlySwap =
    edit.fromStatus === edit.toStatus && (edit.bladderInId || edit.bladderOutId)
  const { label, ...look } = pressStatusLook(
    isOnlySwap ? 'bladder_change' : edit.toStatus
  )
  return (
    <TimelineStep
      {...look}
      title={isOnlySwap ? swapTitle(edit) : label}
      lines={[
        !isOnlySwap && reasonText(t, edit.reasonCode, edit.reason),
        edit.bladderOutId && removalLine(edit),
        edit.bladderInId &&
          t('presses.events.installed', { code: edit.bladderInCode }),
      ]}
      facts={[edit.userName]}
      at={edit.at}
      isLast={isLast}
    />
  )
}
