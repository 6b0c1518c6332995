import * as SecureStore from 'expo-secure-store'

const KEY = 'session.token'
// A background task has to read it while the phone is locked.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export default {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token) => SecureStore.setItemAsync(KEY, token, options),
  erase: () => SecureStore.deleteItemAsync(KEY, options),
}
