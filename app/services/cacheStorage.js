import AsyncStorage from '@react-native-async-storage/async-storage'

// Whatever is stored under this prefix may be dropped at any time, and is at sign-out.
export const CACHE_PREFIX = 'cache.'

// Android cannot read back an entry of over 2 MB.
const MAX_ENTRY_BYTES = 1_500_000
const MAX_BYTES_PER_CHARACTER = 3

const fits = (text) =>
  text.length * MAX_BYTES_PER_CHARACTER <= MAX_ENTRY_BYTES ||
  new TextEncoder().encode(text).length <= MAX_ENTRY_BYTES

export async function emptyCacheStorage() {
  const keys = await AsyncStorage.getAllKeys()
  const cached = keys.filter((key) => key.startsWith(CACHE_PREFIX))
  if (cached.length > 0) await AsyncStorage.multiRemove(cached)
}

// When the storage is full, the cache gives way.
export async function storeMakingRoom(key, value) {
  try {
    await AsyncStorage.setItem(key, value)
  } catch {
    await emptyCacheStorage()
    await AsyncStorage.setItem(key, value)
  }
}

export const cacheStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    if (!fits(value)) return
    // An answer that cannot be kept is still shown.
    await storeMakingRoom(key, value).catch(() => {})
  },
}
