import { HOUR } from '#rules/time.js'
import { currentLanguage, useLanguage } from '../contexts/language'
import navigationRef from '../navigation/navigationRef'

const SCREENS_WITH_NO_FORM = ['Home', 'SignIn']

// A new release loads when nobody is looking and nothing is half typed. The outbox is on disk.
function reloadWhenIdle() {
  function reloadIfIdle() {
    const screen = navigationRef.getCurrentRoute()?.name
    if (document.hidden && SCREENS_WITH_NO_FORM.includes(screen))
      location.reload()
  }
  document.addEventListener('visibilitychange', reloadIfIdle)
  reloadIfIdle()
}

async function keepInstalled({ serviceWorker, storage }) {
  let hasRelease = Boolean(serviceWorker.controller)
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasRelease) reloadWhenIdle()
    hasRelease = true
  })
  const registration = await serviceWorker.register('/service-worker.js')
  setInterval(() => registration.update().catch(() => {}), HOUR)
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
