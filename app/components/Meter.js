import { StyleSheet, View } from 'react-native'
import { colors } from '../styles/theme'

const percent = (share) => `${Math.max(0, Math.min(1, share)) * 100}%`

// A bar filled to `share` of 1, with a tick at `mark`. The figures stand beside it as text.
export default function Meter({ share, mark, color = colors.action }) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.level,
          { width: percent(share), backgroundColor: color },
        ]}
      />
      {mark > 0 && <View style={[styles.mark, { left: percent(mark) }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.divider },
  level: { height: 6, borderRadius: 3 },
  mark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    backgroundColor: colors.text,
  },
})
