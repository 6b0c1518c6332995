import { StyleSheet } from 'react-native'
import { colors, layout, radii, sizes, space } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

export default function Chip({
  label,
  icon,
  selected = false,
  color = colors.action,
  role = 'button',
  style,
  ...props
}) {
  const ink = selected ? colors.ink : colors.text
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        selected && { backgroundColor: color, borderColor: color },
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text
        variant="label"
        color={ink}
        style={[layout.shrink, layout.centerText]}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
})
