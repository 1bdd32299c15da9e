import { observer } from 'mobx-react-lite'
import { useEffect, useRef, useState } from 'react'
import { ActionButton } from '../components/core/ActionButton.js'
import { DiscardGuard, DiscardSheet } from '../components/core/DiscardGuard.js'
import { Screen } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { DetailsSection } from '../components/editor/DetailsSection.js'
import { DraftNotice } from '../components/editor/DraftNotice.js'
import { IngredientsSection } from '../components/editor/IngredientsSection.js'
import { AnchoredBody } from '../components/editor/ScrollAnchor.js'
import { StepsSection } from '../components/editor/StepsSection.js'
import { TagsSection } from '../components/editor/TagsSection.js'
import { TitleSection } from '../components/editor/TitleSection.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useServices } from '../context/ServicesContext.js'
import { ROUTES } from '../navigation/routeNames.js'

/** Params: `{ recipeId }` to edit a recipe, `{ isPasted: true }` to review a pasted one, or none for a new one. */
export const RecipeEditorScreen = observer(function RecipeEditorScreen({ navigation, route }) {
  const { recipeEditorStore } = useAppStore()
  const { haptics } = useServices()
  const [form] = useState(() => recipeEditorStore.createForm(route.params?.recipeId))
  const [isConfirmingSave, setIsConfirmingSave] = useState(false)
  const bodyRef = useRef(null)
  const { isNewRecipe, savedRecipeId } = form

  // In an effect, because `DiscardGuard` blocks navigation until it has rendered as disabled.
  useEffect(() => {
    if (!savedRecipeId) return
    if (isNewRecipe) navigation.replace(ROUTES.recipeDetail, { recipeId: savedRecipeId })
    else navigation.goBack()
  }, [isNewRecipe, navigation, savedRecipeId])

  function saveRecipe() {
    if (form.saveRecipe()) {
      haptics.playSuccess()
      return
    }
    const [firstError] = form.errors
    haptics.playWarning()
    bodyRef.current.scrollToAnchor(firstError.rowId ?? firstError.field)
  }

  return (
    <Screen isEdgeToEdge>
      <ScreenHeader title={isNewRecipe ? 'New recipe' : 'Edit recipe'} backIcon='close' backLabel='Close editor'>
        <ActionButton
          label='Save'
          isSmall
          onPress={form.hasPendingList ? () => setIsConfirmingSave(true) : saveRecipe}
        />
      </ScreenHeader>
      <AnchoredBody ref={bodyRef}>
        <DraftNotice form={form} isPasted={route.params?.isPasted} />
        <TitleSection form={form} />
        <IngredientsSection form={form} />
        <StepsSection form={form} />
        <TagsSection form={form} />
        <DetailsSection form={form} />
      </AnchoredBody>
      <DiscardGuard
        isEnabled={form.hasChanges || form.hasPendingList}
        title={isNewRecipe ? 'Discard this recipe?' : 'Discard your changes?'}
        description={isNewRecipe ? 'It isn’t in your cookbook yet.' : 'The recipe stays as it was last saved.'}
        onDiscard={() => form.discardChanges()}
      />
      <DiscardSheet
        isOpen={isConfirmingSave}
        title='Save without your pasted list?'
        description='The text in “Paste a list” hasn’t been added to the ingredients.'
        confirmLabel='Save without it'
        onConfirm={saveRecipe}
        onClose={() => setIsConfirmingSave(false)}
      />
    </Screen>
  )
})
