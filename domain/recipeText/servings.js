import { MAX_SERVINGS } from '../limits.js'
import { NUMBER_PATTERN, UPPER_BOUND_PATTERN, parseNumber } from './numbers.js'

const DEFAULT_SERVINGS = 4

const COUNT = `(${NUMBER_PATTERN})${UPPER_BOUND_PATTERN}`
const MEASURE_UNIT = 'inch|inches|in|cm|cups?|pints?|quarts?|gallons?|ml|l|lit(?:er|re)s?|g|grams?|kg|oz|ounces?|lbs?'
const MEASURES = new RegExp(`(?:${NUMBER_PATTERN} ?[x×] ?)?${COUNT}[ -]?(?:(?:${MEASURE_UNIT})\\b|["”])`, 'gi')

/** In order of priority, so that "40 gyoza, serves 6" counts the people. */
const COUNT_RULES = [
  { pattern: new RegExp(`${COUNT} (?:servings?|portions?|people|persons?)\\b`, 'i'), multiplier: 1 },
  { pattern: new RegExp(`(?:serves|servings?|portions|feeds):? (?:about )?${COUNT}`, 'i'), multiplier: 1 },
  { pattern: new RegExp(`${COUNT} dozen`, 'i'), multiplier: 12 },
  { pattern: new RegExp(COUNT, 'i'), multiplier: 1 },
]

function findYieldCount(yieldText) {
  const countableText = yieldText.replace(MEASURES, '')
  for (const { pattern, multiplier } of COUNT_RULES) {
    const match = pattern.exec(countableText)
    if (match) return Math.round(parseNumber(match[1]) * multiplier)
  }
  return 0
}

/**
 * Chooses valid servings for a free-text yield. A range gives its lower bound.
 *
 * @returns `{ baseServings, yieldNotice }`. `yieldNotice` is 'missing' if `yieldText` counts nothing (it is empty,
 *   zero or a measure such as "500 ml"), 'oversized' if it counts more than `MAX_SERVINGS`, and otherwise `null`.
 */
export function parseYield(yieldText) {
  const count = findYieldCount(yieldText)
  if (count < 1) return { baseServings: DEFAULT_SERVINGS, yieldNotice: 'missing' }
  if (count > MAX_SERVINGS) return { baseServings: MAX_SERVINGS, yieldNotice: 'oversized' }
  return { baseServings: count, yieldNotice: null }
}
