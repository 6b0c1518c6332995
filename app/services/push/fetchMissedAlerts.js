import { api } from '../api'
import { moveAlertCursor, readAlertCursor, takeIfNew } from './alertCursor'

const MOST_AT_ONCE = 200

// The alerts that this phone has not taken in yet, oldest first. Those from before sign-in are not news.
export default async function fetchMissedAlerts() {
  const since = await readAlertCursor()
  if (since === null) {
    const { items } = await api.get('/alerts', { limit: 1 })
    await moveAlertCursor(items[0]?.seq ?? 0)
    return []
  }
  const { items } = await api.get('/alerts', { since, limit: MOST_AT_ONCE })
  return items.reverse().filter(takeIfNew)
}
