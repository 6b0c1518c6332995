import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { PHOTO_TIMEOUT } from '../../config/settings'
import { onReconnect } from '../../contexts/connection'
import { useSession } from '../../contexts/session'
import { stopAll } from '../../utils/stopAll'
import { ApiError, api } from '../api'
import { storeMakingRoom } from '../cacheStorage'
import { createOutbox } from './createOutbox'
import photoStore from './photoStore'

export const useOutbox = create(() => ({ items: [] }))

export const useOutboxItems = (kind) =>
  useOutbox(
    useShallow(({ items }) => items.filter((item) => item.kind === kind))
  )

const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: storeMakingRoom,
}

const photos = {
  async keep(uri) {
    const id = randomUUID()
    await photoStore.keep(id, uri)
    return id
  },
  remove: (id) => photoStore.remove(id),
  async upload(id) {
    const file = await photoStore.formPart(id)
    if (!file) throw new ApiError({ code: 'photo_lost' })
    const form = new FormData()
    form.append('clientId', id)
    form.append('file', file)
    const headers = { 'Content-Type': 'multipart/form-data' }
    return api.post('/photos', form, { headers, timeout: PHOTO_TIMEOUT })
  },
}

let current = null

// The signed-in user's outbox. See createOutbox for its methods.
export const outbox = () => current

// Keeps an outbox open for whoever is signed in. `kinds` comes from the features.
export function runOutbox(kinds) {
  function openFor(user) {
    current?.stop()
    useOutbox.setState({ items: [] })
    current =
      user &&
      createOutbox({
        userId: user.id,
        storage,
        photos,
        post: api.post,
        onChange: (items) => useOutbox.setState({ items }),
        onDelivered: (item) => kinds[item.kind].onDelivered(item),
      })
  }

  openFor(useSession.getState().user)
  return stopAll([
    () => openFor(null),
    useSession.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) openFor(user)
    }),
    onReconnect(() => current?.sendNow()),
  ])
}
