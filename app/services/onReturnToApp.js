import { AppState } from 'react-native'

// Hears each time that the app comes to the front. Gives a function that stops.
export function onReturnToApp(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}
