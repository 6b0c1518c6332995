import { StyleSheet, View } from 'react-native'
import LockCover from '../components/LockCover'
import { useIsLocked } from '../contexts/lock'
import { layout } from '../styles/theme'
import LockScreen from './LockScreen'

// What is behind the lock keeps its state, but is neither drawn nor read out.
export default function LockGate({ children }) {
  const isLocked = useIsLocked()
  return (
    <>
      <View
        // Otherwise each lock moves every screen to a new native parent.
        collapsable={false}
        aria-hidden={isLocked}
        style={[layout.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      <LockCover>{isLocked && <LockScreen />}</LockCover>
    </>
  )
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
})
