import { StyleSheet, View } from 'react-native'
import { colors, layout, space } from '../styles/theme'
import { formatNumber } from '../utils/format'
import Card from './Card'
import Text from './Text'

// A row of figures, each `{ value, count, label, color }`. With `onChange`,
// a tap chooses one, and a second tap takes the choice back.
export default function Counters({ options, value, onChange }) {
  return (
    <View style={styles.row}>
      {options.map(({ value: choice, count, label, color }) => {
        const isChosen = choice === value
        const control = onChange && {
          role: 'checkbox',
          'aria-checked': isChosen,
          onPress: () => onChange(isChosen ? null : choice),
        }
        return (
          <Card
            key={choice}
            accessible
            {...control}
            style={[styles.counter, isChosen && { backgroundColor: color }]}>
            <Text variant="figure" color={isChosen ? colors.ink : color}>
              {formatNumber(count)}
            </Text>
            <Text
              variant="small"
              color={isChosen ? colors.ink : colors.muted}
              style={layout.centerText}>
              {label}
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
