import { useNavigation } from '@react-navigation/native'
import CardList from '../../components/CardList'
import FloatingButton from '../../components/FloatingButton'
import { t } from '../../contexts/language'
import IssueCard from './IssueCard'
import IssueFilters from './IssueFilters'
import useIssues from './useIssues'

export default function IssueListPane() {
  const navigation = useNavigation()
  const { query, issues, filters, filter, isFiltered, clearFilters } =
    useIssues()
  return (
    <>
      <CardList
        query={query}
        items={issues}
        keyExtractor={(issue) => issue.id ?? issue.clientId}
        renderItem={({ item }) => <IssueCard issue={item} />}
        header={<IssueFilters filters={filters} filter={filter} />}
        empty={
          isFiltered
            ? {
                icon: 'funnel-outline',
                title: t('issues.noMatch'),
                action: {
                  label: t('common.clearFilters'),
                  onPress: clearFilters,
                },
              }
            : {
                icon: 'checkmark-done',
                title: t('issues.emptyTitle'),
                message: t('issues.emptyMessage'),
              }
        }
      />
      <FloatingButton
        label={t('issues.report')}
        onPress={() => navigation.navigate('ReportIssue')}
      />
    </>
  )
}
