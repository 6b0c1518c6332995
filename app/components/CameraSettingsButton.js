import { t } from '../contexts/language'
import { openSystemSettings } from '../services/systemSettings'
import Button from './Button'

// A phone asks for the camera only once.
export default function CameraSettingsButton() {
  if (!openSystemSettings) return null
  return (
    <Button
      kind="link"
      icon="settings-outline"
      label={t('scanner.openSettings')}
      onPress={openSystemSettings}
    />
  )
}
