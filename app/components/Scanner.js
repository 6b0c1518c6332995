import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../contexts/language'
import useCameraAccess from '../hooks/useCameraAccess'
import { prepareDecoder } from '../services/barcodeDecoder'
import { colors, radii, space } from '../styles/theme'
import Field from './Field'
import IconButton from './IconButton'
import Notice from './Notice'
import Viewfinder from './Viewfinder'

// Reads a code from the camera, from a hardware scanner that types, or as typed
// by hand, and calls `onCode(text, barcodeType?)`.
export default function Scanner({ onCode, paused, height = 280 }) {
  const { access, onMountError } = useCameraAccess(prepareDecoder)
  const [typed, setTyped] = useState('')
  const [wantsKeyboard, setWantsKeyboard] = useState(false)
  const input = useRef()
  const isDenied = access === 'denied'
  const showsKeyboard = wantsKeyboard || isDenied

  // A hardware scanner types into whatever has the focus. The keyboard stays down until asked for.
  useEffect(() => {
    input.current.blur()
    if (!paused) input.current.focus()
  }, [paused, showsKeyboard])

  function submit(text) {
    setTyped('')
    if (text.trim()) onCode(text.trim())
  }

  return (
    <View style={styles.scanner}>
      {isDenied ? (
        <Notice
          kind="info"
          title={t('scanner.noCamera')}
          message={t('scanner.noCameraHelp')}
        />
      ) : (
        <View style={[styles.camera, { height }]}>
          {access === 'granted' && (
            <Viewfinder
              onCode={onCode}
              paused={paused}
              onMountError={onMountError}
            />
          )}
        </View>
      )}
      <Field
        bare
        ref={input}
        icon="keypad-outline"
        label={t('scanner.code')}
        placeholder={t(isDenied ? 'scanner.typeCode' : 'scanner.typeInstead')}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        onTouchEnd={() => setWantsKeyboard(true)}
        inputMode={showsKeyboard ? 'text' : 'none'}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          typed !== '' && (
            <IconButton
              icon="arrow-forward-circle"
              size={32}
              color={colors.actionText}
              label={t('scanner.lookUp')}
              onPress={() => submit(typed)}
            />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  scanner: { gap: space.md },
  camera: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
})
