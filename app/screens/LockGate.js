import { StyleSheet, View } from 'react-native'
import { useLock } from '../contexts/lock'
import { layout } from '../styles/theme'
import LockScreen from './LockScreen'

// What is behind the lock keeps its state, but is neither drawn nor read out.
export default function LockGate({ children }) {
  const { isEnabled, isLocked, isAway } = useLock()
  return (
    <>
      <View
        aria-hidden={isLocked}
        style={[layout.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      {(isLocked || (isEnabled && isAway)) && (
        <View style={[StyleSheet.absoluteFill, layout.canvas]}>
          {isLocked && <LockScreen />}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
})
