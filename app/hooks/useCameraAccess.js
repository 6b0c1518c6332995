import { Camera } from 'expo-camera'
import { useEffect, useState } from 'react'
import { onReturnToApp } from '../services/onReturnToApp'

const accessAfter = (permission, prepare) =>
  Promise.all([permission, prepare?.()]).then(
    ([{ granted }]) => (granted ? 'granted' : 'denied'),
    () => 'denied'
  )

// Asks for the camera. `access` is "asking", "granted" or "denied".
// `prepare` is any set-up that has to finish before the camera starts.
export default function useCameraAccess(prepare) {
  const [access, setAccess] = useState('asking')
  useEffect(() => {
    if (access === 'asking')
      accessAfter(Camera.requestCameraPermissionsAsync(), prepare).then(
        setAccess
      )
    if (access !== 'denied') return
    // Its user may be on the way to allow it in the phone's settings.
    return onReturnToApp(() =>
      accessAfter(Camera.getCameraPermissionsAsync(), prepare).then(setAccess)
    )
  }, [access, prepare])
  return { access, onMountError: () => setAccess('denied') }
}
