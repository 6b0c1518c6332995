import { StyleSheet, View } from 'react-native'
import { layout } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'

// A status is colour, icon and word together.
export default function Status({ icon, color, label, variant = 'label' }) {
  return (
    <View style={styles.status}>
      <Icon name={icon} color={color} size={variant === 'label' ? 16 : 22} />
      <Text variant={variant} color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
})
