import { getRemainingSec } from '../../../domain/timers.js'
import { joinDetails } from '../../messages/formatting.js'
import { formatCountdown, formatSpokenStatus } from '../../messages/timers.js'
import { Chip } from '../core/Chip.js'
import { useClockValue } from './useClockValue.js'

const STATE_ICONS = { running: 'timer-outline', paused: 'pause', done: 'bell-ring-outline' }

/** A countdown in a `Chip`, followed by `detail`. `name` is for screen readers. Other props go to the chip. */
export function TimerChip({ timer, name, detail, ...chipProps }) {
  const remainingSec = useClockValue(now => getRemainingSec(timer, now))
  const spokenStatus = useClockValue(now => formatSpokenStatus(timer, now))

  return (
    <Chip
      label={joinDetails([timer.state === 'done' ? 'Done' : formatCountdown(remainingSec), detail])}
      aria-label={`${name}, ${spokenStatus}`}
      icon={STATE_ICONS[timer.state]}
      isSelected={timer.state !== 'paused'}
      {...chipProps}
    />
  )
}
