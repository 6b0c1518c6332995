import AsyncStorage from '@react-native-async-storage/async-storage'
import { CACHE_PREFIX } from './cacheStorage'

// For large caches. They give way to the outbox, and go at sign-out. When the
// storage is full, `setItem` fails rather than push other things out.
export default {
  getItem: (key) => AsyncStorage.getItem(CACHE_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(CACHE_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(CACHE_PREFIX + key),
}
