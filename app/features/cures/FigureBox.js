import { StyleSheet } from 'react-native'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { colors, space } from '../../styles/theme'

// A figure that the keypad types into once it is chosen.
export default function FigureBox({ label, figure = '–', isChosen, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={[styles.box, isChosen && styles.chosen]}>
      <Text variant="label" color={isChosen ? colors.actionText : colors.muted}>
        {label}
      </Text>
      <Text variant="figure" style={styles.figure}>
        {figure}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  chosen: { borderColor: colors.actionText, backgroundColor: colors.raised },
  figure: { fontSize: 36, lineHeight: 44 },
})
