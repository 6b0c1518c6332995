import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { colors, space } from '../styles/theme'
import Notice from './Notice'

const draw = ({ type, text1, isVisible }) =>
  isVisible && <Notice kind={type} title={text1} style={styles.toast} />
const config = { success: draw, info: draw, error: draw }

// Clear of the tab bar, a floating button and a form's footer.
const ABOVE_ACTIONS = 150

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets()
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_ACTIONS}
      visibilityTime={2500}
    />
  )
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: 480,
    paddingRight: space.lg,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
})
