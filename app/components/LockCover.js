import { StyleSheet, View } from 'react-native'
import { useLock } from '../contexts/lock'
import { layout } from '../styles/theme'

// Hides a window while the app is locked, and from the app switcher's picture.
export default function LockCover({ children }) {
  const { isEnabled, isLocked, isAway } = useLock()
  if (!isLocked && !(isEnabled && isAway)) return null
  return (
    <View style={[StyleSheet.absoluteFill, layout.canvas]}>{children}</View>
  )
}
