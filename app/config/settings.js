import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { SECOND } from '#rules/time.js'

export const appVersion = Constants.expoConfig.version
export const linkPrefix = `${Constants.expoConfig.scheme}://`

// The web build is served by the plant server itself.
export const defaultServerUrl =
  Platform.OS === 'web' && !__DEV__
    ? globalThis.location.origin
    : (Constants.expoConfig.extra?.serverUrl ?? null)

export const REQUEST_TIMEOUT = 15 * SECOND
export const PHOTO_TIMEOUT = 120 * SECOND
export const REFRESH_EVERY = 30 * SECOND
