import AsyncStorage from '@react-native-async-storage/async-storage'
import { REQUEST_TIMEOUT } from '../config/settings'
import { storeMakingRoom } from './cacheStorage'

const KEY = 'device.clockOffset'
let offset = 0

// The server's time, by the last known difference from this phone's clock.
export const plantNow = () => Date.now() + offset

export async function restoreClock() {
  offset = Number(await AsyncStorage.getItem(KEY))
}

export function setClock(serverTime, askedAt) {
  // The phone slept with the answer unread, so its age is anyone's guess.
  if (Date.now() - askedAt > REQUEST_TIMEOUT) return
  offset = Math.round(Date.parse(serverTime) - (askedAt + Date.now()) / 2)
  return storeMakingRoom(KEY, String(offset))
}
