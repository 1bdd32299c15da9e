import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { convertTemperatures } from '../../../domain/temperatures.js'
import { getTimerId } from '../../../domain/timers.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { formatStepProgress } from '../../messages/cooking.js'
import { getMoodColor } from '../../style/theme.js'
import { Screen } from '../core/Screen.js'
import { TimerChipRow } from '../timers/TimerChipRow.js'
import { TimerPermissionSheets } from '../timers/TimerPermissionSheets.js'
import { CookingHeader } from './CookingHeader.js'
import { SassLine } from './SassLine.js'
import { StepButtons } from './StepButtons.js'
import { StepPager } from './StepPager.js'
import { StepProgress } from './StepProgress.js'
import { useIsVisible } from './useIsVisible.js'
import { useSpeech } from './useSpeech.js'

export const StepsTab = observer(function StepsTab(tabProps) {
  const { recipe, session, isSpeechOn } = tabProps
  const { cookingStore, preferencesStore } = useAppStore()
  const { haptics } = useServices()
  const isVisible = useIsVisible()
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
      <StepPager recipe={recipe} session={session} onSelect={selectStep} />
      <SassLine recipe={recipe} />
      <TimerChipRow recipeId={recipe.id} excludedTimerId={getTimerId(recipe.id, step.id)} />
      <StepButtons recipe={recipe} stepIndex={stepIndex} onSelect={selectStep} />
      <TimerPermissionSheets />
    </Screen>
  )
})
