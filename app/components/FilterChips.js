import { View } from 'react-native'
import { layout } from '../styles/theme'
import Chip from './Chip'
import SidewaysRow from './SidewaysRow'

// One row of filters. Where they all fit, they share its width.
export default function FilterChips({ label, options, value, onChange }) {
  return (
    <SidewaysRow>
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
    </SidewaysRow>
  )
}
