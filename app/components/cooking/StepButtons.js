import { StackActions, useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { COOKING_TABS } from '../../navigation/cookingTabs.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { ScreenFooter } from '../core/Screen.js'
import { useHasOversizedText } from './useHasOversizedText.js'

const DOUBLE_TAP_INTERVAL_MS = 400

/** Returns whether `stepIndex` changed within the last `DOUBLE_TAP_INTERVAL_MS`. */
function useHasStepJustChanged(stepIndex) {
  const [debouncedIndex, setDebouncedIndex] = useState(stepIndex)

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedIndex(stepIndex), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeoutId)
  }, [stepIndex])

  return debouncedIndex !== stepIndex
}

function UnfinishedTimersSheet({ isOpen, timerCount, onFinish, onClose }) {
  const [title, pronoun] =
    timerCount > 1 ? [`${timerCount} timers still have time left`, 'them'] : ['A timer still has time left', 'it']
  return (
    <GlassSheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText isMuted>
        If something is still on the heat, keep {pronoun}. A running timer rings when time is up.
      </AppText>
      <ActionButton
        label={`Keep ${pronoun} and finish`}
        icon='timer-outline'
        onPress={() => onFinish({ shouldKeepTimers: true })}
      />
      <ActionButton
        label={`Stop ${pronoun} and finish`}
        variant='secondary'
        onPress={() => onFinish({ shouldKeepTimers: false })}
      />
      <ActionButton label='Not finished yet' variant='plain' isSmall onPress={onClose} />
    </GlassSheet>
  )
}

/** Back and Next. Back on the first step opens the ingredients, and Next on the last step finishes the session. */
export const StepButtons = observer(function StepButtons({ recipe, stepIndex, onSelect }) {
  const navigation = useNavigation()
  const { cookingStore, timerStore } = useAppStore()
  const { haptics } = useServices()
  const hasIcons = !useHasOversizedText()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const unfinishedTimerCount = timerStore.getRecipeTimers(recipe.id).filter(timer => timer.state !== 'done').length
  const hasStepJustChanged = useHasStepJustChanged(stepIndex)
  const isLastStep = stepIndex === recipe.steps.length - 1

  function finishSession(options) {
    const cookLog = cookingStore.finishSession(recipe.id, options)
    if (!cookLog) return
    haptics.playSuccess()
    navigation.dispatch(StackActions.replace(ROUTES.cookingFinished, { cookLogId: cookLog.id }))
  }

  function handleBack() {
    if (stepIndex > 0) onSelect(stepIndex - 1)
    else navigation.navigate(COOKING_TABS.ingredients)
  }

  function handleNext() {
    if (!isLastStep) onSelect(stepIndex + 1)
    else if (unfinishedTimerCount > 0) setIsSheetOpen(true)
    else finishSession()
  }

  return (
    <ScreenFooter isRow>
      <ActionButton
        label='Back'
        icon={hasIcons && 'arrow-left'}
        variant='secondary'
        onPress={handleBack}
        style={styles.back}
      />
      <ActionButton
        label={isLastStep ? 'Finish' : 'Next step'}
        trailingIcon={hasIcons && (isLastStep ? 'check' : 'arrow-right')}
        // The second tap of a double tap on "Next step" must not finish the session.
        disabled={isLastStep && hasStepJustChanged}
        onPress={handleNext}
        style={styles.next}
      />
      <UnfinishedTimersSheet
        isOpen={isSheetOpen}
        timerCount={unfinishedTimerCount}
        onFinish={finishSession}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScreenFooter>
  )
})

const styles = StyleSheet.create({
  back: { flexGrow: 1 },
  next: { flexGrow: 8 },
})
