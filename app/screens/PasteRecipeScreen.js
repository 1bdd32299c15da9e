import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { validatePastedText } from '../../domain/recipeDraft/validateDraft.js'
import { ActionButton } from '../components/core/ActionButton.js'
import { AppText } from '../components/core/AppText.js'
import { ConfirmSheet } from '../components/core/ConfirmSheet.js'
import { DiscardGuard } from '../components/core/DiscardGuard.js'
import { Footnote } from '../components/core/Footnote.js'
import { Screen, ScreenBody } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { FieldError, TextField } from '../components/core/TextField.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { DRAFT_ERROR_MESSAGES } from '../messages/recipeEditor.js'
import { ROUTES } from '../navigation/routeNames.js'
import { theme } from '../style/theme.js'

const PLACEHOLDER = `For example:

Buttermilk pancakes

200 g flour
1½ cups buttermilk
2 eggs

Whisk, then rest for 10 minutes.
Fry until golden.`

export function PasteRecipeScreen({ navigation }) {
  const { recipeEditorStore } = useAppStore()
  const [text, setText] = useState('')
  const [errorCode, setErrorCode] = useState(null)
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false)
  const [isDraftCreated, setIsDraftCreated] = useState(false)

  // In an effect, because `DiscardGuard` blocks navigation until it has rendered as disabled.
  useEffect(() => {
    if (isDraftCreated) navigation.replace(ROUTES.recipeEditor, { isPasted: true })
  }, [isDraftCreated, navigation])

  function changeText(newText) {
    setText(newText)
    setErrorCode(null)
  }

  function createDraft() {
    recipeEditorStore.pasteRecipe(text)
    setIsDraftCreated(true)
  }

  function reviewRecipe() {
    const newErrorCode = validatePastedText(text)
    if (newErrorCode) setErrorCode(newErrorCode)
    else if (recipeEditorStore.newRecipeDraft) setIsConfirmingReplace(true)
    else createDraft()
  }

  return (
    <Screen>
      <ScreenHeader title='Paste a recipe'>
        <ActionButton label='Review' isSmall onPress={reviewRecipe} />
      </ScreenHeader>
      {errorCode && (
        <View style={styles.error}>
          <FieldError message={DRAFT_ERROR_MESSAGES[errorCode]} />
        </View>
      )}
      <ScreenBody>
        <AppText isMuted>Paste the title, ingredients and steps. You can check everything before it is saved.</AppText>
        <TextField
          label='Recipe text'
          placeholder={PLACEHOLDER}
          multiline
          value={text}
          isInvalid={errorCode !== null}
          onChangeText={changeText}
          inputStyle={styles.input}
        />
        <Footnote icon='lock-outline'>It is read on this phone and sent nowhere.</Footnote>
      </ScreenBody>
      <ConfirmSheet
        isOpen={isConfirmingReplace}
        title='Replace your unsaved draft?'
        description='You started another recipe and haven’t saved it. To keep it, finish it from the Cookbook first.'
        confirmLabel='Replace draft'
        cancelLabel='Keep draft'
        onConfirm={createDraft}
        onClose={() => setIsConfirmingReplace(false)}
      />
      <DiscardGuard
        isEnabled={text.trim() !== '' && !isDraftCreated}
        title='Discard this text?'
        description='It isn’t in your cookbook yet.'
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  // Outside the body, which a long paste scrolls to its end.
  error: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
  input: { minHeight: 280, maxHeight: 480 },
})
