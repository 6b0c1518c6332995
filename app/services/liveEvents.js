const listeners = new Map()

// Hears the server's events of one name. "connected" follows each (re)connection.
// Gives a function that stops listening.
export function onLiveEvent(name, listener) {
  if (!listeners.has(name)) listeners.set(name, new Set())
  listeners.get(name).add(listener)
  return () => void listeners.get(name).delete(listener)
}

export const emitLiveEvent = (name, data) =>
  listeners.get(name)?.forEach((listener) => listener(data))
