import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, layout, space } from '../styles/theme'

// Keeps its content and `footer` clear of the keyboard and the phone's edges.
// `scroll` puts the content in a padded column that scrolls.
export default function Page({ top, footer, scroll, overTabBar, children }) {
  const insets = useSafeAreaInsets()
  const edges = { paddingLeft: insets.left, paddingRight: insets.right }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!overTabBar}
      style={[layout.canvas, edges]}>
      {top}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.page, styles.grow]}>
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      <View
        style={[
          footer && styles.footer,
          !overTabBar && { paddingBottom: insets.bottom },
        ]}>
        {footer ? (
          <View style={[layout.page, styles.actions]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  footer: { backgroundColor: colors.bar },
  actions: { paddingVertical: space.md, gap: space.sm },
})
