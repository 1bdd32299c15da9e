import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { convertTemperatures } from '../../../domain/temperatures.js'
import { getTimerId } from '../../../domain/timers.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { formatStepProgress } from '../../messages/cooking.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { Screen } from '../core/Screen.js'
import { TimerChipRow } from '../timers/TimerChipRow.js'
import { TimerPermissionSheets } from '../timers/TimerPermissionSheets.js'
import { CookingHeader } from './CookingHeader.js'
import { SassLine } from './SassLine.js'
import { StepButtons } from './StepButtons.js'
import { StepPager } from './StepPager.js'
import { StepProgress } from './StepProgress.js'
import { useHasOversizedText } from './useHasOversizedText.js'
import { useIsScreenVisible } from './useIsScreenVisible.js'
import { useSpeech } from './useSpeech.js'

export const StepsTab = observer(function StepsTab(tabProps) {
  const { recipe, session, isSpeechOn } = tabProps
  const { cookingStore, preferencesStore, timerStore } = useAppStore()
  const { haptics } = useServices()
  const isVisible = useIsScreenVisible()
  const hasOversizedText = useHasOversizedText()
  const isCompact = useIsCompact()
  const isSassLineFixed = !hasOversizedText && !(isCompact && timerStore.activeTimers.length > 1)
  const { stepIndex } = session
  const step = recipe.steps[stepIndex]
  const progress = formatStepProgress(recipe, stepIndex)
  const spokenText = `${progress}. ${convertTemperatures(step.text, preferencesStore.preferences.measurementSystem)}`
  useSpeech(isVisible && isSpeechOn && spokenText)
  useAnnouncement(isVisible && !isSpeechOn && spokenText)

  // A session has no `stepId` until this tab is first shown.
  useEffect(() => {
    if (isVisible && session.stepId === null) cookingStore.selectStep(recipe.id, step.id)
  }, [isVisible, session.stepId, cookingStore, recipe.id, step.id])

  function selectStep(index) {
    haptics.playSelection()
    cookingStore.selectStep(recipe.id, recipe.steps[index].id)
  }

  return (
    <Screen accent={getMoodColor(session.mood)}>
      <CookingHeader {...tabProps} subtitle={progress} />
      <StepProgress stepIndex={stepIndex} stepCount={recipe.steps.length} onSelect={selectStep} />
      <StepPager recipe={recipe} session={session} onSelect={selectStep}>
        {!isSassLineFixed && <SassLine recipe={recipe} style={styles.scrollingSassLine} />}
      </StepPager>
      {isSassLineFixed && <SassLine recipe={recipe} />}
      <TimerChipRow recipeId={recipe.id} excludedTimerId={getTimerId(recipe.id, step.id)} />
      <StepButtons recipe={recipe} stepIndex={stepIndex} onSelect={selectStep} />
      <TimerPermissionSheets />
    </Screen>
  )
})

const styles = StyleSheet.create({
  scrollingSassLine: { marginTop: 0, marginBottom: theme.spacing.md },
})
