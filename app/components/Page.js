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
// A `cover` lies over the content and the footer, which stay as they are.
export default function Page({
  top,
  footer,
  cover,
  scroll,
  overTabBar,
  children,
}) {
  const insets = useSafeAreaInsets()
  const { scroller, inContent, inFooter } = useMarkedFields()
  const edges = { paddingLeft: insets.left, paddingRight: insets.right }
  const bottomEdge = !overTabBar && { paddingBottom: insets.bottom }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!overTabBar}
      style={[layout.canvas, edges]}>
      {top}
      <View style={layout.fill}>
        <View
          // Otherwise a cover would move what it covers to a new native parent.
          collapsable={false}
          aria-hidden={Boolean(cover)}
          style={layout.fill}>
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
            inert={Boolean(cover)}
            style={[footer && styles.footer, bottomEdge]}>
            {footer ? (
              <View style={[layout.page, styles.actions]}>
                <MarkedFields value={inFooter}>{footer}</MarkedFields>
              </View>
            ) : null}
          </View>
        </View>
        {cover ? (
          <View style={[StyleSheet.absoluteFill, layout.canvas, bottomEdge]}>
            {cover}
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
