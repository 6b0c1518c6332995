import { ScrollView, StyleSheet, TextInput, View } from 'react-native'
import { decimalMarks } from '#rules/typedQuantity.js'
import Button from '../../../components/Button'
import FieldError from '../../../components/FieldError'
import IconButton from '../../../components/IconButton'
import Keypad from '../../../components/Keypad'
import Text from '../../../components/Text'
import { currentLanguage, t } from '../../../contexts/language'
import { colors, fonts, layout, radii, space } from '../../../styles/theme'
import { amountText } from '../../products/looks'
import { entriesText } from '../looks'
import { lineOf, saveDraft, takeOut } from './keypadDraft'
import useTypedQuantity from './useTypedQuantity'

// Lies over its screen, so that the camera stays on, ready for the next label.
export default function QuantityPad({ count, draft, onClose }) {
  const { product } = draft
  const isCorrection = !draft.scannedAt
  const closeIfDone = (isDone) => isDone && onClose()
  const { text, error, setText, pressKey, attempt, submit } = useTypedQuantity(
    isCorrection ? product.countedQty : undefined,
    (qty) => saveDraft(count, draft, qty).then(closeIfDone)
  )
  const expected = amountText(product.expectedQty, product)
  const line = lineOf(count, product)

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[layout.page, styles.content]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="code" numberOfLines={2}>
              {product.productName}
            </Text>
            <Text variant="caption">
              {`${product.productCode} · ${t('counts.expected', { qty: expected })}`}
            </Text>
            {line && (
              <Text variant="caption" color={colors.amber} numberOfLines={2}>
                {t('counts.soFar', { entries: entriesText(line) })}
              </Text>
            )}
          </View>
          {isCorrection && (
            <IconButton
              icon="trash-outline"
              color={colors.danger}
              label={t('counts.takeOut.action')}
              onPress={() =>
                attempt(() => takeOut(count, product).then(closeIfDone))
              }
            />
          )}
        </View>
        <View style={[styles.display, error && styles.wrong]}>
          {/* A handheld's own keys type here. The system's keyboard stays down. */}
          <TextInput
            autoFocus
            selectTextOnFocus={isCorrection}
            inputMode="none"
            submitBehavior="submit"
            blurOnSubmit={false}
            aria-label={t('counts.quantity')}
            placeholder={t('counts.quantity')}
            placeholderTextColor={colors.muted}
            aria-invalid={Boolean(error)}
            maxFontSizeMultiplier={1.2}
            selectionColor={colors.actionText}
            value={text}
            onChangeText={setText}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
            style={[styles.input, !text && styles.prompt]}
          />
          <Text variant="code" color={colors.muted}>
            {product.unit}
          </Text>
        </View>
        <FieldError message={error} />
        <View style={styles.keys}>
          <Keypad
            onKey={pressKey}
            decimalMark={decimalMarks[currentLanguage()]}
          />
        </View>
      </ScrollView>
      <View style={[layout.page, styles.actions]}>
        <Button
          kind="outline"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.cancel}
        />
        <Button
          icon="checkmark"
          label={t('common.save')}
          onPress={() => submit(text)}
          style={layout.fill}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: 0,
  },
  // Most of the spare room goes to the keys.
  keys: { flexGrow: 8 },
  display: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: colors.actionText,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    textAlign: 'right',
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 38,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prompt: { fontFamily: fonts.regular, fontSize: 20 },
  actions: { flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
  cancel: { minWidth: '32%' },
})
