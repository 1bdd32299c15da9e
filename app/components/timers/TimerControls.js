import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { IconButton } from '../core/IconButton.js'
import { PressableScale } from '../core/PressableScale.js'
import { CountdownDial } from './TimerDial.js'
import { TimerLayout } from './TimerLayout.js'

function AddMinuteButton({ timer, size }) {
  const { timerStore } = useAppStore()
  const { haptics } = useServices()

  function addMinute() {
    haptics.playSelection()
    timerStore.addMinute(timer.id)
  }

  return (
    <PressableScale
      aria-label='Add a minute'
      onPress={addMinute}
      style={[styles.addMinute, { minWidth: size, minHeight: size }]}
    >
      <AppText isBold>+1</AppText>
    </PressableScale>
  )
}

/** Pauses a running timer, resumes a paused one, and clears one that is done. */
function TimerStateButton({ timer, size }) {
  const { timerStore } = useAppStore()
  const { haptics } = useServices()
  const { changeState, ...buttonProps } = {
    running: { label: 'Pause timer', icon: 'pause', changeState: () => timerStore.pauseTimer(timer.id) },
    paused: {
      label: 'Resume timer',
      icon: 'play',
      variant: 'selected',
      changeState: () => timerStore.resumeTimer(timer.id),
    },
    done: { label: 'Clear timer', icon: 'check', changeState: () => timerStore.cancelTimer(timer.id) },
  }[timer.state]

  function handlePress() {
    haptics.playSelection()
    changeState()
  }

  return <IconButton size={size} onPress={handlePress} {...buttonProps} />
}

/** The countdown and the buttons of a Timer record. `caption` goes to `CountdownDial`. */
export function TimerControls({ timer, caption }) {
  const { timerStore } = useAppStore()
  return (
    <TimerLayout
      renderDial={ringSize => <CountdownDial timer={timer} ringSize={ringSize} caption={caption} />}
      renderButtons={size => (
        <>
          <AddMinuteButton timer={timer} size={size} />
          <TimerStateButton timer={timer} size={size} />
        </>
      )}
      onCancel={timer.state === 'done' ? undefined : () => timerStore.cancelTimer(timer.id)}
    />
  )
}

const styles = StyleSheet.create({
  addMinute: { ...glassStyle, alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.round },
})
