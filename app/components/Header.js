import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '../contexts/language'
import { colors, layout, space } from '../styles/theme'
import IconButton from './IconButton'
import Text from './Text'

export default function Header({ title, onBack, actions }) {
  const { top } = useSafeAreaInsets()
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
          style={layout.fill}>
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
  back: { marginLeft: -space.md },
})
