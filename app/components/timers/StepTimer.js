import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { getTimerId, MINUTE_SEC } from '../../../domain/timers.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { formatCountdown, formatDuration } from '../../messages/timers.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { IconButton } from '../core/IconButton.js'
import { CustomTimerSheet } from './CustomTimerSheet.js'
import { TimerControls } from './TimerControls.js'
import { TimerDial } from './TimerDial.js'
import { TimerArea, TimerLayout } from './TimerLayout.js'
import { InAppOnlyNotice, TimerLimitError } from './TimerNotices.js'

const DEFAULT_CUSTOM_MINUTES = 5

function UnstartedTimer({ durationSec, onStart, onCustomize }) {
  const name = `${formatDuration(durationSec)} timer`
  const dialProps = { label: name, text: formatCountdown(durationSec), caption: 'Ready', fraction: 0, isDimmed: true }
  return (
    <TimerLayout
      renderDial={ringSize => <TimerDial {...dialProps} ringSize={ringSize} />}
      renderButtons={size => (
        <>
          <IconButton label='Set a different time' icon='timer-edit-outline' size={size} onPress={onCustomize} />
          <IconButton label={`Start ${name}`} icon='play' variant='primary' size={size} onPress={onStart} />
        </>
      )}
    />
  )
}

/** The timer of `step`, or the buttons that start one. `children` fill the free space of a step without a duration. */
export const StepTimer = observer(function StepTimer({ recipeId, step, children }) {
  const { timerStore } = useAppStore()
  const { haptics } = useServices()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const timerId = getTimerId(recipeId, step.id)
  const timer = timerStore.getTimer(timerId)
  const suggestedDurationSec = (step.minutes ?? DEFAULT_CUSTOM_MINUTES) * MINUTE_SEC
  const openSheet = () => setIsSheetOpen(true)

  function startTimer(durationSec) {
    haptics.playImpact()
    timerStore.startTimer(recipeId, step.id, durationSec)
  }

  return (
    <View style={styles.container}>
      <TimerArea>
        {timer && <TimerControls timer={timer} />}
        {!timer && step.minutes !== null && (
          <UnstartedTimer
            durationSec={suggestedDurationSec}
            onStart={() => startTimer(suggestedDurationSec)}
            onCustomize={openSheet}
          />
        )}
        {!timer && step.minutes === null && (
          <>
            {children}
            <ActionButton
              label='Set a timer'
              icon='timer-plus-outline'
              variant='secondary'
              isSmall
              onPress={openSheet}
            />
          </>
        )}
      </TimerArea>
      <TimerLimitError timerId={timerId} />
      {timer?.state === 'running' && <InAppOnlyNotice />}
      <CustomTimerSheet
        isOpen={isSheetOpen}
        initialDurationSec={suggestedDurationSec}
        onStart={startTimer}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
})
