import { useEffect } from 'react'
import { AppState } from 'react-native'
import { create } from 'zustand'
import {
  askPermission,
  openSystemSettings,
  readPermission,
} from '../../services/push/notifications'

const usePermission = create(() => ({ permission: null }))

export const refreshPermission = async () =>
  usePermission.setState({ permission: await readPermission() })

async function turnOn() {
  await askPermission()
  await refreshPermission()
  if (usePermission.getState().permission !== 'on') await openSystemSettings?.()
}

// Read again on each return to the app, as it is changed in the system's settings.
export default function useNotificationPermission() {
  useEffect(() => {
    refreshPermission()
    const appState = AppState.addEventListener('change', refreshPermission)
    return () => appState.remove()
  }, [])
  return { ...usePermission(), turnOn }
}
