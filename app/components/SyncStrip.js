import { useNavigation, useRoute } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '../contexts/connection'
import { t } from '../contexts/language'
import useStaleSince from '../hooks/useStaleSince'
import useUnsentItems from '../hooks/useUnsentItems'
import { colors, layout, sizes, space } from '../styles/theme'
import { formatClock, formatDay } from '../utils/format'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

function offlineText(since) {
  if (!since) return t('sync.offline')
  const day =
    formatDay(since) === formatDay(Date.now()) ? '' : `${formatDay(since)} `
  return t('sync.stale', { time: day + formatClock(since) })
}

// Shows while the phone is offline or holds something unsent, and opens the outbox.
export default function SyncStrip() {
  const navigation = useNavigation()
  const isLink = useRoute().name !== 'Outbox'
  const isOnline = useIsOnline()
  const staleSince = useStaleSince()
  const { waiting, refused } = useUnsentItems()

  const text = [
    !isOnline && offlineText(staleSince),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    refused > 0 && t('sync.refused', { count: refused }),
  ]
    .filter(Boolean)
    .join(' · ')
  if (!text) return null

  const icon = isOnline ? 'cloud-upload' : 'cloud-offline'
  const Frame = isLink ? Touchable : View
  const link = isLink && {
    'aria-label': text,
    onPress: () => navigation.navigate('Outbox'),
  }
  return (
    <Frame style={[styles.strip, refused > 0 && styles.refused]} {...link}>
      <Icon
        name={refused > 0 ? 'alert-circle' : icon}
        size={18}
        color={colors.ink}
      />
      <Text
        variant="label"
        color={colors.ink}
        style={[layout.fill, styles.text]}>
        {text}
      </Text>
      {isLink && <Icon name="chevron-forward" size={16} color={colors.ink} />}
    </Frame>
  )
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.amber,
  },
  refused: { backgroundColor: colors.danger },
  text: { fontSize: 13 },
})
