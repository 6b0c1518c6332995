import { View } from 'react-native'
import { layout } from '../styles/theme'
import Text from './Text'

// A gold heading over its content. `aside` is a short text or a link at its right.
export default function Section({ title, aside, style, children }) {
  return (
    <View style={[layout.stack, style]}>
      <View style={layout.spread}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={layout.shrink}>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="caption">{aside}</Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  )
}
