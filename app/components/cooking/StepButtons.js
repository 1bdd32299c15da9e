import { StackActions, useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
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

function RunningTimersSheet({ isOpen, timerCount, onFinish, onClose }) {
  const [title, pronoun] =
    timerCount > 1 ? [`${timerCount} timers are still running`, 'them'] : ['A timer is still running', 'it']
  return (
    <GlassSheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText isMuted>If something is still on the heat, keep {pronoun} and you will hear when time is up.</AppText>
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
  const runningTimerCount = timerStore.runningTimers.filter(timer => timer.recipeId === recipe.id).length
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
    else if (runningTimerCount > 0) setIsSheetOpen(true)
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
        onPress={handleNext}
        style={styles.next}
      />
      <RunningTimersSheet
        isOpen={isSheetOpen}
        timerCount={runningTimerCount}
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
