import { useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useIsInView } from '../contexts/inView'
import { t } from '../contexts/language'
import { colors, radii, space } from '../styles/theme'
import Text from './Text'

// Shown for as long as it is mounted, and its screen is in view. One that is
// typed into stands `high`. Any other puts away the keyboard, which would cover it.
export default function Dialog({ title, high, onClose, children }) {
  useEffect(() => {
    if (!high && Keyboard.isVisible()) Keyboard.dismiss()
  }, [high])

  if (!useIsInView()) return null
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.wrapper, high && styles.high]}
        contentContainerStyle={styles.dialog}>
        <ScrollView
          automaticallyAdjustKeyboardInsets={high}
          keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-label={title} style={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  wrapper: { padding: space.lg },
  high: { justifyContent: 'flex-start' },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.bar,
  },
  content: { padding: 20, gap: space.md },
})
