import { ScrollView, StyleSheet, View } from 'react-native'
import useMoreToTheRight from '../hooks/useMoreToTheRight'
import { colors, space } from '../styles/theme'
import Icon from './Icon'

// Scrolls sideways, out to the page's edges, with an arrow while there is more.
export default function SidewaysRow({ children }) {
  const { hasMore, measures } = useMoreToTheRight()
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...measures}>
        {children}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Icon name="chevron-forward" size={16} color={colors.actionText} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 2,
    justifyContent: 'center',
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
})
