import { CameraView } from 'expo-camera'
import * as Haptics from 'expo-haptics'
import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SECOND } from '#rules/time.js'
import { t } from '../contexts/language'
import { colors, radii } from '../styles/theme'
import IconButton from './IconButton'

const barcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code128',
    'code39',
    'qr',
    'datamatrix',
  ],
}

// A label counts again only after it has been out of sight for this long.
const SAME_LABEL_GAP = 2 * SECOND

export default function Viewfinder({ onCode, paused, onMountError }) {
  const [isTorchOn, setIsTorchOn] = useState(false)
  const lastSeenAt = useRef(new Map())
  // On the web, the camera keeps the first handler that it is given.
  const latest = useRef()
  useEffect(() => {
    latest.current = { onCode, paused }
  })

  const read = useCallback(({ data: shown, raw, type }) => {
    // Android's `data` is a form for display, which may lack a GS1 code's separators.
    const data = raw ?? shown
    const now = Date.now()
    const isStillInSight = now - lastSeenAt.current.get(data) < SAME_LABEL_GAP
    if (latest.current.paused && !isStillInSight) return
    lastSeenAt.current.set(data, now)
    if (isStillInSight) return
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    latest.current.onCode(data, type)
  }, [])

  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={barcodeSettings}
        onBarcodeScanned={read}
        onMountError={onMountError}
      />
      <View style={styles.frame} />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        color={isTorchOn ? colors.amber : colors.text}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: '62%',
    height: '60%',
    borderWidth: 2,
    borderColor: colors.actionText,
    borderRadius: radii.card,
  },
  torch: {
    position: 'absolute',
    top: 4,
    right: 4,
    borderRadius: 24,
    backgroundColor: colors.scrim,
  },
})
