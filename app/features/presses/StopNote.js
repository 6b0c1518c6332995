import { reasonText } from '#rules/presses.js'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import { formatDuration } from '../../utils/format'

// How long a press has stood, and why.
export default function StopNote({ press }) {
  const duration = formatDuration(useNow() - Date.parse(press.statusSince))
  const reason = reasonText(t, press.reasonCode, press.statusReason)
  return (
    <Text variant="caption" numberOfLines={2}>
      {reason ? `${duration} · ${reason}` : duration}
    </Text>
  )
}
