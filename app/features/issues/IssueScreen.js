import { actionsOn } from '#rules/issues.js'
import LoadState from '../../components/LoadState'
import RefreshFailure from '../../components/RefreshFailure'
import Screen from '../../components/Screen'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import useAnswer from '../../hooks/useAnswer'
import IssueActions from './IssueActions'
import IssueDetails from './IssueDetails'

export default function IssueScreen({ route }) {
  const query = useAnswer(`/issues/${route.params.id}`, null, {
    refetchInterval: REFRESH_EVERY,
  })
  const issue = query.data
  const hasActions =
    useMay('issues.review') && issue && actionsOn(issue).length > 0
  return (
    <Screen
      scroll
      title={t(issue ? `issues.ofCategory.${issue.category}` : 'issues.issue')}
      footer={hasActions && <IssueActions issue={issue} />}>
      <RefreshFailure query={query} />
      {issue ? <IssueDetails issue={issue} /> : <LoadState query={query} />}
    </Screen>
  )
}
