import Text from '../../components/Text'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { formatClock } from '../../utils/format'
import useDashboard from './useDashboard'

// Offline, the sync strip says how old the figures are.
export default function UpdatedAt() {
  const { data } = useDashboard()
  const isOnline = useIsOnline()
  if (!data || !isOnline) return null
  return (
    <Text variant="caption">
      {t('dashboard.updated', { time: formatClock(data.takenAt) })}
    </Text>
  )
}
