import {
  act,
  cleanupAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication'
import { moveApp } from '#jest/appState'
import { tap, withDemoPlant } from '#jest/phone'
import { MINUTE, SECOND } from '#rules/time.js'
import App from '../App'
import navigationRef from '../navigation/navigationRef'

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(),
}))

const plant = withDemoPlant()
const LOCKED = 'Treadshift is locked'

async function stayAwayFor(ms) {
  const leftAt = Date.now()
  await act(async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAt)
    moveApp('background')
    clock.mockReturnValue(leftAt + ms)
    moveApp('active')
    clock.mockRestore()
  })
}

test('locks at 5:00 away but not at 4:59, and on a cold start, unless the phone has lost its own lock', async () => {
  await plant.openAppAs('admin')
  await tap('Me', 'tab')
  await stayAwayFor(6 * MINUTE)
  expect(screen.queryByText(LOCKED)).toBeNull()

  authenticateAsync.mockResolvedValue({ success: true })
  await tap('App lock', 'switch')
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked())
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' })

  await stayAwayFor(5 * MINUTE - SECOND)
  expect(screen.queryByText(LOCKED)).toBeNull()
  await stayAwayFor(5 * MINUTE)
  await screen.findByText(LOCKED)
  expect(screen.queryByText('Ines Duarte')).toBeNull()

  // As a tap on a notification does.
  await act(async () => navigationRef.navigate('Password'))
  expect(screen.queryByText('New password')).toBeNull()

  authenticateAsync.mockResolvedValueOnce({ success: true })
  await tap('Unlock')
  await screen.findByText('New password')
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      cancelLabel: 'Cancel',
      disableDeviceFallback: false,
    })
  )

  // As iOS does for a background task.
  await cleanupAsync()
  authenticateAsync.mockClear()
  moveApp('background')
  render(<App />)
  await screen.findByText(LOCKED)
  expect(screen.queryByText('Me')).toBeNull()
  expect(authenticateAsync).not.toHaveBeenCalled()
  await act(async () => moveApp('active'))
  // Android's passcode screen is such a trip itself.
  await stayAwayFor(SECOND)
  expect(authenticateAsync).toHaveBeenCalledTimes(1)

  getEnrolledLevelAsync.mockResolvedValue(0)
  await tap('Unlock')
  await screen.findByText('Me')
})
