import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import Card from '../../components/Card'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, wearColors } from '../../styles/theme'
import { formatClock } from '../../utils/format'
import BladderFigures from '../presses/BladderFigures'
import WearBadge from '../presses/WearBadge'
import { pressStatusLook } from '../presses/looks'

function outlookOf({ when, dueAt, status }) {
  if (when === 'over') {
    return {
      icon: 'alert-circle',
      color: colors.danger,
      label: t('bladdersDue.changeNow'),
    }
  }
  if (dueAt) {
    const label = t('bladdersDue.about', { time: formatClock(dueAt) })
    return { icon: 'time-outline', color: colors.text, label }
  }
  return status === 'running'
    ? {
        icon: 'help-circle',
        color: colors.muted,
        label: t('bladdersDue.noRate'),
      }
    : pressStatusLook(status)
}

export default function DueCard({
  pressId,
  pressCode,
  bladder,
  curesLeft,
  ...forecast
}) {
  const navigation = useNavigation()
  return (
    <Card
      style={layout.grow}
      stripe={wearColors[bladder.wear]}
      onPress={() => navigation.navigate('Press', { id: pressId })}>
      <View style={layout.spread}>
        <Text variant="code" style={layout.shrink}>
          {pressCode}
        </Text>
        <Status {...outlookOf(forecast)} />
      </View>
      <BladderFigures bladder={bladder} />
      <View style={layout.spread}>
        <Text variant="caption">
          {t('presses.curesLeft', { count: curesLeft })}
        </Text>
        <WearBadge bladder={bladder} />
      </View>
    </Card>
  )
}
