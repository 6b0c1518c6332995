import { AppState } from 'react-native'

const listeners = new Set()

AppState.currentState = 'active'
AppState.addEventListener.mockImplementation((_name, listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
})

// Sends the app to the "background", or makes it "active" again.
export function moveApp(state) {
  AppState.currentState = state
  for (const listener of [...listeners]) listener(state)
}
