import { useSession } from '../../contexts/session'
import { CACHE_PREFIX, cacheStorage } from '../cacheStorage'

// The seq of the last alert that this phone took in. The stream and the
// background task share it, so that no alert is announced twice.
const KEY = `${CACHE_PREFIX}alertCursor`
let cursor = null

useSession.subscribe(({ token }) => token || (cursor = null))

// Null until the server has first been heard since sign-in.
export async function readAlertCursor() {
  const stored = await cacheStorage.getItem(KEY)
  return (cursor ??= stored && Number(stored))
}

export function moveAlertCursor(seq) {
  cursor = seq
  return cacheStorage.setItem(KEY, String(seq))
}

// True the first time that it is given an alert. Alerts must come oldest first.
export function takeIfNew({ seq }) {
  if (seq <= cursor) return false
  moveAlertCursor(seq)
  return true
}
