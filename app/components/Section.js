import { StyleSheet, View } from 'react-native'
import { layout, space } from '../styles/theme'
import Text from './Text'

// A gold heading over its content. `aside` is a short text or a link at its right.
export default function Section({ title, aside, style, children }) {
  const isAlone = children === undefined
  const heading = (
    <View style={[layout.spread, isAlone && (style ?? styles.alone)]}>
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
  )
  if (isAlone) return heading
  return (
    <View style={[layout.stack, style]}>
      {heading}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  // Between a list's rows, it stands nearer to those that it heads.
  alone: { paddingTop: space.xs, marginBottom: -2 },
})
