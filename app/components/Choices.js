import { StyleSheet, View } from 'react-native'
import { evenShare, layout } from '../styles/theme'
import Chip from './Chip'
import FieldError from './FieldError'

// Chips of which one is chosen. Each option is `{ value, label, icon?, color? }`.
//   fill: the chips stretch across the row. columns: at most so many in a row.
//   optional: a second tap takes the choice back.
export default function Choices({
  label,
  options,
  value,
  onChange,
  error,
  columns,
  fill = Boolean(columns),
  optional,
}) {
  // With the gaps, that is just too wide for one more.
  const width = [
    fill && styles.fill,
    columns && evenShare(`${100 / (columns + 1)}%`),
  ]
  return (
    <View style={layout.stack}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(({ value: choice, ...chip }) => (
          <Chip
            key={String(choice)}
            role="radio"
            selected={choice === value}
            onPress={() =>
              onChange(optional && choice === value ? null : choice)
            }
            style={width}
            {...chip}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, paddingHorizontal: 6 },
})
