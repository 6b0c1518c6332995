// Stands in for expo-notifications: the phone's tray, its permission and its taps.
const tapListeners = new Set()
let lastResponse = null

export const tray = {
  shown: new Map(),
  channels: new Map(),
  tap(request) {
    lastResponse = { notification: { request } }
    tapListeners.forEach((listener) => listener(lastResponse))
  },
}

const permission = async () => ({ granted: true, canAskAgain: false })

export const notificationsModule = {
  AndroidImportance: { LOW: 4, DEFAULT: 5, MAX: 7 },
  setNotificationHandler: (handler) => (tray.handler = handler),
  setNotificationChannelAsync: async (id, channel) =>
    tray.channels.set(id, channel),
  getPermissionsAsync: permission,
  async scheduleNotificationAsync(request) {
    tray.shown.set(request.identifier, request)
  },
  dismissNotificationAsync: async (id) => tray.shown.delete(id),
  dismissAllNotificationsAsync: async () => tray.shown.clear(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener)
    return { remove: () => tapListeners.delete(listener) }
  },
}
