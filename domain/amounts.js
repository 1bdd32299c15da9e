import { formatKitchenFraction, restoreThirds } from './fractions.js'
import { parseIngredientLine } from './ingredientParser.js'
import { formatLocaleNumber, formatUnambiguousNumber, roundForDisplay, roundToTwoFigures } from './numberFormats.js'
import { convertAmount } from './unitConversion.js'
import { findUnit, formatUnit, isMetricUnit, isPortionUnit, normalizeUnit } from './units.js'

const TO_TASTE = 'to taste'
const EXACT_DIGIT_COUNT = 12

/** Rounds a scaled `value` for display: to 2 significant figures, unless it is a kitchen fraction of `unit`. */
export function roundScaledValue(value, unit) {
  const isMeasuredInFractions = !isMetricUnit(unit) && findUnit(unit)?.kind !== 'mass'
  if (isMeasuredInFractions && formatKitchenFraction(value)) return value
  // Depending on the order of operations, scaling gives 175 or 174.99999999999997, and both must round alike.
  return roundToTwoFigures(Number(value.toPrecision(EXACT_DIGIT_COUNT)))
}

/** Returns the scaled, converted and rounded `{ values, unit }`. `values` holds zero, one or two bounds. */
function getDisplayedAmount({ quantity = null, maxQuantity, unit = '' }, options) {
  const { scaleFactor = 1, isScaled = scaleFactor !== 1, measurementSystem } = options
  if (quantity === null) return { values: [], unit: isPortionUnit(unit) ? unit : '' }

  const bounds = maxQuantity > quantity ? [quantity, maxQuantity] : [quantity]
  const values = bounds.map(bound => (isMetricUnit(unit) ? bound : restoreThirds(bound)) * scaleFactor)
  const convertedAmount = convertAmount(values, unit, measurementSystem)
  if (convertedAmount) return convertedAmount
  return { values: isScaled ? values.map(value => roundScaledValue(value, unit)) : values, unit }
}

function formatDisplayedAmount({ values, unit }, formatNumber) {
  if (values.length === 0) return normalizeUnit(unit) || TO_TASTE

  const numbers = values.map(value => (isMetricUnit(unit) ? null : formatKitchenFraction(value)) ?? formatNumber(value))
  const range = numbers[0] === numbers[1] ? numbers[0] : numbers.join('–')
  return `${range} ${formatUnit(unit, roundForDisplay(Math.max(...values)))}`.trim()
}

/**
 * Formats an amount for display: "500 g", "⅔ cup", "6–8", "3 cloves", "pinch" or "to taste".
 *
 * @param amount `{ quantity, maxQuantity, unit }`. `maxQuantity` is optional.
 * @param options.scaleFactor Displayed servings divided by base servings. Defaults to 1.
 * @param options.isScaled Whether to round as `roundScaledValue` does. Defaults to `scaleFactor !== 1`.
 * @param options.locale The BCP 47 tag of the number format.
 * @param options.measurementSystem 'metric' or 'us' converts mass and volume. `null` keeps the unit as written.
 */
export function formatAmount(amount, options = {}) {
  return formatDisplayedAmount(getDisplayedAmount(amount, options), value => formatLocaleNumber(value, options.locale))
}

/** Returns the ways to write `name` with its amount, from the most natural to the most explicit. */
function getPhrasings(name, amountText, { values, unit }, hasNote) {
  const labelledPhrase = `${name}: ${amountText}`
  if (values.length > 0) return [`${amountText} ${name}`, `${amountText} ${unit ? 'of' : '×'} ${name}`, labelledPhrase]
  if (unit) return [`${amountText} of ${name}`, labelledPhrase]
  return [hasNote ? name : `${name}, ${TO_TASTE}`, labelledPhrase]
}

/**
 * Formats an ingredient as one line, "340 g minced beef, chilled", that `parseIngredientLine` parses back to the
 * displayed values. Where the parser would split the name, the line is more explicit: "50 g of grated cheese",
 * "2 × garlic cloves" or "salt, flaky: 1 tsp". Takes the options of `formatAmount`.
 */
export function formatIngredientLine(ingredient, options = {}) {
  const { name, note: storedNote = '' } = ingredient
  const amount = getDisplayedAmount(ingredient, options)
  const amountText = formatDisplayedAmount(amount, value => formatUnambiguousNumber(value, options.locale))
  const note = amountText === TO_TASTE && storedNote.toLowerCase() === TO_TASTE ? '' : storedNote

  const lines = getPhrasings(name, amountText, amount, note !== '').map(phrase =>
    note ? `${phrase}, ${note}` : phrase,
  )
  const isLossless = line => {
    const parsed = parseIngredientLine(line)
    return parsed.name === name && parsed.unit === normalizeUnit(amount.unit) && parsed.note === note
  }
  return lines.find(isLossless) ?? lines[0]
}
