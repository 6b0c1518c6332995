import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import { counters } from './gridFilters'

// A tap shows only what a counter counts, and a second tap shows all again.
export default function PressCounters({ presses, value, onChange }) {
  return (
    <View style={styles.row}>
      {Object.entries(counters).map(([name, { color, counts }]) => {
        const isChosen = name === value
        return (
          <Card
            key={name}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChange(isChosen ? null : name)}
            style={[styles.counter, isChosen && { backgroundColor: color }]}>
            <Text variant="figure" color={isChosen ? colors.ink : color}>
              {presses.filter(counts).length}
            </Text>
            <Text
              variant="small"
              color={isChosen ? colors.ink : colors.muted}
              style={layout.centerText}>
              {t(`presses.counters.${name}`)}
            </Text>
          </Card>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  counter: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: 7,
    paddingHorizontal: 2,
  },
})
