import { MINUTE_MS, SECOND_MS } from './time.js'

export const MINUTE_SEC = 60
const HOUR_SEC = 60 * MINUTE_SEC
const MAX_ALARM_DURATION_MS = MINUTE_MS
const STATE_ORDER = ['done', 'running', 'paused']

export function getTimerId(recipeId, stepId) {
  return `${recipeId}/${stepId}`
}

/** Rounds up, so that the result is 0 only once the timer has ended. `now` is in milliseconds since the epoch. */
export function getRemainingSec(timer, now) {
  if (timer.state !== 'running') return timer.remainingSec
  return Math.max(0, Math.ceil((Date.parse(timer.endsAt) - now) / SECOND_MS))
}

/** Returns the fields of a timer that runs for `remainingSec` from `now`. */
export function createRunningFields(remainingSec, now) {
  const endsAt = new Date(now + remainingSec * SECOND_MS).toISOString()
  return { state: 'running', remainingSec, endsAt, isAcknowledged: false }
}

/** Returns the fields that make a running or paused `timer` one minute longer. */
export function createExtendedFields({ durationSec, remainingSec, endsAt }) {
  return {
    durationSec: durationSec + MINUTE_SEC,
    remainingSec: remainingSec + MINUTE_SEC,
    endsAt: new Date(Date.parse(endsAt) + MINUTE_MS).toISOString(),
  }
}

/** Returns whether a timer that is done ended recently enough to sound the alarm. */
export function isWithinAlarmPeriod(timer, now) {
  return now - Date.parse(timer.endsAt) < MAX_ALARM_DURATION_MS
}

/** Returns a copy of `timers` with those that are done first, then the running ones by `endsAt`, then the paused. */
export function sortByUrgency(timers) {
  return [...timers].sort(
    (first, second) =>
      STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state) ||
      Date.parse(first.endsAt) - Date.parse(second.endsAt),
  )
}

export function splitDuration(durationSec) {
  return {
    hours: Math.floor(durationSec / HOUR_SEC),
    minutes: Math.floor((durationSec % HOUR_SEC) / MINUTE_SEC),
    seconds: durationSec % MINUTE_SEC,
  }
}

export function joinDuration({ hours, minutes, seconds }) {
  return hours * HOUR_SEC + minutes * MINUTE_SEC + seconds
}
