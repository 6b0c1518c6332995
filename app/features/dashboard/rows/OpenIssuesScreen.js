import { unresolvedStatuses } from '#rules/issues.js'
import CardList from '../../../components/CardList'
import Screen from '../../../components/Screen'
import { REFRESH_EVERY } from '../../../config/settings'
import { t } from '../../../contexts/language'
import usePages from '../../../hooks/usePages'
import IssueCard from '../../issues/IssueCard'

const mostUrgentFirst = { status: unresolvedStatuses.join(), sort: 'urgent' }

export default function OpenIssuesScreen() {
  return (
    <Screen title={t('dashboard.kpis.openIssues')}>
      <CardList
        query={usePages('/issues', mostUrgentFirst, {
          refetchInterval: REFRESH_EVERY,
        })}
        renderItem={({ item }) => <IssueCard issue={item} />}
        empty={{
          icon: 'checkmark-done',
          title: t('dashboard.issues.none'),
          message: t('dashboard.issues.noneHelp'),
        }}
      />
    </Screen>
  )
}
