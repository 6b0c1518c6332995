import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { colors, space } from '../styles/theme'
import Notice from './Notice'

const draw = ({ type, text1, isVisible }) =>
  isVisible && <Notice kind={type} title={text1} style={styles.toast} />
const config = { success: draw, info: draw, error: draw }

// A toast lies over the header, where it hides no record and no main action.
export default function ToastHost() {
  const { top } = useSafeAreaInsets()
  return (
    <Toast config={config} topOffset={top + space.sm} visibilityTime={2500} />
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
