import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import useIsTablet from '../hooks/useIsTablet'
import { layout, space } from '../styles/theme'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'

// Rows come out even: two to a row on a phone, three or four on a tablet.
function widthOf(count, isTablet) {
  if (isTablet) return count % 3 === 0 ? styles.third : styles.quarter
  return count === 3 && styles.snug
}

// Each is `{ label, value, valueColor?, note?, icon?, color?, onPress? }`.
export default function FigureCards({ figures }) {
  const isTablet = useIsTablet()
  const longest = Math.max(...figures.map(({ value }) => value.length))
  const isTight = !isTablet && longest > (figures.length === 3 ? 5 : 8)
  // A label that wraps must not push its figure below its neighbour's.
  const [labelHeights, setLabelHeights] = useState({})
  const level = { minHeight: Math.max(0, ...Object.values(labelHeights)) }
  const measure =
    (label) =>
    ({
      nativeEvent: {
        layout: { height },
      },
    }) =>
      setLabelHeights((before) => ({ ...before, [label]: height }))
  return (
    <View style={styles.grid}>
      {figures.map(
        ({ label, value, valueColor, note, icon, color, onPress }) => (
          <Card
            key={label}
            accessible
            style={[styles.card, widthOf(figures.length, isTablet)]}
            onPress={onPress}>
            <View
              style={[
                layout.spread,
                styles.head,
                note ? level : styles.stretched,
              ]}>
              <Text
                variant="caption"
                style={layout.shrink}
                onLayout={note && measure(label)}>
                {label}
              </Text>
              {icon && <Icon name={icon} size={18} color={color} />}
            </View>
            <Text
              variant="figure"
              color={valueColor}
              style={isTight && styles.tight}>
              {value}
            </Text>
            {note && (
              <Text variant="caption" color={color}>
                {note}
              </Text>
            )}
          </Card>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.cards },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0 },
  head: { alignItems: 'flex-start', gap: 2 },
  stretched: { flexGrow: 1 },
  third: { flexBasis: '30%' },
  quarter: { flexBasis: '20%' },
  snug: { flexBasis: 'auto', minWidth: '28%' },
  tight: { fontSize: 20 },
})
