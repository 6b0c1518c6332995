import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '../contexts/language'
import { colors, layout, space } from '../styles/theme'
import IconButton from './IconButton'
import Text from './Text'

// In dp, roughly.
const [LETTER, BESIDE_TITLE, ACTION] = [12, 72, 44]

export default function Header({ title, onBack, actions }) {
  const { top } = useSafeAreaInsets()
  const room =
    useWindowDimensions().width - BESIDE_TITLE - (actions ? ACTION : 0)
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={[layout.fill, title.length * LETTER > room && styles.long]}>
          {title}
        </Text>
        {actions}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  long: { fontSize: 17, lineHeight: 22 },
  back: { marginLeft: -space.md },
})
