import { useEffect } from 'react'
import { View } from 'react-native'
import Button from '../../components/Button'
import List from '../../components/List'
import LoadState from '../../components/LoadState'
import { withFailureOf } from '../../components/RefreshFailure'
import Screen from '../../components/Screen'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import usePages from '../../hooks/usePages'
import { layout } from '../../styles/theme'
import PressEvent from './PressEvent'
import PressOverview from './PressOverview'
import usePress from './usePress'

export default function PressScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const { press, query } = usePress(id)
  const timeline = usePages(
    `/presses/${id}/timeline`,
    { limit: 20 },
    { refetchInterval: REFRESH_EVERY }
  )
  const mayEdit = useMay('presses.edit')
  const mayReport = useMay('issues.report')

  const { refetch } = timeline
  useEffect(
    () => void refetch({ cancelRefetch: false }),
    [refetch, press?.updatedAt]
  )

  if (!press) {
    return (
      <Screen title={t('presses.press')}>
        <LoadState query={query} />
      </Screen>
    )
  }

  const actions = (
    <View style={layout.row}>
      {mayEdit && (
        <Button
          kind="outline"
          label={t('presses.editStatus')}
          style={layout.half}
          onPress={() => navigation.navigate('EditPress', { id })}
        />
      )}
      <Button
        label={t('issues.report')}
        style={layout.half}
        onPress={() => navigation.navigate('ReportIssue', { pressId: id })}
      />
    </View>
  )

  return (
    <Screen
      title={t('presses.named', { code: press.code })}
      footer={mayReport && !press.retired && actions}>
      <List
        query={withFailureOf(query, timeline)}
        keyExtractor={(_entry, index) => String(index)}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <PressEvent {...item} isLast={index === timeline.data.length - 1} />
        )}
        header={<PressOverview press={press} />}
        empty={{
          icon: 'time-outline',
          title: t('presses.noHistory'),
          message: t('presses.noHistoryHelp'),
        }}
      />
    </Screen>
  )
}
