import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import { layout } from '../../styles/theme'

// Two to a row, or all of three. Each is `{ label, value, note?, icon?, color?, onPress? }`.
export default function FigureCards({ figures }) {
  const isRowOfThree = figures.length === 3
  const isTight = figures.some(
    ({ value }) => value.length > (isRowOfThree ? 5 : 8)
  )
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, note, icon, color, onPress }) => (
        <Card
          key={label}
          style={[styles.card, isRowOfThree && styles.third]}
          onPress={onPress}>
          <View style={[layout.spread, styles.head, !note && styles.stretched]}>
            <Text variant="caption" style={layout.shrink}>
              {label}
            </Text>
            {icon && <Icon name={icon} size={18} color={color} />}
          </View>
          <Text variant="figure" style={isTight && styles.tight}>
            {value}
          </Text>
          {note && (
            <Text variant="caption" color={color}>
              {note}
            </Text>
          )}
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0 },
  head: { alignItems: 'flex-start', gap: 2 },
  stretched: { flexGrow: 1 },
  third: { flexBasis: 'auto', minWidth: '28%' },
  tight: { fontSize: 20 },
})
