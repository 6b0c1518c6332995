import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState, Keyboard } from 'react-native'
import { MINUTE } from '#rules/time.js'
import { t } from '../contexts/language'
import { useLock } from '../contexts/lock'
import { useSession } from '../contexts/session'
import { storeMakingRoom } from './cacheStorage'
import deviceUnlock from './deviceUnlock'

const LOCK_AFTER = 5 * MINUTE

const settingKey = () => `device.lock.${useSession.getState().user?.id}`
const readSetting = async () =>
  (await AsyncStorage.getItem(settingKey())) === 'on'

export async function lockAtStart() {
  const isEnabled = await readSetting()
  useLock.setState({ isEnabled, isLocked: isEnabled })
}

export async function unlock() {
  if (await deviceUnlock.prove(t('lock.prompt')))
    useLock.setState({ isLocked: false })
}

// Either way round it asks the device first, so that nobody is locked out by mistake.
export async function setLockEnabled(isEnabled) {
  const hasLostItsLock = !isEnabled && !(await deviceUnlock.isSetUp())
  if (!hasLostItsLock && !(await deviceUnlock.prove(t('lock.prompt')))) return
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
