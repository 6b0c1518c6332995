import { StyleSheet, View } from 'react-native'
import { colors } from '../styles/theme'
import Text from './Text'

function initialsOf(name) {
  const [first, ...rest] = name.normalize().split(/\s+/)
  return [first, ...rest.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase()
}

export default function Avatar({ name, large }) {
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Text
        variant={large ? 'figure' : 'strong'}
        color={colors.actionText}
        maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  large: { width: 64, height: 64 },
})
