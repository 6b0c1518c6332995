import Notice from '../../components/Notice'
import { t } from '../../contexts/language'
import { errorText } from '../../utils/errorText'
import { formatMoment } from '../../utils/format'

// Old figures must not pass for new ones when the server answers with a fault.
export default function RefreshFailure({ query: { data, error } }) {
  if (!data || !error?.status) return null
  return (
    <Notice
      kind="warning"
      title={t('dashboard.stale', { time: formatMoment(data.takenAt) })}
      message={errorText(error)}
    />
  )
}
