import { MAX_STEP_MINUTES } from '../limits.js'
import { NUMBER_PATTERN, UPPER_BOUND_PATTERN, parseNumber } from './numbers.js'

const MINUTES_BY_UNIT_INITIAL = { d: 24 * 60, h: 60, m: 1, s: 1 / 60 }

const IDIOM_REPLACEMENTS = [
  [/\b(?:(?:an|one) hour and a half|one and a half hours)\b/gi, '90 minutes'],
  [/\bhalf(?: an)?[ -]hour\b/gi, '30 minutes'],
  [/\bquarter of an hour\b/gi, '15 minutes'],
  [/\b(?:an?|another) (hour|minute)\b/gi, '1 $1'],
  [/\b(hours?) hrs?\b/gi, '$1'],
  [/(\d) and a half\b/gi, '$1.5'],
  [/(\d)-(\d\/\d)/g, '$1 $2'],
  [/(\d)h(\d\d)\b(?! ?m)/gi, '$1h $2m'],
]

const UNIT = 'days?|hours?|hrs?|h|minutes?|mins?|seconds?|secs?'
const DURATION = new RegExp(
  `(every )?(${NUMBER_PATTERN})${UPPER_BOUND_PATTERN}(?: more| additional| extra| further)?[ -]?(${UNIT})(?![a-z])` +
    `(?:,? ?(?:and )?(${NUMBER_PATTERN}) ?(?:minutes?|mins?|m)(?![a-z]))?`,
  'gi',
)

/** Returns the durations in `text` in minutes. A range gives its lower bound, and "every 5 minutes" is left out. */
function findDurations(text) {
  const numericText = IDIOM_REPLACEMENTS.reduce((result, [idiom, number]) => result.replace(idiom, number), text)
  return [...numericText.matchAll(DURATION)].flatMap(([, intervalPrefix, count, unit, extraMinutes]) => {
    if (intervalPrefix) return []
    const unitMinutes = MINUTES_BY_UNIT_INITIAL[unit[0].toLowerCase()]
    const hasExtraMinutes = extraMinutes !== undefined && unitMinutes > 1
    return [parseNumber(count) * unitMinutes + (hasExtraMinutes ? parseNumber(extraMinutes) : 0)]
  })
}

/** Returns the first duration in `stepText` that a timer can run, in whole minutes, or `null`. */
export function detectStepMinutes(stepText) {
  const minutes = findDurations(stepText).find(duration => duration >= 1 && duration <= MAX_STEP_MINUTES)
  return minutes === undefined ? null : Math.round(minutes)
}

/** Returns the whole minutes of a time field such as "1 hr, 30 min", "22m", "1:30" or "45", or 0 if it has none. */
export function parseTimeField(text) {
  const clockMatch = /^(\d{1,2}):(\d\d)(?::\d\d)?$/.exec(text)
  if (clockMatch) return Number(clockMatch[1]) * 60 + Number(clockMatch[2])
  const [minutes = 0] = findDurations(text.replace(/^(\d+) ?m?$/i, '$1 min'))
  return Math.round(minutes)
}
