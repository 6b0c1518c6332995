import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { colors, fonts, layout, radii, space } from '../styles/theme'
import FieldError from './FieldError'
import Icon from './Icon'
import Text from './Text'

// A text input with its label and error. `bare` keeps the label for screen readers only.
export default function Field({
  label,
  bare,
  icon,
  hint,
  error,
  onChange,
  trailing,
  ...input
}) {
  const [hasFocus, setHasFocus] = useState(false)
  return (
    <View style={layout.stack}>
      {!bare && <Text variant="heading">{label}</Text>}
      <View
        style={[
          styles.box,
          hasFocus && styles.focused,
          error && styles.wrong,
          input.readOnly && styles.fixed,
        ]}>
        {icon && <Icon name={icon} color={colors.muted} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.actionText}
          // iOS lifts a multiline input over the keyboard only if it does not scroll.
          scrollEnabled={input.multiline ? false : undefined}
          onChangeText={onChange}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.actionText },
  wrong: { borderColor: colors.danger },
  fixed: { backgroundColor: colors.canvas, borderColor: colors.divider },
  icon: { marginLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
})
