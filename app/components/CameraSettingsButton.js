import { t } from '../contexts/language'
import { openSystemSettings } from '../services/push/notifications'
import Button from './Button'

// A phone asks for the camera only once. A page cannot open its browser's settings.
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
