import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { outboxKinds } from '../features'
import { restoreClock } from '../services/clock'
import { prepareOfflineStart } from '../services/offlineStart'
import { runOutbox } from '../services/outbox'
import { restoreSession } from '../services/session'
import { watchConnection } from '../services/watchConnection'
import fontFiles from '../styles/fontFiles'

// True once the fonts and what the phone remembers are loaded. It never waits for the network.
export default function useStartUp() {
  const [hasFonts, fontError] = useFonts(fontFiles)
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    prepareOfflineStart()
    Promise.allSettled([restoreSession(), restoreClock()]).then(() =>
      setIsRestored(true)
    )
    return runOutbox(outboxKinds)
  }, [])

  useEffect(() => (isRestored ? watchConnection() : undefined), [isRestored])

  return isRestored && (hasFonts || Boolean(fontError))
}
