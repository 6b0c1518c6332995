import { StyleSheet, View } from 'react-native'
import { colors, layout, space } from '../styles/theme'
import { formatMoment } from '../utils/format'
import { unbroken } from '../utils/unbroken'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

// One event on a line that runs down the left. `lines` are its details, and
// `facts` stand before the time `at` which it happened.
export default function TimelineStep({
  icon,
  color,
  title,
  lines = [],
  facts,
  at,
  isLast,
  onPress,
}) {
  const caption = [...facts, unbroken(formatMoment(at))]
  const Frame = onPress ? Touchable : View
  return (
    <Frame style={styles.step} onPress={onPress}>
      <View style={styles.rail}>
        <View style={styles.disc}>
          <Icon name={icon} size={18} color={color} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[layout.fill, styles.words]}>
        <Text variant="strong" style={onPress && styles.besideChevron}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        <Text variant="caption">{caption.filter(Boolean).join(' · ')}</Text>
      </View>
      {onPress && (
        <Icon
          name="chevron-forward"
          color={colors.muted}
          style={styles.chevron}
        />
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { gap: 2, paddingTop: 6, paddingBottom: space.lg },
  besideChevron: { paddingRight: space.xl },
  chevron: { position: 'absolute', top: 7, right: 0 },
})
