import { Modal } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useIsInView } from '../contexts/inView'
import { useIsLocked } from '../contexts/lock'
import { colors } from '../styles/theme'
import Header from './Header'
import LockCover from './LockCover'
import Page from './Page'
import ToastHost from './ToastHost'

// A full screen over the current one, for picking or scanning. Shown for as long as
// it is mounted, unless a tapped notification has opened another screen under it.
export default function Sheet({ title, actions, onClose, ...page }) {
  const isInView = useIsInView()
  return (
    <Modal
      visible={!useIsLocked() && isInView}
      aria-label={title}
      onRequestClose={onClose}
      backdropColor={colors.canvas}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent>
      <SafeAreaProvider>
        <Page
          top={<Header title={title} actions={actions} onBack={onClose} />}
          {...page}
        />
        <ToastHost />
        <LockCover />
      </SafeAreaProvider>
    </Modal>
  )
}
