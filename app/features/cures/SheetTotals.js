import { StyleSheet, View } from 'react-native'
import { totalOf } from '#rules/cures.js'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import { formatNumber } from '../../utils/format'

export default function SheetTotals({ rows }) {
  const amounts = rows.map(({ amount }) => amount).filter(Boolean)
  const figures = {
    ...totalOf(amounts),
    blank: rows.filter(({ isBlank }) => isBlank).length,
  }
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([name, figure]) => (
        <Card key={name} accessible style={styles.counter}>
          <Text
            variant="figure"
            color={name === 'blank' && figure > 0 && colors.amber}>
            {formatNumber(figure)}
          </Text>
          <Text variant="small" style={layout.centerText}>
            {t(`cureSheet.figures.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  counter: { flex: 1, alignItems: 'center', gap: 0, padding: 6 },
})
