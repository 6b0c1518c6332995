import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '../components/Icon'
import Text from '../components/Text'
import Touchable from '../components/Touchable'
import { t } from '../contexts/language'
import { colors, evenShare, space } from '../styles/theme'

function Tab({ tab: { key, icon, panes }, isCurrent, onChoose }) {
  const [{ Badge }] = panes
  const color = isCurrent ? colors.actionText : colors.muted
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      onPress={() => onChoose(key)}
      style={styles.tab}>
      <View>
        <Icon
          name={isCurrent ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
        {Badge && (
          <View style={styles.badge}>
            <Badge />
          </View>
        )}
      </View>
      <Text
        variant={isCurrent ? 'badge' : 'small'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {t(`tabs.${key}`)}
      </Text>
    </Touchable>
  )
}

const StillTab = memo(Tab)

export default function TabBar({ tabs, current, onChange }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map((tab) => (
        <StillTab
          key={tab.key}
          tab={tab}
          isCurrent={tab.key === current}
          onChoose={onChange}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.bar,
  },
  tab: {
    ...evenShare('18%'),
    maxWidth: 160,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    width: 40,
    alignItems: 'flex-start',
  },
})
