import { useMutation } from '@tanstack/react-query'
import Button from '../../components/Button'
import { t } from '../../contexts/language'
import { toastError } from '../../services/toast'
import advanceIssue from '../issues/advanceIssue'
import { markRead } from './readMarks'

export default function AcknowledgeButton({ alert, style }) {
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => advanceIssue(alert.refId, 'acknowledge'),
    onSuccess: () => markRead(alert),
    onError: toastError,
  })
  if (isSuccess) return null
  return (
    <Button
      compact
      icon="checkmark"
      label={t('issues.actions.acknowledge')}
      busy={isPending}
      onPress={() => mutate()}
      style={style}
    />
  )
}
