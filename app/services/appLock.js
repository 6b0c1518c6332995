import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState, Keyboard } from 'react-native'
import { MINUTE } from '#rules/time.js'
import { t } from '../contexts/language'
import { useLock } from '../contexts/lock'
import { useSession } from '../contexts/session'
import { storeMakingRoom } from './cacheStorage'
import deviceUnlock from './deviceUnlock'
import { onReturnToApp } from './onReturnToApp'

const LOCK_AFTER = 5 * MINUTE

const settingKey = () => `device.lock.${useSession.getState().user?.id}`
const readSetting = async () =>
  (await AsyncStorage.getItem(settingKey())) === 'on'

export async function lockAtStart() {
  const isEnabled = await readSetting()
  useLock.setState({ isEnabled, isLocked: isEnabled })
}

// Whoever took the phone's own lock off gave its passcode for that.
const isOwner = async () =>
  !(await deviceUnlock.isSetUp()) || deviceUnlock.prove(t('lock.prompt'))

export async function unlock() {
  if (await isOwner()) useLock.setState({ isLocked: false })
}

// Asked from the background, Android never answers, and refuses every later try.
// Gives a function that stops waiting, if it has to wait.
export function unlockOnceInFront() {
  if (AppState.currentState !== 'background') return void unlock()
  const stop = onReturnToApp(() => {
    stop()
    unlock()
  })
  return stop
}

// Either way round it asks the device first, so that nobody is locked out by mistake.
export async function setLockEnabled(isEnabled) {
  if (!(await isOwner())) return
  await storeMakingRoom(settingKey(), isEnabled ? 'on' : 'off')
  useLock.setState({ isEnabled })
}

// Gives a function that stops watching.
export function watchLock() {
  let leftAt = null

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now()
    if (state !== 'active') return useLock.setState({ isAway: true })
    const away = leftAt === null ? 0 : Date.now() - leftAt
    leftAt = null
    const { isEnabled, isLocked } = useLock.getState()
    // Setting the clock back is no way past it.
    const isDue = isEnabled && (away >= LOCK_AFTER || away < 0)
    if (isDue) Keyboard.dismiss()
    useLock.setState({ isAway: false, isLocked: isLocked || isDue })
  })

  const stopSession = useSession.subscribe(async ({ user }, before) => {
    if (user?.id === before.user?.id) return
    useLock.setState({ isEnabled: false, isLocked: false })
    useLock.setState({ isEnabled: await readSetting() })
  })

  return () => {
    appState.remove()
    stopSession()
  }
}
