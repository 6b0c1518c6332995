import { ScrollView, StyleSheet, View } from 'react-native'
import { layout, space } from '../styles/theme'
import Chip from './Chip'

// One row of filters that scrolls sideways, out to the page's edges. `children` follow them.
// Where they all fit, they share the row's width.
export default function FilterChips({
  label,
  options,
  value,
  onChange,
  children,
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.content}>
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
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg, flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, gap: space.sm },
})
