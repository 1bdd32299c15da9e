import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../components/core/ActionButton.js'
import { AppText } from '../components/core/AppText.js'
import { Chip, ChipGroup } from '../components/core/Chip.js'
import { DisplayTitle } from '../components/core/DisplayTitle.js'
import { IconButton } from '../components/core/IconButton.js'
import { Panel } from '../components/core/Panel.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { ServingsStepper } from '../components/core/ServingsStepper.js'
import { TitledSection } from '../components/core/TitledSection.js'
import { RecipeHistory } from '../components/journal/RecipeHistory.js'
import { ConflictWarning } from '../components/recipe/ConflictWarning.js'
import { IngredientRow } from '../components/recipe/IngredientRow.js'
import { IngredientSections } from '../components/recipe/IngredientSections.js'
import { MoodChip } from '../components/recipe/MoodChip.js'
import { getRecipeAccent } from '../components/recipe/recipeAppearance.js'
import { RecipeCover } from '../components/recipe/RecipeCover.js'
import { RecipeFactChips } from '../components/recipe/RecipeFactChips.js'
import { RecipeMenu } from '../components/recipe/RecipeMenu.js'
import { RecipeTeaser } from '../components/recipe/RecipeTeaser.js'
import { StepList } from '../components/recipe/StepList.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useServices } from '../context/ServicesContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'
import { useStartCooking } from '../hooks/useStartCooking.js'
import { DIET_LABELS } from '../messages/labels.js'
import { theme } from '../style/theme.js'

function RecipeTags({ recipe }) {
  if (recipe.moodTags.length + recipe.dietTags.length === 0) return null
  return (
    <TitledSection title='Tags'>
      <ChipGroup>
        {recipe.moodTags.map(mood => (
          <MoodChip key={mood} mood={mood} isSelected={false} />
        ))}
        {recipe.dietTags.map(diet => (
          <Chip key={diet} icon='leaf' label={DIET_LABELS[diet]} />
        ))}
      </ChipGroup>
    </TitledSection>
  )
}

/** Params: `{ recipeId }`, and from Pick for me also the `mood` to cook in. */
export const RecipeDetailScreen = observer(function RecipeDetailScreen({ route }) {
  const { cookingStore, recipeStore, shoppingStore } = useAppStore()
  const { haptics } = useServices()
  const startCooking = useStartCooking()
  const [chosenServings, setChosenServings] = useState(null)
  const recipe = recipeStore.getRecipe(route.params.recipeId)
  useGoBackWhen(!recipe)
  if (!recipe) return <Screen />

  const cookingSession = cookingStore.getSession(recipe.id)
  const servings = cookingSession?.servings ?? chosenServings ?? recipe.baseServings
  const isSaved = recipe.status === 'saved'

  function changeServings(newServings) {
    if (cookingSession) cookingStore.setServings(recipe.id, newServings)
    else setChosenServings(newServings)
  }

  function toggleSaved() {
    haptics.playImpact()
    recipeStore.toggleSaved(recipe.id)
  }

  return (
    <Screen accent={getRecipeAccent(recipe)}>
      <ScreenHeader>
        <IconButton
          label={isSaved ? 'Unsave' : 'Save'}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          variant={isSaved ? 'selected' : 'secondary'}
          onPress={toggleSaved}
        />
        <RecipeMenu recipe={recipe} servings={servings} />
      </ScreenHeader>
      <ScreenBody>
        <RecipeCover recipe={recipe} maxRingSize={160} style={styles.cover} />
        <View style={styles.titles}>
          <DisplayTitle>{recipe.title}</DisplayTitle>
          <RecipeTeaser recipe={recipe} />
        </View>
        <ChipGroup>
          {recipe.moodTags.length > 0 && <MoodChip mood={recipe.moodTags[0]} />}
          <RecipeFactChips recipe={recipe} />
        </ChipGroup>
        <ConflictWarning recipe={recipe} />
        <TitledSection
          title='Ingredients'
          accessory={<ServingsStepper servings={servings} onChange={changeServings} />}
        >
          <IngredientSections
            ingredients={recipe.ingredients}
            renderIngredient={ingredient => (
              <IngredientRow key={ingredient.id} ingredient={ingredient} scaleFactor={servings / recipe.baseServings} />
            )}
          />
        </TitledSection>
        <TitledSection title='Steps'>
          <StepList steps={recipe.steps} />
        </TitledSection>
        {Boolean(recipe.notes) && (
          <TitledSection title='Notes'>
            <Panel>
              <AppText selectable>{recipe.notes}</AppText>
            </Panel>
          </TitledSection>
        )}
        <RecipeHistory recipe={recipe} />
        <RecipeTags recipe={recipe} />
      </ScreenBody>
      <ScreenFooter isRow>
        <ActionButton
          label='Add to list'
          icon='basket-plus-outline'
          variant='secondary'
          onPress={() => shoppingStore.addRecipe(recipe, servings)}
          style={styles.footerButton}
        />
        <ActionButton
          label={cookingSession ? 'Keep cooking' : 'Start cooking'}
          icon='pot-steam-outline'
          onPress={() => startCooking(recipe, { servings, mood: route.params.mood })}
          style={styles.footerButton}
        />
      </ScreenFooter>
    </Screen>
  )
})

const styles = StyleSheet.create({
  cover: { flexGrow: 0, height: 208, marginBottom: -theme.spacing.md },
  titles: { gap: theme.spacing.xs },
  footerButton: { flexGrow: 1, paddingHorizontal: theme.spacing.sm },
})
