import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

// A line in a card. With `onPress` it is a button, and ends in a chevron unless given `trailing`.
export default function Row({
  icon,
  iconColor = colors.muted,
  title,
  caption,
  trailing,
  ...props
}) {
  const Frame = props.onPress ? Touchable : View
  const chevron = props.onPress && (
    <Icon name="chevron-forward" color={colors.muted} />
  )
  return (
    <Frame style={styles.row} {...props}>
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Frame>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1, paddingVertical: space.xs },
})
