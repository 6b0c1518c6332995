import { useEffect } from 'react'
import { create } from 'zustand'
import { onReturnToApp } from '../../services/onReturnToApp'
import {
  askPermission,
  readPermission,
} from '../../services/push/notifications'
import { openSystemSettings } from '../../services/systemSettings'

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
    return onReturnToApp(refreshPermission)
  }, [])
  return { ...usePermission(), turnOn }
}
