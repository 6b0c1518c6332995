import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import LoadState from '../../components/LoadState'
import RefreshFailure from '../../components/RefreshFailure'
import Row from '../../components/Row'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import KpiCards from './KpiCards'
import MissingSources from './MissingSources'
import Charts from './charts/Charts'
import FilterBar from './filters/FilterBar'
import useDashboard from './useDashboard'
import useLastSnapshot from './useLastSnapshot'

export default function DashboardPane() {
  const navigation = useNavigation()
  const query = useDashboard()
  const { data, isPlaceholderData } = query
  const [isPulled, setIsPulled] = useState(false)
  useLastSnapshot(query)

  function pull() {
    setIsPulled(true)
    query.refetch().then(() => setIsPulled(false))
  }

  return (
    <ScrollView
      contentContainerStyle={[layout.widePage, styles.page]}
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={pull} />
      }>
      <FilterBar query={query} />
      <RefreshFailure query={query} />
      {data ? (
        <View
          aria-busy={isPlaceholderData}
          style={[styles.figures, isPlaceholderData && styles.outgoing]}>
          <KpiCards dashboard={data} />
          {data.recorded.cures && <Charts dashboard={data} />}
          <MissingSources recorded={data.recorded} />
        </View>
      ) : (
        <LoadState query={query} />
      )}
      <Card style={layout.rows}>
        <Row
          icon="document-text-outline"
          iconColor={colors.actionText}
          title={t('dashboard.reportsLink')}
          onPress={() => navigation.navigate('Reports')}
        />
      </Card>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { gap: 10, paddingTop: space.md },
  figures: { gap: 10 },
  outgoing: { opacity: 0.4 },
})
