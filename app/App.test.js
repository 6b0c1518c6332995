import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { BackHandler, Platform } from 'react-native'
import { tap, type, withDemoPlant } from '#jest/phone'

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
