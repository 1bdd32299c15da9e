import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { DRAFT_ERROR_MESSAGES } from '../../messages/recipeEditor.js'
import { ActionButton } from '../core/ActionButton.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { TextField } from '../core/TextField.js'

const PLACEHOLDER = 'One ingredient on each line:\n200 g flour\n1½ cups buttermilk\n2 eggs, beaten'

function PasteListForm({ form, initialText, onChangeText, onPasted }) {
  const [text, setText] = useState(initialText)
  const [errorCode, setErrorCode] = useState(null)

  function changeText(newText) {
    setText(newText)
    setErrorCode(null)
    onChangeText(newText)
  }

  function pasteIngredients() {
    const newErrorCode = form.pasteIngredients(text)
    setErrorCode(newErrorCode)
    if (!newErrorCode) onPasted()
  }

  return (
    <>
      <TextField
        label='Ingredient list'
        placeholder={PLACEHOLDER}
        multiline
        autoCapitalize='none'
        value={text}
        error={DRAFT_ERROR_MESSAGES[errorCode]}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      <ActionButton label='Add to recipe' onPress={pasteIngredients} />
    </>
  )
}

/** Turns lines of text into ingredient rows. Text that was not added is still there when the sheet opens again. */
export function PasteListSheet({ form, isOpen, onClose }) {
  const [pendingText, setPendingText] = useState('')

  function handlePasted() {
    setPendingText('')
    onClose()
  }

  return (
    <GlassSheet isOpen={isOpen} title='Paste a list' onClose={onClose}>
      <PasteListForm form={form} initialText={pendingText} onChangeText={setPendingText} onPasted={handlePasted} />
    </GlassSheet>
  )
}

const styles = StyleSheet.create({
  input: { height: 136 },
})
