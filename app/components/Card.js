import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, space } from '../styles/theme'
import Touchable from './Touchable'

// `stripe` is the colour of its left edge. With `onPress` it is a button.
export default function Card({ stripe, style, ...props }) {
  const Frame = props.onPress ? Touchable : View
  const edge = stripe && {
    borderLeftWidth: sizes.stripe,
    borderLeftColor: stripe,
  }
  return <Frame style={[styles.card, edge, style]} {...props} />
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: space.md,
    gap: 6,
  },
})
