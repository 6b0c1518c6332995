import { StyleSheet, View } from 'react-native'
import { colors, layout, sizes, space } from '../styles/theme'
import Text from './Text'
import Touchable from './Touchable'

export default function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const isCurrent = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCurrent && styles.current]}>
            <Text
              variant={isCurrent ? 'strong' : 'body'}
              color={isCurrent ? colors.actionText : colors.muted}
              style={layout.centerText}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.bar },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '29%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.bar,
  },
  current: { borderBottomColor: colors.actionText },
})
