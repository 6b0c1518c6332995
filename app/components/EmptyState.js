import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { colors, layout, space } from '../styles/theme'
import Button from './Button'
import Icon from './Icon'
import Text from './Text'

const SMALL_PHONE_HEIGHT = 640

// Says why there is nothing to show and what to do next. `action` is a Button's props.
export default function EmptyState({
  icon,
  color = colors.actionText,
  title,
  message,
  action,
}) {
  // It stands lower on a tall screen, so that it does not cling to the header.
  const spare = Math.max(0, useWindowDimensions().height - SMALL_PHONE_HEIGHT)
  return (
    <View style={[styles.state, { paddingTop: space.md + spare / 4 }]}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color={color} />
      </View>
      <Text variant="title" style={layout.balanced}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.muted} style={[layout.balanced, styles.message]}>
          {message}
        </Text>
      ) : null}
      {action && <Button kind="outline" style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.xl,
    paddingHorizontal: space.lg,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  message: { maxWidth: 340 },
  action: { minWidth: 180, marginTop: space.xs, paddingHorizontal: space.xl },
})
