import AsyncStorage from '@react-native-async-storage/async-storage'
import { replaceEqualDeep } from '@tanstack/react-query'
import { endSession, useSession } from '../contexts/session'
import { api } from './api'
import { emptyCacheStorage, storeMakingRoom } from './cacheStorage'
import { queryClient } from './queryClient'
import tokenStore from './tokenStore'

const USER_KEY = 'session.user'
const SERVER_KEY = 'device.serverUrl'

const wipers = [
  () => queryClient.clear(),
  () => AsyncStorage.removeItem(USER_KEY),
  tokenStore.erase,
  emptyCacheStorage,
]
let wiping

// For a feature that keeps a cache of its own.
export const wipeAtSignOut = (wipe) => wipers.push(wipe)

const wipeAll = () => Promise.allSettled(wipers.map(async (wipe) => wipe()))

useSession.subscribe((session, before) => {
  if (before.token && !session.token) wiping = wipeAll()
})

export async function restoreSession() {
  const serverUrl = await AsyncStorage.getItem(SERVER_KEY)
  if (serverUrl) useSession.setState({ serverUrl })
  const [token, user] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(USER_KEY),
  ])
  if (token && user) useSession.setState({ token, user: JSON.parse(user) })
  // An iPhone's keychain outlives the app, and Android may drop its key.
  else if (token || user) wiping = wipeAll()
}

async function keepSession({ token, user }, password) {
  await tokenStore.write(token)
  await storeMakingRoom(USER_KEY, JSON.stringify(user))
  const startingPassword = user.mustChangePassword ? password : null
  useSession.setState({ token, user, startingPassword, endedBy: null })
}

export async function keepUser(latest) {
  const known = useSession.getState().user
  const user = replaceEqualDeep(known, latest)
  if (user === known) return
  useSession.setState({ user })
  await storeMakingRoom(USER_KEY, JSON.stringify(user))
}

export const refreshUser = async () => keepUser(await api.get('/me'))

export async function signIn(credentials) {
  const session = await api.post('/auth/login', credentials)
  // Wiped again, in case the app was closed half way through a sign-out.
  await Promise.all([wiping, wipeAll()])
  await keepSession(session, credentials.password)
}

export async function changePassword(passwords) {
  const session = await api.post('/auth/password', passwords)
  // The old token is already refused, and storing the new one takes a while.
  useSession.setState({ token: session.token })
  await keepSession(session)
}

export function signOut() {
  // With no connection the server is not told, but the phone forgets the token.
  api.post('/auth/logout').catch(() => {})
  endSession()
}

export async function chooseServer(serverUrl) {
  await storeMakingRoom(SERVER_KEY, serverUrl)
  useSession.setState({ serverUrl })
}
