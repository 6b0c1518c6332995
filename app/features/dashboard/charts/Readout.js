import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import Stepper from '../../../components/Stepper'
import Text from '../../../components/Text'
import Touchable from '../../../components/Touchable'
import { t } from '../../../contexts/language'
import { colors, layout, radii } from '../../../styles/theme'
import { formatNumber } from '../../../utils/format'
import { percentText } from '../figureText'
import { rangeLabel, scopeLabel } from '../filters/labels'

// A gloved finger may miss a thin bar, so the arrows step to its neighbours.
export default function Readout({ bars, bar, onChoose }) {
  const navigation = useNavigation()
  const { from, to, shift } = bar
  const stepBy = (offset) => {
    const other = bars[bars.indexOf(bar) + offset]
    return other && (() => onChoose(other.key))
  }
  return (
    <Stepper onEarlier={stepBy(-1)} onLater={stepBy(1)} style={styles.frame}>
      <Touchable
        aria-live="polite"
        onPress={() =>
          navigation.navigate('Output', { from, to, ...(shift && { shift }) })
        }>
        <Text variant="caption" style={layout.centerText}>
          {shift ? scopeLabel(bar) : rangeLabel(bar)}
        </Text>
        <Text variant="strong" style={layout.centerText}>
          {t('dashboard.charts.figures', {
            count: bar.cures,
            cures: formatNumber(bar.cures),
            rate: percentText(bar.defectPercent),
          })}
        </Text>
        <Text
          variant="label"
          color={colors.actionText}
          style={layout.centerText}>
          {t('dashboard.charts.openRows')}
        </Text>
      </Touchable>
    </Stepper>
  )
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.raised, borderRadius: radii.control },
})
