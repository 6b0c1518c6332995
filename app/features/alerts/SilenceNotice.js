import Button from '../../components/Button'
import Card from '../../components/Card'
import Row from '../../components/Row'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import useAlertSettings from './useAlertSettings'
import useNotificationPermission from './useNotificationPermission'

const Reminder = ({ action, ...row }) => (
  <Card>
    <Row
      iconColor={colors.amber}
      trailing={<Button kind="link" {...action} />}
      {...row}
    />
  </Card>
)

// Says why the phone is not ringing, where one tap would change that.
export default function SilenceNotice() {
  const { offShiftUntil, endOffShift } = useAlertSettings()
  const { permission, turnOn } = useNotificationPermission()
  if (offShiftUntil) {
    return (
      <Reminder
        icon="moon"
        title={t('alertSettings.offShift')}
        caption={t('alertSettings.silentUntil', {
          time: formatMoment(offShiftUntil),
        })}
        action={{ label: t('alertSettings.back'), onPress: endOffShift }}
      />
    )
  }
  if (permission !== 'unasked') return null
  return (
    <Reminder
      icon="notifications-off-outline"
      title={t('alertSettings.notificationsOff')}
      action={{ label: t('alertSettings.turnOn'), onPress: turnOn }}
    />
  )
}
