import { ScrollView, StyleSheet, View } from 'react-native'
import useMoreToTheRight from '../hooks/useMoreToTheRight'
import { colors, layout, space } from '../styles/theme'
import Chip from './Chip'
import Icon from './Icon'

// One row of filters that scrolls sideways, out to the page's edges. Where they
// all fit, they share the row's width.
export default function FilterChips({ label, options, value, onChange }) {
  const { hasMore, measures } = useMoreToTheRight()
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...measures}>
        <View
          role="radiogroup"
          aria-label={label}
          style={[layout.row, layout.grow]}>
          {options.map(({ value: choice, ...chip }) => (
            <Chip
              key={String(choice)}
              role="radio"
              selected={choice === value}
              onPress={() => onChange(choice)}
              style={layout.grow}
              {...chip}
            />
          ))}
        </View>
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Icon name="chevron-forward" size={16} color={colors.actionText} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 2,
    justifyContent: 'center',
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
})
