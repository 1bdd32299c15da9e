import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from './ActionButton.js'
import { TextField } from './TextField.js'

const CONFIRMATION_DURATION_MS = 2500

/** The submit button inside a `TextField`. */
export function FieldButton(buttonProps) {
  return <ActionButton variant='link' isSmall style={styles.button} {...buttonProps} />
}

/**
 * A field that adds its text to a list and keeps the focus for the next entry. `onAdd(text)` returns a short
 * confirmation, which replaces the placeholder for a moment, because the keyboard would cover a snackbar.
 */
export function QuickAddField({ placeholder, onAdd, ...fieldProps }) {
  const { haptics } = useServices()
  const [{ text, confirmation }, setState] = useState({ text: '', confirmation: null })
  const hasText = text.trim() !== ''
  useAnnouncement(confirmation)

  useEffect(() => {
    if (!confirmation) return
    const timeoutId = setTimeout(() => setState(state => ({ ...state, confirmation: null })), CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [confirmation])

  function submitText() {
    if (!hasText) return
    haptics.playSelection()
    setState({ text: '', confirmation: onAdd(text) })
  }

  return (
    <TextField
      icon={confirmation ? 'check' : 'plus'}
      placeholder={confirmation ?? placeholder}
      placeholderTextColor={confirmation ? theme.colors.success : theme.colors.textMuted}
      value={text}
      autoCapitalize='none'
      enterKeyHint='done'
      submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
      onChangeText={newText => setState({ text: newText, confirmation: null })}
      onSubmitEditing={submitText}
      {...fieldProps}
    >
      {hasText && <FieldButton label='Add' onPress={submitText} />}
    </TextField>
  )
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: theme.spacing.md },
})
