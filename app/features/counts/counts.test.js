import { act, fireEvent, screen } from '@testing-library/react-native'
import { moveApp } from '#jest/appState'
import { withDemoPlant } from '#jest/phone'

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: false }),
    getCameraPermissionsAsync: async () => ({ granted: true }),
  },
  CameraView: () => null,
}))

const plant = withDemoPlant()

async function scan(text) {
  const field = (await screen.findAllByLabelText('Code')).at(-1)
  await act(async () => {
    fireEvent(field, 'submitEditing', { nativeEvent: { text } })
  })
}

async function tapEach(...texts) {
  for (const text of texts) {
    const words = (await screen.findAllByText(text)).at(-1)
    await act(async () => void fireEvent.press(words))
  }
}

test('starts a count by its label, counts with no signal, submits and closes', async () => {
  await plant.openAppAs('supervisor')
  await tapEach('Inventory', 'Counts', 'Start count', 'Scan a location label')
  await scan(' cur ')
  await screen.findByText('Scan the first item')

  // The camera is allowed in the phone's settings.
  await screen.findByText('Open settings')
  await act(async () => ['background', 'active'].forEach(moveApp))
  await screen.findByLabelText('Turn the torch on')

  await plant.setFaults({ offline: true })
  await scan('2001042000018')
  await tapEach('4', '7', '.', '5', 'Save')
  await screen.findByText('Counted 47.5')
  await tapEach('Review and submit', 'Submit count')
  await screen.findByText('1 line on this phone must be sent first.')

  await plant.setFaults({ offline: false })
  await tapEach('Close count', 'Close and post')
  expect(await screen.findByText('Closed')).toBeOnTheScreen()
  expect(screen.getByText('−5%')).toBeOnTheScreen()
})
