import { View } from 'react-native'
import { colors, layout } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'

export default function FieldError({ message }) {
  if (!message) return null
  return (
    <View role="alert" aria-live="polite" style={layout.row}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="label" color={colors.danger} style={layout.fill}>
        {message}
      </Text>
    </View>
  )
}
