import { MAX_RUNNING_TIMER_COUNT } from '../../domain/limits.js'
import { DAY_MS, MINUTE_MS } from '../../domain/time.js'
import { getRemainingSec, MINUTE_SEC, splitDuration } from '../../domain/timers.js'
import { formatCount, formatMinutes } from './formatting.js'

export const TIMER_LIMIT_REACHED = `${MAX_RUNNING_TIMER_COUNT} timers are already running. Pause or cancel one first.`

const padToTwoDigits = value => String(value).padStart(2, '0')

/** Returns "2:02" or "1:05:00". */
export function formatCountdown(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec)
  const leadingPart = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes
  return `${leadingPart}:${padToTwoDigits(seconds)}`
}

/** Returns "45 sec", "3 min" or "1 h 5 min 30 sec". */
export function formatDuration(durationSec) {
  const { seconds } = splitDuration(durationSec)
  const parts = [formatMinutes(Math.floor(durationSec / MINUTE_SEC)), seconds > 0 && `${seconds} sec`]
  return parts.filter(Boolean).join(' ')
}

/** Returns "just now", "12 min ago" or "2 days ago". */
export function formatTimeSinceEnd(timer, now) {
  const elapsedMs = now - Date.parse(timer.endsAt)
  if (elapsedMs < MINUTE_MS) return 'just now'
  if (elapsedMs < DAY_MS) return `${formatMinutes(Math.floor(elapsedMs / MINUTE_MS))} ago`
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`
}

/** Returns "2 minutes 5 seconds left", because a screen reader speaks "2:05" as a time of day. */
export function formatSpokenStatus(timer, now) {
  if (timer.state === 'done') return `ended ${formatTimeSinceEnd(timer, now)}`
  const parts = Object.entries(splitDuration(getRemainingSec(timer, now)))
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
  return `${timer.state === 'paused' ? 'paused, ' : ''}${parts.join(' ') || 'no time'} left`
}

export function formatTimerStep({ stepIndex }) {
  return `Step ${stepIndex + 1}`
}

export function getNotificationText(timer, recipeTitle, stepText) {
  return { title: `Time’s up: ${recipeTitle}`, body: `${formatTimerStep(timer)}: ${stepText}` }
}
