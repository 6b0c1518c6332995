import Text from '../../components/Text'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { formatClock } from '../../utils/format'
import useDashboard from './useDashboard'

// Offline, the sync strip says how old the figures are.
export default function UpdatedAt() {
  const { data, dataUpdatedAt } = useDashboard()
  const isOnline = useIsOnline()
  if (!data || !isOnline) return null
  // An unchanged answer keeps the time at which it was first taken.
  const confirmedAt = dataUpdatedAt || data.takenAt
  return (
    <Text variant="caption">
      {t('dashboard.updated', { time: formatClock(confirmedAt) })}
    </Text>
  )
}
