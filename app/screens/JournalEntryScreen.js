import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { ActionButton } from '../components/core/ActionButton.js'
import { Chip, ChipGroup } from '../components/core/Chip.js'
import { ConfirmSheet } from '../components/core/ConfirmSheet.js'
import { DisplayTitle } from '../components/core/DisplayTitle.js'
import { Footnote } from '../components/core/Footnote.js'
import { IconButton } from '../components/core/IconButton.js'
import { ListRow } from '../components/core/ListRow.js'
import { RowPanel } from '../components/core/Panel.js'
import { Screen, ScreenBody, ScreenFooter } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { CookLogCover } from '../components/journal/CookLogCover.js'
import { CookLogForm } from '../components/journal/CookLogForm.js'
import { CookLogMoodRow } from '../components/journal/CookLogMoodRow.js'
import { ConflictWarning } from '../components/recipe/ConflictWarning.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'
import { useStartCooking } from '../hooks/useStartCooking.js'
import { formatDate } from '../messages/dates.js'
import { formatCookingDuration } from '../messages/journal.js'
import { ROUTES } from '../navigation/routeNames.js'
import { getMoodColor } from '../style/theme.js'

export const JournalEntryScreen = observer(function JournalEntryScreen({ navigation, route }) {
  const { journalStore, recipeStore } = useAppStore()
  const startCooking = useStartCooking()
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const cookLog = journalStore.getCookLog(route.params.cookLogId)
  useGoBackWhen(!cookLog)
  if (!cookLog) return <Screen />

  const recipe = recipeStore.getRecipe(cookLog.recipeId)
  const duration = formatCookingDuration(cookLog)

  return (
    <Screen accent={getMoodColor(cookLog.mood)}>
      <ScreenHeader title={formatDate(cookLog.finishedAt)}>
        <IconButton label='Delete this entry' icon='trash-can-outline' onPress={() => setIsConfirmingDelete(true)} />
      </ScreenHeader>
      <ScreenBody>
        {recipe && <ConflictWarning recipe={recipe} />}
        <CookLogCover cookLog={cookLog} />
        <DisplayTitle>{cookLog.recipeTitle}</DisplayTitle>
        <ChipGroup>
          <Chip icon='silverware-fork-knife' label={`Served ${cookLog.servings}`} />
          {duration && <Chip icon='clock-outline' label={duration} />}
        </ChipGroup>
        <CookLogForm cookLog={cookLog} />
        <RowPanel>
          <CookLogMoodRow cookLog={cookLog} />
          {recipe && (
            <ListRow
              label='Open the recipe'
              icon='book-open-page-variant-outline'
              onPress={() => navigation.navigate(ROUTES.recipeDetail, { recipeId: recipe.id }, { pop: true })}
            />
          )}
        </RowPanel>
      </ScreenBody>
      <ScreenFooter>
        {recipe ? (
          <ActionButton
            label='Cook again'
            icon='pot-steam-outline'
            onPress={() => startCooking(recipe, { servings: cookLog.servings })}
          />
        ) : (
          <Footnote icon='information-outline'>The recipe was deleted. This entry stays.</Footnote>
        )}
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title='Delete this entry?'
        description='Its rating, note and photo go for good. No recipe is deleted.'
        confirmLabel='Delete entry'
        cancelLabel='Keep it'
        onConfirm={() => journalStore.deleteCookLog(cookLog.id)}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  )
})
