import Toast from 'react-native-toast-message'

// `kind` is "success", "info" or "error".
export const toast = (text, kind = 'success') =>
  Toast.show({ type: kind, text1: text })
