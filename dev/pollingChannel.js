import fetchMissedAlerts from '../app/services/push/fetchMissedAlerts'

const POLL_EVERY_MS = 5000
const handlers = new Set()

// Hands an Alert to the app as if a poll had found it.
export const injectMessage = (alert) =>
  handlers.forEach((handler) => handler(alert))

// For a browser test, or a developer at the console.
globalThis.injectPushMessage = injectMessage

export const pollNow = () =>
  fetchMissedAlerts().then((alerts) => alerts.forEach(injectMessage))

// A PushChannel that polls. Bundle the app with
// TREADSHIFT_APP_PUSH_CHANNEL=dev/pollingChannel.js to use it.
export default {
  register: async () => 'polling:local',
  onMessage(handler) {
    handlers.add(handler)
    // The next poll makes up for one that fails.
    const timer = setInterval(() => pollNow().catch(() => {}), POLL_EVERY_MS)
    return () => {
      handlers.delete(handler)
      clearInterval(timer)
    }
  },
}
