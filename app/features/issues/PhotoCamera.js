import { CameraView } from 'expo-camera'
import { useRef, useState } from 'react'
import Button from '../../components/Button'
import CameraSettingsButton from '../../components/CameraSettingsButton'
import EmptyState from '../../components/EmptyState'
import FieldError from '../../components/FieldError'
import Sheet from '../../components/Sheet'
import { t } from '../../contexts/language'
import useCameraAccess from '../../hooks/useCameraAccess'
import { layout } from '../../styles/theme'

const FRAME_WAIT = 500

// A browser calls its camera ready before the first frame has come.
async function takePicture(camera, triesLeft = 30) {
  try {
    return await camera.current.takePictureAsync({ imageType: 'jpg' })
  } catch (error) {
    if (error.code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0) throw error
    await new Promise((resolve) => setTimeout(resolve, FRAME_WAIT))
    return takePicture(camera, triesLeft - 1)
  }
}

export default function PhotoCamera({ onTaken, onLibrary, onClose }) {
  const { access, onMountError } = useCameraAccess()
  const camera = useRef()
  const [shutter, setShutter] = useState('starting')

  async function takePhoto() {
    setShutter('busy')
    try {
      onTaken((await takePicture(camera)).uri)
      onClose()
    } catch {
      setShutter('failed')
    }
  }

  const footer = (
    <>
      <FieldError message={shutter === 'failed' && t('photos.notTaken')} />
      <Button
        icon="camera"
        label={t('photos.take')}
        disabled={shutter === 'starting'}
        busy={shutter === 'busy'}
        onPress={takePhoto}
      />
    </>
  )

  return (
    <Sheet
      title={t('photos.camera')}
      onClose={onClose}
      footer={access === 'granted' && footer}>
      {access === 'granted' && (
        <CameraView
          ref={camera}
          facing="back"
          style={layout.fill}
          onCameraReady={() => setShutter('ready')}
          onMountError={onMountError}
        />
      )}
      {access === 'denied' && (
        <>
          <EmptyState
            icon="videocam-off-outline"
            title={t('scanner.noCamera')}
            message={t('photos.noCameraHelp')}
            action={{
              icon: 'images',
              label: t('photos.choose'),
              onPress: () => onLibrary().then(onClose),
            }}
          />
          <CameraSettingsButton />
        </>
      )}
    </Sheet>
  )
}
