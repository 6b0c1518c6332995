import Button from '../../components/Button'
import { t } from '../../contexts/language'
import { markAllRead } from './readMarks'
import useUnreadAlerts from './useUnreadAlerts'

export default function MarkAllButton() {
  const { count, newestSeq } = useUnreadAlerts()
  if (count === 0) return null
  return (
    <Button
      kind="link"
      label={t('alerts.markAll')}
      onPress={() => markAllRead(newestSeq)}
    />
  )
}
