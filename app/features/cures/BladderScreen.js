import { View } from 'react-native'
import Button from '../../components/Button'
import List from '../../components/List'
import LoadState from '../../components/LoadState'
import { withFailureOf } from '../../components/RefreshFailure'
import Screen from '../../components/Screen'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import useAnswer from '../../hooks/useAnswer'
import usePages from '../../hooks/usePages'
import { refresh } from '../../services/queryClient'
import { layout } from '../../styles/theme'
import IssueEvent from '../issues/IssueEvent'
import BladderOverview from './BladderOverview'

const keptFresh = { refetchInterval: REFRESH_EVERY }

export default function BladderScreen({ navigation, route }) {
  const path = `/bladders/${route.params.id}`
  const record = useAnswer(path, null, keptFresh)
  const history = useAnswer(`${path}/history`, null, keptFresh)
  const issues = usePages(`${path}/issues`)
  const mayEdit = useMay('presses.edit')
  const mayReport = useMay('issues.report')
  const bladder = record.data

  if (!bladder) {
    return (
      <Screen title={t('bladder.title')}>
        <LoadState
          query={{ error: record.error, refetch: () => refresh(path) }}
        />
      </Screen>
    )
  }

  const { pressId } = bladder
  const actions = (
    <View style={layout.row}>
      {mayEdit && (
        <Button
          kind="outline"
          label={t('bladder.change')}
          style={layout.half}
          onPress={() => navigation.navigate('EditPress', { id: pressId })}
        />
      )}
      <Button
        label={t('issues.report')}
        style={layout.half}
        onPress={() => navigation.navigate('ReportIssue', { pressId })}
      />
    </View>
  )

  return (
    <Screen
      title={t('bladder.named', { code: bladder.code })}
      footer={mayReport && pressId && actions}>
      <List
        query={{
          ...withFailureOf(record, issues),
          refetch: () => refresh(path),
        }}
        keyExtractor={(_issue, index) => String(index)}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <IssueEvent issue={item} isLast={index === issues.data.length - 1} />
        )}
        header={<BladderOverview bladder={bladder} history={history} />}
        empty={{
          icon: 'checkmark-circle-outline',
          title: t('bladder.noIssues'),
        }}
      />
    </Screen>
  )
}
