import { StyleSheet, View } from 'react-native'
import { t } from '../contexts/language'
import { colors, layout, radii, space } from '../styles/theme'
import { formatDayOfWeek } from '../utils/format'
import FieldError from './FieldError'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

// How DateField looks on every platform. `children` lie over the box.
export default function DateBox({
  label,
  value,
  error,
  isActive,
  onPress,
  children,
}) {
  const Frame = onPress ? Touchable : View
  const shown = value ? formatDayOfWeek(value) : t('dateField.choose')
  return (
    <View style={layout.stack}>
      <Text variant="heading">{label}</Text>
      <Frame
        {...(onPress && { onPress, 'aria-label': `${label}: ${shown}` })}
        style={[styles.box, isActive && styles.active, error && styles.wrong]}>
        <Icon name="calendar-outline" color={colors.muted} />
        <Text color={value ? colors.text : colors.muted} style={layout.fill}>
          {shown}
        </Text>
        {children}
      </Frame>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  active: { borderColor: colors.actionText },
  wrong: { borderColor: colors.danger },
})
