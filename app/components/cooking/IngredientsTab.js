import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatIngredientLabel } from '../../messages/cooking.js'
import { formatList } from '../../messages/formatting.js'
import { COOKING_TABS } from '../../navigation/cookingTabs.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { DisplayTitle } from '../core/DisplayTitle.js'
import { ProgressBar } from '../core/ProgressBar.js'
import { Screen, ScreenBody, ScreenFooter } from '../core/Screen.js'
import { ServingsStepper } from '../core/ServingsStepper.js'
import { LastCookNote } from '../journal/LastCookNote.js'
import { ConflictWarning } from '../recipe/ConflictWarning.js'
import { IngredientSections } from '../recipe/IngredientSections.js'
import { TimerChipRow } from '../timers/TimerChipRow.js'
import { ChecklistRow } from './ChecklistRow.js'
import { CookingHeader } from './CookingHeader.js'
import { StopCookingButton } from './StopCookingButton.js'
import { useIsScreenVisible } from './useIsScreenVisible.js'
import { useSpeech } from './useSpeech.js'

export const IngredientsTab = observer(function IngredientsTab(tabProps) {
  const { recipe, session, isSpeechOn } = tabProps
  const navigation = useNavigation()
  const { cookingStore, preferencesStore } = useAppStore()
  const isVisible = useIsScreenVisible()
  const { ingredients } = recipe
  const { checkedIngredientIds, servings } = session
  const accent = getMoodColor(session.mood)
  const amountOptions = preferencesStore.getAmountOptions(servings / recipe.baseServings)
  const formatLabel = ingredient => formatIngredientLabel(ingredient, amountOptions)
  useSpeech(isVisible && isSpeechOn && `You need ${formatList(ingredients.map(formatLabel))}.`)

  return (
    <Screen accent={accent}>
      <CookingHeader {...tabProps} subtitle={`Serves ${servings}`} />
      <ScreenBody>
        <View style={[styles.row, styles.heading]}>
          <DisplayTitle>Round them up</DisplayTitle>
          <AppText isBold color={accent}>
            {checkedIngredientIds.length} of {ingredients.length}
          </AppText>
        </View>
        <ProgressBar label='Ingredients ready' value={checkedIngredientIds.length} maxValue={ingredients.length} />
        <ConflictWarning recipe={recipe} />
        <LastCookNote recipeId={recipe.id} />
        <IngredientSections
          ingredients={ingredients}
          renderIngredient={ingredient => (
            <ChecklistRow
              key={ingredient.id}
              ingredient={ingredient}
              amountOptions={amountOptions}
              isChecked={checkedIngredientIds.includes(ingredient.id)}
              onChange={isChecked => cookingStore.setIngredientChecked(recipe.id, ingredient.id, isChecked)}
            />
          )}
        />
        <View style={styles.row}>
          <ServingsStepper servings={servings} onChange={value => cookingStore.setServings(recipe.id, value)} />
          <StopCookingButton recipe={recipe} style={styles.stopButton} />
        </View>
      </ScreenBody>
      <TimerChipRow recipeId={recipe.id} />
      <ScreenFooter>
        <ActionButton label='On to the steps' onPress={() => navigation.navigate(COOKING_TABS.steps)} />
      </ScreenFooter>
    </Screen>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: theme.spacing.sm },
  heading: { alignItems: 'baseline', marginTop: theme.spacing.xs },
  stopButton: { paddingHorizontal: theme.spacing.sm },
})
