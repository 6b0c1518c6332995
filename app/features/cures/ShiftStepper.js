import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import IconButton from '../../components/IconButton'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import { colors, layout, space } from '../../styles/theme'
import { hoursText, shiftName } from './looks'

// `shifts` are newest first.
export default function ShiftStepper({ shifts, shift, onChoose }) {
  const index = shifts.indexOf(shift)
  const progress = useNow() < Date.parse(shift.to) ? 'underWay' : 'ended'
  const stepTo = (target, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!target}
      color={target ? colors.actionText : colors.divider}
      onPress={() => onChoose(target)}
    />
  )
  return (
    <Card style={[layout.row, styles.stepper]}>
      {stepTo(shifts[index + 1], 'chevron-back', t('cureSheet.earlierShift'))}
      <View style={layout.fill}>
        <Text variant="code" style={layout.centerText}>
          {shiftName(shift)}
        </Text>
        <Text variant="caption" style={layout.centerText}>
          {`${hoursText(shift)} · ${t(`cureSheet.${progress}`)}`}
        </Text>
      </View>
      {stepTo(shifts[index - 1], 'chevron-forward', t('cureSheet.laterShift'))}
    </Card>
  )
}

const styles = StyleSheet.create({ stepper: { padding: space.xs } })
