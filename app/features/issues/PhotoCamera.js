import { CameraView } from 'expo-camera'
import { useRef, useState } from 'react'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import FieldError from '../../components/FieldError'
import Sheet from '../../components/Sheet'
import { t } from '../../contexts/language'
import useCameraAccess from '../../hooks/useCameraAccess'
import { layout } from '../../styles/theme'

export default function PhotoCamera({ onTaken, onClose }) {
  const { access, onMountError } = useCameraAccess()
  const camera = useRef()
  const [shutter, setShutter] = useState('starting')

  async function takePhoto() {
    setShutter('busy')
    try {
      onTaken((await camera.current.takePictureAsync({ imageType: 'jpg' })).uri)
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
        <EmptyState
          icon="videocam-off-outline"
          title={t('scanner.noCamera')}
          message={t('photos.noCameraHelp')}
        />
      )}
    </Sheet>
  )
}
