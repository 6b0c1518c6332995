import { useEffect, useState } from 'react'
import { outboxKinds } from '../features'
import { lockAtStart, watchLock } from '../services/appLock'
import { restoreClock } from '../services/clock'
import { restoreLanguage } from '../services/language'
import { runOutbox } from '../services/outbox'
import { restoreSession } from '../services/session'
import { hideSplashScreen } from '../services/splashScreen'
import { keepAnswersPruned } from '../services/storedAnswers'
import { watchConnection } from '../services/watchConnection'
import { setUpWebPage } from '../services/webPage'
import loadFonts from '../styles/loadFonts'
import { stopAll } from '../utils/stopAll'

// The lock goes last, as its screen needs the fonts and the language.
const restore = () =>
  Promise.allSettled([
    loadFonts(),
    restoreClock(),
    restoreLanguage(),
    restoreSession(),
  ]).then(lockAtStart)

// True once the fonts and what the phone remembers are loaded. It never waits for an answer from the server.
export default function useStartUp() {
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    restore().finally(() => setIsRestored(true))
    return runOutbox(outboxKinds)
  }, [])

  useEffect(() => {
    if (!isRestored) return
    hideSplashScreen()
    return stopAll([
      watchConnection(),
      watchLock(),
      setUpWebPage(),
      keepAnswersPruned(),
    ])
  }, [isRestored])

  return isRestored
}
