import { useIsFocused } from '@react-navigation/native'
import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { t } from '../contexts/language'
import { useIsLocked } from '../contexts/lock'
import useCameraAccess from '../hooks/useCameraAccess'
import { prepareDecoder } from '../services/barcodeDecoder'
import { colors, radii, space } from '../styles/theme'
import CameraSettingsButton from './CameraSettingsButton'
import Field from './Field'
import IconButton from './IconButton'
import Notice from './Notice'
import Viewfinder from './Viewfinder'

// Reads a code from the camera, from a hardware scanner that types, or as typed
// by hand, and calls `onCode(text, barcodeType?)`. Its `ref` can `focus()`.
export default function Scanner({ ref, onCode, paused, height }) {
  const usualHeight = Math.round(useWindowDimensions().height * 0.4)
  const { access, onMountError } = useCameraAccess(prepareDecoder)
  const [typed, setTyped] = useState('')
  const [wantsKeyboard, setWantsKeyboard] = useState(false)
  const input = useRef()
  // On Android, a camera that opens and closes over this one leaves it black.
  const isInView = useIsFocused()
  const isResting = useIsLocked() || paused
  const isDenied = access === 'denied'
  const showsKeyboard = wantsKeyboard || isDenied

  // A hardware scanner types into whatever has the focus. The keyboard stays down until asked for.
  useEffect(() => {
    if (isResting) input.current.blur()
    else input.current.focus()
  }, [isResting])

  useImperativeHandle(ref, () => ({ focus: () => input.current.focus() }), [])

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
          message={t('scanner.noCameraHelp')}>
          <CameraSettingsButton />
        </Notice>
      ) : (
        <View style={[styles.camera, { height: height ?? usualHeight }]}>
          {access === 'granted' && isInView && (
            <Viewfinder
              onCode={onCode}
              paused={isResting}
              onMountError={onMountError}
            />
          )}
        </View>
      )}
      <Field
        // Android would refocus the old input before its mode had changed.
        key={showsKeyboard}
        // On iOS, the effect's focus comes before the sheet has opened.
        autoFocus={!isResting}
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
