import { HOUR } from '#rules/time.js'
import { currentLanguage, useLanguage } from '../contexts/language'
import navigationRef from '../navigation/navigationRef'

const SCREENS_WITH_NO_FORM = ['Home', 'SignIn']

const isIdle = () =>
  document.hidden &&
  SCREENS_WITH_NO_FORM.includes(navigationRef.getCurrentRoute()?.name)

// A new release takes over when nobody is looking and nothing is half typed.
// Until then the old one keeps all of its files. The outbox is on disk.
function keepUpdated(serviceWorker, registration) {
  let hasRelease = Boolean(registration.active)
  let isOutdated = false

  function switchIfIdle() {
    if (!isIdle()) return
    if (isOutdated) location.reload()
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' })
  }
  // With no connection, the next look will do.
  const lookForRelease = () => registration.update().catch(() => {})

  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = hasRelease
    hasRelease = true
    switchIfIdle()
  })
  registration.addEventListener('updatefound', () =>
    registration.installing.addEventListener('statechange', switchIfIdle)
  )
  document.addEventListener('visibilitychange', () =>
    document.hidden ? switchIfIdle() : lookForRelease()
  )
  setInterval(lookForRelease, HOUR)
}

async function keepInstalled({ serviceWorker, storage }) {
  keepUpdated(serviceWorker, await serviceWorker.register('/service-worker.js'))
  // Without this, a browser that runs short of space may drop the outbox.
  await storage.persist()
}

export function setUpWebPage() {
  // A browser refuses this until it trusts the plant's certificate. The app still works online.
  if (!__DEV__) keepInstalled(navigator).catch(() => {})

  const nameLanguage = () => (document.documentElement.lang = currentLanguage())
  nameLanguage()
  return useLanguage.subscribe(nameLanguage)
}
