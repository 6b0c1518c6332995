import { StyleSheet, View } from 'react-native'
import { colors } from '../styles/theme'
import Text from './Text'

export default function Badge({ label, color = colors.amber }) {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="badge">{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 2 },
})
