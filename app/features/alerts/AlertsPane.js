import CardList from '../../components/CardList'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import AlertCard from './AlertCard'
import AlertFilters from './AlertFilters'
import SilenceNotice from './SilenceNotice'
import useAlerts from './useAlerts'

export default function AlertsPane() {
  const { query, rows, now, filter, setFilter } = useAlerts()
  const showAll = { label: t('alerts.showAll'), onPress: () => setFilter(null) }
  const emptyStates = {
    all: {
      icon: 'notifications-outline',
      title: t('alerts.emptyTitle'),
      message: t('alerts.emptyMessage'),
    },
    unread: {
      icon: 'checkmark-done',
      title: t('alerts.allRead'),
      action: showAll,
    },
    topic: {
      icon: 'funnel-outline',
      title: t('alerts.noMatch'),
      action: showAll,
    },
  }
  return (
    <CardList
      query={query}
      items={rows}
      getItemType={(row) => (row.heading ? 'heading' : 'alert')}
      renderItem={({ item }) =>
        item.heading ? (
          <Section title={item.heading} />
        ) : (
          <AlertCard alert={item} now={now} />
        )
      }
      header={
        <>
          <AlertFilters value={filter} onChange={setFilter} />
          <SilenceNotice />
        </>
      }
      empty={emptyStates[filter ?? 'all'] ?? emptyStates.topic}
    />
  )
}
