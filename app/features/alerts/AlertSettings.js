import { useState } from 'react'
import Card from '../../components/Card'
import IconButton from '../../components/IconButton'
import Row from '../../components/Row'
import Section from '../../components/Section'
import SwitchRow from '../../components/SwitchRow'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import { openSystemSettings } from '../../services/systemSettings'
import { colors } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import { formatMoment } from '../../utils/format'
import MyLinesSheet from './MyLinesSheet'
import OffShiftSheet from './OffShiftSheet'
import useAlertSettings from './useAlertSettings'
import useNotificationPermission from './useNotificationPermission'

function PermissionRow() {
  const { permission, turnOn } = useNotificationPermission()
  const state =
    permission === 'off' && !openSystemSettings ? 'offInBrowser' : permission
  return (
    <Row
      icon={
        permission === 'on'
          ? 'notifications-outline'
          : 'notifications-off-outline'
      }
      title={t('alertSettings.notifications')}
      caption={state && t(`alertSettings.permission.${state}`)}
      onPress={
        permission === 'unasked' ? turnOn : (openSystemSettings ?? undefined)
      }
    />
  )
}

function SilenceRows() {
  const { query, lines, offShiftUntil, endOffShift } = useAlertSettings()
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  if (!query.data) {
    return (
      <Row
        icon="moon-outline"
        title={`${t('alertSettings.myLines')} · ${t('alertSettings.offShift')}`}
        caption={query.error ? errorText(query.error) : t('common.loading')}
        trailing={
          query.error && (
            <IconButton
              icon="refresh"
              color={colors.actionText}
              label={t('common.retry')}
              onPress={() => query.refetch()}
            />
          )
        }
      />
    )
  }
  return (
    <>
      <Row
        icon="grid-outline"
        title={t('alertSettings.myLines')}
        caption={lines.join(', ') || t('alertSettings.allLines')}
        onPress={() => setSheet('lines')}
      />
      <SwitchRow
        icon="moon-outline"
        title={t('alertSettings.offShift')}
        caption={
          offShiftUntil
            ? t('alertSettings.silentUntil', {
                time: formatMoment(offShiftUntil),
              })
            : t('alertSettings.offShiftCaption')
        }
        value={Boolean(offShiftUntil)}
        onChange={(isOff) => (isOff ? setSheet('offShift') : endOffShift())}
      />
      {sheet === 'lines' && <MyLinesSheet saved={lines} onClose={close} />}
      {sheet === 'offShift' && <OffShiftSheet onClose={close} />}
    </>
  )
}

// An executive gets only escalations, which nothing silences.
export default function AlertSettings() {
  const worksOnTheFloor = useMay('issues.report')
  if (!useMay('alerts.read')) return null
  return (
    <Section title={t('tabs.Alerts')}>
      <Card>
        <PermissionRow />
        {worksOnTheFloor && <SilenceRows />}
      </Card>
    </Section>
  )
}
