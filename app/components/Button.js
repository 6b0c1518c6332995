import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, fonts, layout, radii, sizes, space } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const inks = {
  main: colors.ink,
  danger: colors.ink,
  outline: colors.text,
  link: colors.actionText,
}

// `kind` is "main", "danger", "outline" or "link". `compact` makes it 48 dp high.
export default function Button({
  label,
  icon,
  kind = 'main',
  compact = kind === 'link',
  busy,
  disabled,
  style,
  ...props
}) {
  const ink = inks[kind]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant="strong"
        color={ink}
        style={[layout.shrink, layout.centerText, !compact && styles.large]}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  main: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: { minWidth: 88, borderWidth: 1, borderColor: colors.outline },
  link: { minWidth: sizes.touch, paddingHorizontal: 0 },
  compact: { minHeight: sizes.touch },
  disabled: { opacity: 0.5 },
  large: { fontFamily: fonts.bold, fontSize: 16 },
})
