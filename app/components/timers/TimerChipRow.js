import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatTimerStep } from '../../messages/timers.js'
import { theme } from '../../style/theme.js'
import { getRecipeAccent } from '../recipe/recipeAppearance.js'
import { TimerChip } from './TimerChip.js'
import { useOpenTimerStep } from './useOpenTimerStep.js'

/** The active timers except `excludedTimerId`, each opening its step. Those of other recipes show their dish. */
export const TimerChipRow = observer(function TimerChipRow({ recipeId, excludedTimerId }) {
  const { recipeStore, timerStore } = useAppStore()
  const openTimerStep = useOpenTimerStep()
  const timers = timerStore.activeTimers.filter(timer => timer.id !== excludedTimerId)
  if (timers.length === 0) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {timers.map(timer => {
        const recipe = recipeStore.getRecipe(timer.recipeId)
        const isOtherRecipe = recipe.id !== recipeId
        return (
          <TimerChip
            key={timer.id}
            timer={timer}
            name={`${formatTimerStep(timer)} of ${recipe.title}`}
            detail={formatTimerStep(timer)}
            illustration={isOtherRecipe ? recipe.illustration : undefined}
            color={isOtherRecipe ? getRecipeAccent(recipe) : undefined}
            onPress={() => openTimerStep(timer)}
          />
        )
      })}
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: theme.spacing.sm, marginBottom: -theme.spacing.xs },
  chips: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
})
