import {
  formatCountdown,
  formatDuration,
  formatSpokenStatus,
  formatTimeSinceEnd,
} from '../../../app/messages/timers.js'
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js'

test.each([
  [0, '0:00'],
  [122, '2:02'],
  [3905, '1:05:05'],
])('formatCountdown(%i) is %s', (durationSec, expected) => {
  expect(formatCountdown(durationSec)).toBe(expected)
})

test.each([
  [45, '45 sec'],
  [180, '3 min'],
  [3930, '1 h 5 min 30 sec'],
])('formatDuration(%i) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})

test.each([
  [MINUTE_MS - 1, 'just now'],
  [90 * MINUTE_MS, '1 h 30 min ago'],
  [2 * DAY_MS, '2 days ago'],
])('formatTimeSinceEnd after %i ms is %s', (elapsedMs, expected) => {
  expect(formatTimeSinceEnd({ endsAt: new Date(0).toISOString() }, elapsedMs)).toBe(expected)
})

test('formatSpokenStatus spells out the units', () => {
  expect(formatSpokenStatus({ state: 'paused', remainingSec: 65 }, 0)).toBe('paused, 1 minute 5 seconds left')
})
