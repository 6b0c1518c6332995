import { useMutation } from '@tanstack/react-query'
import useAnswer from '../../hooks/useAnswer'
import useNow from '../../hooks/useNow'
import { api } from '../../services/api'
import { queryClient, storeAnswer } from '../../services/queryClient'
import { toastError } from '../../services/toast'

const PATH = '/me/alert-settings'

export async function saveAlertSettings(changes) {
  const settings = await api.patch(PATH, changes)
  await queryClient.cancelQueries({ queryKey: [PATH] })
  queryClient.setQueryData([PATH], settings)
  await storeAnswer([PATH])
}

export default function useAlertSettings() {
  const query = useAnswer(PATH, null, { meta: { isBackground: true } })
  const until = query.data?.offShiftUntil
  const now = useNow()
  const { mutate } = useMutation({
    mutationFn: saveAlertSettings,
    onError: toastError,
  })
  return {
    query,
    lines: query.data?.lines,
    offShiftUntil: Date.parse(until) > now ? until : null,
    endOffShift: () => mutate({ offShiftUntil: null }),
  }
}
