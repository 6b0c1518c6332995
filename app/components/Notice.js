import { StyleSheet, View } from 'react-native'
import { colors, layout, space } from '../styles/theme'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'

const looks = {
  success: { color: colors.good, icon: 'checkmark-circle' },
  info: { color: colors.info, icon: 'information-circle' },
  warning: { color: colors.amber, icon: 'warning' },
  error: { color: colors.danger, icon: 'alert-circle' },
}

export default function Notice({
  kind = 'error',
  title,
  message,
  style,
  children,
}) {
  const { color, icon } = looks[kind]
  return (
    <Card
      role="alert"
      aria-live="polite"
      stripe={color}
      style={[styles.notice, style]}>
      <View style={layout.row}>
        <Icon name={icon} size={22} color={color} />
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  notice: { gap: space.md, backgroundColor: colors.raised },
})
