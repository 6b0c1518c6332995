import { clear, createStore, del, get, set } from 'idb-keyval'
import { wipeAtSignOut } from './session'

// A browser's AsyncStorage is small, and is left to the outbox.
const store = createStore('treadshift-cache', 'entries')

export const emptyBulkStorage = () => clear(store)

wipeAtSignOut(emptyBulkStorage)

export default {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
}
