import LoadState from '../../components/LoadState'
import RefreshFailure from '../../components/RefreshFailure'
import SaveButton from '../../components/SaveButton'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import { useUser } from '../../contexts/session'
import useAnswer from '../../hooks/useAnswer'
import useForm from '../../hooks/useForm'
import { api } from '../../services/api'
import { queryClient, refresh } from '../../services/queryClient'
import LeaveDetails from './LeaveDetails'

export default function LeaveMessageScreen({ route }) {
  const path = `/leave-messages/${route.params.id}`
  const query = useAnswer(path)
  const message = query.data
  const isReceived = message?.supervisorId === useUser().id
  const form = useForm({
    defaults: {},
    async save() {
      queryClient.setQueryData(
        [path],
        await api.post(`/leave-messages/${message.id}/read`)
      )
      refresh('/leave-messages', '/alerts')
    },
  })
  return (
    <Screen
      scroll
      title={t('leave.title')}
      footer={
        isReceived &&
        !message.readAt && (
          <SaveButton
            form={form}
            icon="checkmark-done"
            label={t('leave.markRead')}
          />
        )
      }>
      <RefreshFailure query={query} />
      {message ? (
        <LeaveDetails message={message} isReceived={isReceived} />
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  )
}
