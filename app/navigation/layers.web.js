import { useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'

// With `display: none`, a browser would lay it all out again on its return, and
// with `visibility` it restyles every element. This way it keeps both as they are.
function Layer({ isHidden, children }) {
  // A click leaves a caret, for which each frame would search all that is hidden for a place.
  useLayoutEffect(() => {
    if (isHidden) getSelection().removeAllRanges()
  }, [isHidden])

  return (
    <View
      aria-hidden={isHidden}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isHidden && styles.hidden,
      ]}>
      {children}
    </View>
  )
}

export { Layer as PaneLayer, Layer as ScreenLayer }

const styles = StyleSheet.create({
  layer: { contain: 'strict' },
  hidden: CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden', zIndex: -1 }
    : { visibility: 'hidden' },
})
