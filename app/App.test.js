import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import * as SecureStore from 'expo-secure-store'
import { BackHandler, Platform } from 'react-native'
import { tap, type, withDemoPlant } from '#jest/phone'
import { HOUR, MINUTE, isoTime } from '#rules/time.js'
import { useSession } from './contexts/session'
import navigationRef from './navigation/navigationRef'
import { plantNow, setClock } from './services/clock'
import { useOutbox } from './services/outbox'
import photoStore from './services/outbox/photoStore'
import {
  changePassword,
  refreshUser,
  restoreSession,
  signIn,
  signOut,
} from './services/session'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const plant = withDemoPlant()

const storedKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))

afterEach(() => plant.setFaults({ offline: false, forbidden: false }))

test('signs in, and keeps the token in the secure store only', async () => {
  await plant.openAppAs()
  await type('Work e-mail', ' Technician@Plant.example ')
  await type('Password', 'treadshift-demo')
  await tap('Sign in')
  await screen.findByText('P-01')

  const token = await SecureStore.getItemAsync('session.token')
  const stored = JSON.stringify(
    await AsyncStorage.multiGet(await storedKeys(''))
  )
  expect(token).toHaveLength(64)
  expect(stored).not.toContain(token)
  expect(stored).not.toContain('treadshift-demo')
})

test('needs a reason to set a press down', async () => {
  await plant.openAppAs('technician')
  await tap(/P-01/)
  await tap('Edit status')
  await tap('Down', 'radio')
  await tap('Save')
  await screen.findByText('Give the reason why the press is stopped.')
  await tap('Vacuum fault', 'radio')
  await tap('Save')
  expect(await screen.findByText(/min · Vacuum fault/)).toBeOnTheScreen()
})

test('a 403 wipes the token and the cache, but not an unsent report', async () => {
  await plant.openAppAs('employee')
  await screen.findByText('P-01')
  await waitFor(async () => expect(await storedKeys('cache.')).not.toEqual([]))
  await plant.setFaults({ offline: true })
  await tap('Report issue')
  await tap('Burst', 'radio')
  await tap(/Send report|Save and send/)
  await screen.findByText('pending')
  await plant.setFaults({ offline: false, forbidden: true })

  await screen.findByText(/Account not registered/)
  await waitFor(async () => expect(await storedKeys('cache.')).toEqual([]))
  expect(await SecureStore.getItemAsync('session.token')).toBeNull()
  expect(await storedKeys('outbox.')).toHaveLength(1)
})

test('an unsent report outlives a screen that crashes', async () => {
  await plant.openAppAs('technician')
  await screen.findByText('P-01')
  await plant.setFaults({ offline: true })
  await tap('Report issue')
  await tap('Burst', 'radio')
  await tap(/Send report|Save and send/)
  await screen.findByText('pending')

  const log = jest.spyOn(console, 'error').mockImplementation()
  // That screen cannot be drawn without the id of a press.
  await act(async () => navigationRef.navigate('Press'))
  await screen.findByText('This screen stopped working')
  log.mockRestore()
  expect(useOutbox.getState().items).toHaveLength(1)
  await plant.setFaults({ offline: false })
  await waitFor(() => expect(useOutbox.getState().items).toEqual([]))
  await tap('Retry')
  await tap(/Issues/, 'tab')
  await screen.findByText(/has burst/)
})

test('a report waits for the photos that the picker is still copying', async () => {
  let finishPicking
  launchImageLibraryAsync.mockReturnValue(
    new Promise((resolve) => (finishPicking = resolve))
  )
  await plant.openAppAs('manager')
  await tap(/Work/, 'tab')
  await tap('Report issue')
  await tap('Library')
  const send = screen.getByLabelText('Send report')
  expect(send).toBeDisabled()
  await act(async () => finishPicking({ canceled: true, assets: null }))
  expect(send).toBeEnabled()
})

test("a sign-out wipes the libraries' copies of a photo, but not the outbox's", async () => {
  await signIn({ email: 'manager@plant.example', password: 'treadshift-demo' })
  const copies = ['Camera', 'ImagePicker', 'ImageManipulator'].map((name) => {
    new Directory(Paths.cache, name).create()
    const copy = new File(Paths.cache, name, 'fault.jpg')
    copy.create()
    return copy
  })
  await photoStore.keep('unsent', copies[0].uri)
  signOut()
  await waitFor(() => expect(copies.filter((copy) => copy.exists)).toEqual([]))
  expect(await photoStore.uriOf('unsent')).not.toBeNull()
})

test('a request made while a new password is being stored signs nobody out', async () => {
  const currentPassword = 'treadshift-demo'
  await signIn({ email: 'executive@plant.example', password: currentPassword })
  const store = SecureStore.setItemAsync.getMockImplementation()
  SecureStore.setItemAsync.mockImplementationOnce(async (...entry) => {
    await refreshUser()
    await store(...entry)
  })
  await changePassword({ currentPassword, newPassword: 'known to me alone' })
  expect(useSession.getState()).toMatchObject({
    token: await SecureStore.getItemAsync('session.token'),
    user: { role: 'executive' },
  })
})

test('a keychain that fails does not lose the server, and one that outlived the app is emptied', async () => {
  const { serverUrl } = useSession.getState()
  await AsyncStorage.setItem('device.serverUrl', serverUrl)
  useSession.setState({ serverUrl: null })
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keystore is busy'))
  await expect(restoreSession()).rejects.toThrow('Keystore is busy')
  expect(useSession.getState().serverUrl).toBe(serverUrl)

  await SecureStore.setItemAsync('session.token', 'from the last install')
  await restoreSession()
  expect(await SecureStore.getItemAsync('session.token')).toBeNull()
})

test("takes the server's time, but not from an answer that the phone slept on", async () => {
  const minutesAhead = () => Math.round((plantNow() - Date.now()) / MINUTE)
  await setClock(isoTime(Date.now() + MINUTE), Date.now())
  expect(minutesAhead()).toBe(1)
  await setClock(isoTime(Date.now() - HOUR), Date.now() - HOUR)
  expect(minutesAhead()).toBe(1)
})

if (Platform.OS === 'android') {
  test('the back button goes to the first pane before it leaves the app', async () => {
    const listeners = new Set()
    const spy = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_name, listener) => {
        listeners.add(listener)
        return { remove: () => listeners.delete(listener) }
      })
    const isBackHandled = () =>
      act(async () => [...listeners].reverse().some((listener) => listener()))

    await plant.openAppAs('technician')
    await tap(/Me$/, 'tab')
    expect(await isBackHandled()).toBe(true)
    await screen.findByRole('tab', { name: /Work/, selected: true })
    expect(await isBackHandled()).toBe(false)
    spy.mockRestore()
  })
}
