import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { createContext, use, useState } from 'react'
import { Platform, StyleSheet, TextInput, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { theme } from '../../style/theme.js'
import { AppText, MAX_FONT_SCALE } from './AppText.js'
import { Icon } from './Icon.js'

/** In a sheet, the input must be the sheet library's own, which moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false)

export function FieldError({ message }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View role='alert' style={styles.error}>
      <Icon name='alert-circle-outline' size={16} color={theme.colors.error} />
      <AppText variant='small' color={theme.colors.error} style={styles.errorText}>
        {message}
      </AppText>
    </View>
  )
}

/**
 * A text input. `label` is for screen readers, and other props go to the input.
 *
 * @param error A message shown under the field. `isInvalid` marks the field without one.
 * @param children Shown inside the field, on the right.
 */
export function TextField({
  label,
  icon,
  error,
  isInvalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  children,
  ...inputProps
}) {
  const accent = useAccent()
  const InputComponent = use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      <View
        style={[styles.box, isFocused && { borderColor: accent }, (isInvalid || Boolean(error)) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} color={theme.colors.textMuted} style={styles.icon} />}
        <InputComponent
          aria-label={label}
          keyboardAppearance='dark'
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textMuted}
          cursorColor={accent}
          // On Android this would also be the opaque highlight behind selected text.
          selectionColor={Platform.select({ ios: accent })}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {children}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.colors.inputFill,
    borderColor: theme.colors.glassBorder,
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
  invalidBox: { borderColor: theme.colors.error },
  icon: { marginLeft: theme.spacing.md, marginRight: -theme.spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: theme.spacing.md,
    color: theme.colors.text,
    fontFamily: theme.fonts.body,
    fontSize: theme.typography.body.fontSize,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
})
