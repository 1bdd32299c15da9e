import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { DRAFT_ERROR_MESSAGES } from '../../messages/recipeEditor.js'
import { ActionButton } from '../core/ActionButton.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { TextField } from '../core/TextField.js'

const PLACEHOLDER = 'One ingredient on each line:\n200 g flour\n1½ cups buttermilk\n2 eggs, beaten'

const PasteListForm = observer(function PasteListForm({ form, onPasted }) {
  const [errorCode, setErrorCode] = useState(null)

  function changeText(text) {
    form.setPendingListText(text)
    setErrorCode(null)
  }

  function pasteIngredients() {
    const newErrorCode = form.pasteIngredients(form.pendingListText)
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
        value={form.pendingListText}
        error={DRAFT_ERROR_MESSAGES[errorCode]}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      <ActionButton label='Add to recipe' onPress={pasteIngredients} />
    </>
  )
})

/** Turns lines of text into ingredient rows. Text that was not added is still there when the sheet opens again. */
export function PasteListSheet({ form, isOpen, onClose }) {
  function handlePasted() {
    form.setPendingListText('')
    onClose()
  }

  return (
    <GlassSheet isOpen={isOpen} title='Paste a list' onClose={onClose}>
      <PasteListForm form={form} onPasted={handlePasted} />
    </GlassSheet>
  )
}

const styles = StyleSheet.create({
  input: { height: 136 },
})
