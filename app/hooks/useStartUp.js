import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { outboxKinds } from '../features'
import { lockAtStart, watchLock } from '../services/appLock'
import { restoreClock } from '../services/clock'
import { restoreLanguage } from '../services/language'
import { runOutbox } from '../services/outbox'
import { restoreSession } from '../services/session'
import { watchConnection } from '../services/watchConnection'
import { setUpWebPage } from '../services/webPage'
import fontFiles from '../styles/fontFiles'

const restore = () =>
  Promise.allSettled([
    restoreClock(),
    restoreLanguage().finally(() => restoreSession().then(lockAtStart)),
  ])

// True once the fonts and what the phone remembers are loaded. It never waits for the network.
export default function useStartUp() {
  const [hasFonts, fontError] = useFonts(fontFiles)
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    restore().then(() => setIsRestored(true))
    return runOutbox(outboxKinds)
  }, [])

  useEffect(() => {
    if (!isRestored) return
    const stops = [watchConnection(), watchLock(), setUpWebPage()]
    return () => stops.forEach((stop) => stop?.())
  }, [isRestored])

  return isRestored && (hasFonts || Boolean(fontError))
}
