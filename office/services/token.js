import { useSyncExternalStore } from 'react'

const KEY = 'office.token'

export const readToken = () => localStorage.getItem(KEY)

export function setToken(token) {
  if (token) localStorage.setItem(KEY, token)
  else localStorage.removeItem(KEY)
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: KEY }))
}

export function onTokenChange(listener) {
  const hear = ({ key }) => key === KEY && listener()
  addEventListener('storage', hear)
  return () => removeEventListener('storage', hear)
}

export const useToken = () => useSyncExternalStore(onTokenChange, readToken)
