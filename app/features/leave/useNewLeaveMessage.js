import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { newLeaveInput } from '#rules/schemas/leave.js'
import { t } from '../../contexts/language'
import { useUser } from '../../contexts/session'
import useForm from '../../hooks/useForm'
import useLeaveGuard from '../../hooks/useLeaveGuard'
import { plantNow } from '../../services/clock'
import { outbox, useOutbox } from '../../services/outbox'
import { toast } from '../../services/toast'
import { probeServer } from '../../services/watchConnection'
import { dateOf } from '../../utils/dateOf'

function firstDraft(outboxId) {
  const today = dateOf(plantNow())
  const refused = useOutbox.getState().items.find(({ id }) => id === outboxId)
  return (
    refused?.body ?? {
      clientId: randomUUID(),
      fromDate: today,
      toDate: today,
      text: '',
    }
  )
}

// With `outboxId`, it mends a message that was refused.
export default function useNewLeaveMessage(outboxId) {
  const navigation = useNavigation()
  const { supervisorName } = useUser()
  const [defaults] = useState(() => firstDraft(outboxId))

  // The supervisor may have changed since the user's record was read.
  useEffect(() => void probeServer(), [])

  const form = useForm({
    defaults,
    schema: newLeaveInput,
    async save(body) {
      await outbox().add({
        id: body.clientId,
        kind: 'leave',
        path: '/leave-messages',
        body,
      })
      toast(t('leave.saved'))
      navigation.popTo('Home', { pane: 'leave', box: 'sent' })
    },
  })
  useLeaveGuard(form)

  // The last day follows a first day that passes it.
  function setFirstDay(fromDate) {
    const { toDate } = form.values
    form.set({ fromDate, toDate: toDate < fromDate ? fromDate : toDate })
  }

  return { form, supervisorName, setFirstDay }
}
