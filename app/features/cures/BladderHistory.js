import { useNavigation } from '@react-navigation/native'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Row from '../../components/Row'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { formatMoment, formatNumber, formatSigned } from '../../utils/format'

const stayText = ({ installedAt, removedAt }) =>
  removedAt
    ? `${formatMoment(installedAt)} – ${formatMoment(removedAt)}`
    : t('bladder.since', { time: formatMoment(installedAt) })

const adjustmentText = ({ reason, userName, at }) =>
  [reason, userName, formatMoment(at)].filter(Boolean).join(' · ')

// The figures at the right add up to the bladder's count.
export default function BladderHistory({ stints, adjustments }) {
  const navigation = useNavigation()
  return (
    <Card>
      {stints.length === 0 && (
        <Text color={colors.muted}>{t('bladder.neverInstalled')}</Text>
      )}
      {stints.map((stint, index) => (
        <Row
          key={index}
          icon="disc-outline"
          title={t('presses.named', { code: stint.pressCode })}
          caption={stayText(stint)}
          trailing={
            <>
              <Text variant="code">{formatNumber(stint.cures)}</Text>
              <Icon name="chevron-forward" color={colors.muted} />
            </>
          }
          onPress={() => navigation.navigate('Press', { id: stint.pressId })}
        />
      ))}
      {adjustments.map((adjustment, index) => (
        <Row
          key={index}
          icon="create-outline"
          title={t(`bladder.adjustments.${adjustment.kind}`)}
          caption={adjustmentText(adjustment)}
          trailing={
            <Text variant="code">{formatSigned(adjustment.count)}</Text>
          }
        />
      ))}
    </Card>
  )
}
