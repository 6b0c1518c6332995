import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, layout, space } from '../styles/theme'
import { MarkedFields, useMarkedFields } from './markedFields'

// Keeps its content and `footer` clear of the keyboard and the phone's edges.
// `scroll` puts the content in a padded column that scrolls.
export default function Page({ top, footer, scroll, overTabBar, children }) {
  const insets = useSafeAreaInsets()
  const { scroller, inContent, inFooter } = useMarkedFields()
  const edges = { paddingLeft: insets.left, paddingRight: insets.right }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!overTabBar}
      style={[layout.canvas, edges]}>
      {top}
      <MarkedFields value={inContent}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.page, layout.grow]}>
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
      </MarkedFields>
      <View
        style={[
          footer && styles.footer,
          !overTabBar && { paddingBottom: insets.bottom },
        ]}>
        {footer ? (
          <View style={[layout.page, styles.actions]}>
            <MarkedFields value={inFooter}>{footer}</MarkedFields>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  footer: {
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  actions: { paddingVertical: space.md, gap: space.sm },
})
