import AsyncStorage from '@react-native-async-storage/async-storage'
import { storeMakingRoom } from './cacheStorage'

const KEY = 'session.token'

export default {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => storeMakingRoom(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
}
