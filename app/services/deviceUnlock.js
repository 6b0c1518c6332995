import {
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication'

export default {
  isSupported: true,
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // Gloves and masks defeat sensors, so the passcode must work too.
  prove: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, disableDeviceFallback: false }))
      .success,
}
