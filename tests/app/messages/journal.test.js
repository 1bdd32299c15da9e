import { formatCookingDuration, formatObservation, getFinishMessages } from '../../../app/messages/journal.js'
import { MINUTE_MS } from '../../../domain/time.js'

const buildTimes = minutes => ({
  startedAt: new Date(0).toISOString(),
  finishedAt: new Date(minutes * MINUTE_MS).toISOString(),
})

test.each([
  [0.5, null],
  [1, '1 minute'],
  [90, '1 h 30 min'],
  [3000, null],
])('formatCookingDuration formats %d minutes as %p', (minutes, expectedText) => {
  expect(formatCookingDuration(buildTimes(minutes))).toBe(expectedText)
})

test.each([
  ['off', 'angry', '28 minutes from start to finish.'],
  ['mild', 'angry', '28 minutes and nobody got hurt.'],
  ['spicy', 'angry', '28 minutes and no fire brigade.'],
  ['spicy', 'sad', '28 minutes and nobody got hurt.'],
])('getFinishMessages selects the remark for sass %s and mood %s', (sassLevel, mood, expectedRemark) => {
  expect(getFinishMessages({ ...buildTimes(28), mood }, sassLevel).remark).toBe(expectedRemark)
})

test.each([
  ['mild', 'Nine cooks this month. When you’re tired, it’s always eggs.'],
  ['off', 'Nine cooks this month. You chose eggs each time you felt tired.'],
])('formatObservation words a pattern for sass %s', (sassLevel, expectedText) => {
  const observation = { kind: 'moodFood', mood: 'tired', food: 'eggs' }
  expect(formatObservation(observation, { cookCount: 9, monthStart: Date.now(), sassLevel })).toBe(expectedText)
})
