// See notifications.js for what each export does.

const WORKER_SCOPE = '/notifications/'
const states = { granted: 'on', default: 'unasked' }
const shown = new Map()
const tapListeners = new Set()
let lastTap = null

function noteTap(data) {
  lastTap = data
  tapListeners.forEach((listener) => listener(data))
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.tapped) noteTap(data.tapped)
})

// Safari on an iPhone has no Notification until the app is on the home screen.
export const readPermission = async () =>
  states[window.Notification?.permission] ?? 'off'

export async function askPermission() {
  if ((await readPermission()) === 'unasked')
    await Notification.requestPermission()
}

function showFromPage(title, options) {
  const notification = new Notification(title, options)
  notification.onclick = () => {
    window.focus()
    notification.close()
    noteTap(options.data)
  }
  return notification
}

async function showFromWorker(title, options) {
  const registration = await navigator.serviceWorker.register(
    '/notification-worker.js',
    { scope: WORKER_SCOPE }
  )
  while (!registration.active) {
    const worker = registration.installing ?? registration.waiting
    await new Promise((resolve) =>
      worker.addEventListener('statechange', resolve, { once: true })
    )
  }
  await registration.showNotification(title, options)
  return (await registration.getNotifications({ tag: options.tag }))[0]
}

export async function showNotification({ id, title, body, tone, data }) {
  if ((await readPermission()) !== 'on') return
  const options = {
    tag: id,
    body,
    data,
    icon: '/icon-192.png',
    silent: tone === 'quiet',
    requireInteraction: tone === 'urgent',
  }
  try {
    shown.set(id, showFromPage(title, options))
  } catch {
    // A phone's browser takes notifications from a service worker only.
    shown.set(id, await showFromWorker(title, options))
  }
}

export async function dismissNotification(id) {
  shown.get(id)?.close()
  shown.delete(id)
}

export const dismissAllNotifications = () =>
  Promise.all([...shown.keys()].map(dismissNotification))

export function onNotificationTap(listener) {
  if (lastTap) listener(lastTap)
  tapListeners.add(listener)
  return () => void tapListeners.delete(listener)
}

export const forgetLastTap = () => void (lastTap = null)
