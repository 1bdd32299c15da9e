import { MINUTE_MS } from './time.js'

const EXPECTED_TIME_FACTOR = 2
const UNTIMED_STEP_DELAY_MS = 5 * MINUTE_MS

/** Returns how long `step` can be visible without a sass line. */
export function getSassDelayMs(step) {
  return step.minutes === null ? UNTIMED_STEP_DELAY_MS : EXPECTED_TIME_FACTOR * step.minutes * MINUTE_MS
}
