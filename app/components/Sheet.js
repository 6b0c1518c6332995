import { useState, useSyncExternalStore } from 'react'
import { Modal } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useIsLocked } from '../contexts/lock'
import navigationRef from '../navigation/navigationRef'
import Header from './Header'
import Page from './Page'
import ToastHost from './ToastHost'

const onNavigation = (listener) => navigationRef.addListener('state', listener)
const topScreen = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.key

// A tapped notification opens its screen under any sheet. useIsFocused would
// not do, as a sheet inside a dialog is drawn outside the navigator.
function useIsOnTop() {
  const current = useSyncExternalStore(onNavigation, topScreen)
  const [own] = useState(current)
  return own === current
}

// A full screen over the current one, for picking or scanning. Shown for as long as it is mounted.
export default function Sheet({ title, actions, onClose, ...page }) {
  const isOnTop = useIsOnTop()
  return (
    <Modal
      visible={!useIsLocked() && isOnTop}
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent>
      <SafeAreaProvider>
        <Page
          top={<Header title={title} actions={actions} onBack={onClose} />}
          {...page}
        />
        <ToastHost />
      </SafeAreaProvider>
    </Modal>
  )
}
