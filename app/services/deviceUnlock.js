import {
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication'
import { t } from '../contexts/language'

export default {
  isSupported: true,
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async prove(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      // Left out, it is English whatever the phone's language.
      cancelLabel: t('common.cancel'),
      // Gloves and masks defeat sensors, so the passcode must work too.
      disableDeviceFallback: false,
    })
    return success
  },
}
