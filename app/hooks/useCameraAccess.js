import { Camera } from 'expo-camera'
import { useEffect, useState } from 'react'

// Asks for the camera. `access` is "asking", "granted" or "denied".
// `prepare` is any set-up that has to finish before the camera starts.
export default function useCameraAccess(prepare) {
  const [access, setAccess] = useState('asking')
  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepare?.()]).then(
      ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied')
    )
  }, [prepare])
  return { access, onMountError: () => setAccess('denied') }
}
