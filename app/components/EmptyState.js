import { StyleSheet, View } from 'react-native'
import { colors, layout, space } from '../styles/theme'
import Button from './Button'
import Icon from './Icon'
import Text from './Text'

// Says why there is nothing to show and what to do next. `action` is a Button's props.
export default function EmptyState({
  icon,
  color = colors.actionText,
  title,
  message,
  action,
}) {
  return (
    <View style={styles.state}>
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
    paddingVertical: space.xl,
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
