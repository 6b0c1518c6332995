import { StyleSheet, View } from 'react-native'
import { colors } from '../styles/theme'
import Row from './Row'

// The whole row is the switch, as a glove would miss a small one.
export default function SwitchRow({ value, onChange, title, ...row }) {
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...row}
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: {
    backgroundColor: colors.action,
    borderColor: colors.action,
    alignItems: 'flex-end',
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.ink },
})
