import { AccessibilityInfo, Platform } from 'react-native'
import Toast from 'react-native-toast-message'
import { errorText } from '../utils/errorText'

// `kind` is "success", "info" or "error".
export function toast(text, kind = 'success') {
  // Or the last toast's timer could still fire, and take this one with it.
  Toast.hide()
  Toast.show({ type: kind, text1: text })
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text)
}

export const toastError = (error) => toast(errorText(error), 'error')
