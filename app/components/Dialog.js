import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { t } from '../contexts/language'
import { colors, radii, space } from '../styles/theme'
import Text from './Text'

// Shown for as long as it is mounted. `high` keeps it clear of the keyboard.
export default function Dialog({ title, high, onClose, children }) {
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.wrapper, high && styles.high]}
        contentContainerStyle={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">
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
    borderRadius: radii.card,
    backgroundColor: colors.bar,
  },
  content: { padding: 20, gap: space.md },
})
