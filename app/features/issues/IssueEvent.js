import { useNavigation } from '@react-navigation/native'
import { excerptOf } from '#rules/text.js'
import TimelineStep from '../../components/TimelineStep'
import { t } from '../../contexts/language'
import { issueTitle, severityLook } from './looks'

// An issue in the history of a press or a bladder. A colleague's has no id or text.
export default function IssueEvent({ issue, isLast }) {
  const navigation = useNavigation()
  const { id, category, description } = issue
  const severity = severityLook(issue.severity)
  return (
    <TimelineStep
      icon="warning"
      color={severity.color}
      title={`${issueTitle({ category })} · ${severity.label}`}
      lines={[description && excerptOf(description)]}
      facts={[t(`issueStatuses.${issue.status}`), issue.reporterName]}
      at={issue.capturedAt}
      isLast={isLast}
      onPress={id && (() => navigation.navigate('Issue', { id }))}
    />
  )
}
