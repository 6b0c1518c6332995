import { StyleSheet, View } from 'react-native'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import useUnreadAlerts from './useUnreadAlerts'

export default function UnreadBadge() {
  const { count, countText } = useUnreadAlerts()
  if (count === 0) return null
  return (
    <View
      role="img"
      aria-label={t('alerts.unreadCount', { number: countText })}
      style={styles.badge}>
      <Text variant="badge" maxFontSizeMultiplier={1.15}>
        {countText}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
})
