import { useNavigation, useRoute } from '@react-navigation/native'
import CardList from '../../components/CardList'
import Choices from '../../components/Choices'
import FloatingButton from '../../components/FloatingButton'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import LeaveCard from './LeaveCard'
import useLeaveMessages from './useLeaveMessages'

export default function LeavePane() {
  const navigation = useNavigation()
  const { params } = useRoute()
  const receives = useMay('leave.receive')
  const box = receives && params?.box !== 'sent' ? 'received' : 'sent'
  const { query, messages } = useLeaveMessages(box)
  return (
    <>
      <CardList
        query={query}
        items={messages}
        keyExtractor={(message) => message.id ?? message.clientId}
        renderItem={({ item }) => (
          <LeaveCard message={item} isReceived={box === 'received'} />
        )}
        header={
          receives && (
            <Choices
              columns={2}
              label={t('panes.leave')}
              options={['received', 'sent'].map((value) => ({
                value,
                label: t(`leave.${value}.name`),
              }))}
              value={box}
              onChange={(value) =>
                navigation.setParams({ pane: 'leave', box: value })
              }
            />
          )
        }
        empty={{
          icon: 'calendar-outline',
          title: t('leave.emptyTitle'),
          message: t(`leave.${box}.emptyMessage`),
        }}
      />
      <FloatingButton
        label={t('leave.write')}
        onPress={() => navigation.navigate('NewLeaveMessage')}
      />
    </>
  )
}
