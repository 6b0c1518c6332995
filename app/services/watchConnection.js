import NetInfo from '@react-native-community/netinfo'
import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SECOND } from '#rules/time.js'
import { onReconnect, useConnection } from '../contexts/connection'
import { useSession } from '../contexts/session'
import { stopAll } from '../utils/stopAll'
import { api } from './api'
import { setClock } from './clock'
import { queryClient } from './queryClient'
import { refreshUser } from './session'

const PROBE_EVERY = 5 * SECOND
let probing = null

// Asks the server whether it is there, what time it is, and who we are to it.
export function probeServer() {
  async function probe() {
    if (!useSession.getState().serverUrl) return
    const askedAt = Date.now()
    await setClock((await api.get('/health')).time, askedAt)
    if (useSession.getState().token) await refreshUser()
  }
  // A failure has already set the connection's state.
  probing ??= probe()
    .catch(() => {})
    .finally(() => (probing = null))
  return probing
}

// Gives a function that stops watching.
export function watchConnection() {
  // NetInfo's own check calls a host on the internet, which a plant may not have.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const timer = setInterval(() => {
    if (!useConnection.getState().isOnline) probeServer()
  }, PROBE_EVERY)
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') probeServer()
  })
  probeServer()
  return stopAll([
    () => clearInterval(timer),
    () => appState.remove(),
    NetInfo.addEventListener(probeServer),
    useSession.subscribe(
      ({ token }, before) => token !== before.token && probeServer()
    ),
    onReconnect(() =>
      queryClient.invalidateQueries({}, { cancelRefetch: false })
    ),
  ])
}
