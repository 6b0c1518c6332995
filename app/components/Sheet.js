import { Modal } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useIsLocked } from '../contexts/lock'
import Header from './Header'
import Page from './Page'

// A full screen over the current one, for picking or scanning. Shown for as long as it is mounted.
export default function Sheet({ title, actions, onClose, ...page }) {
  return (
    <Modal
      visible={!useIsLocked()}
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent>
      <SafeAreaProvider>
        <Page
          top={<Header title={title} actions={actions} onBack={onClose} />}
          {...page}
        />
      </SafeAreaProvider>
    </Modal>
  )
}
