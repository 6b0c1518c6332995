import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'

configure({ asyncUtilTimeout: 60_000 })

// A real server answers when it likes, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// Nothing has a size here, so FlashList would draw no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}))

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      version: require('../../package.json').version,
      scheme: 'treadshift',
    },
  },
}))

jest.mock('expo-crypto', () => ({ randomUUID: require('crypto').randomUUID }))

jest.mock('expo-secure-store', () => {
  const keychain = new Map()
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})

// Node's own HTTP client streams in place of the phone's, from the real server.
jest.mock('expo/fetch', () => ({
  fetch: (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const request = require('http').get(url, { headers }, (response) => {
        const chunks = response[Symbol.asyncIterator]()
        resolve({
          ok: response.statusCode === 200,
          body: { getReader: () => ({ read: () => chunks.next() }) },
        })
      })
      request.on('error', reject)
      signal.addEventListener('abort', () => request.destroy())
    }),
}))

jest.mock(
  'expo-notifications',
  () => require('./notificationTray').notificationsModule
)
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

// A test picks a date by calling the picker's `onValueChange`.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))
