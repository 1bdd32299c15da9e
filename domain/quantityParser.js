import { expandFractionGlyph, formatKitchenFraction, FRACTION_GLYPHS } from './fractions.js'
import { isMetricUnit } from './units.js'

// Within these bounds, JavaScript prints a number without an exponent.
const MIN_QUANTITY = 1e-6
const MAX_QUANTITY = 1e9

const FRACTION = `\\d+ ?[/⁄] ?\\d+|[${FRACTION_GLYPHS}]`
const LEADING_FRACTION = new RegExp(`^(?:${FRACTION})`)
const FRACTION_AFTER_INTEGER = new RegExp(`^(?: and | & |[ -])?(${FRACTION})`)
const LEADING_DECIMAL = /^(?:\d+(?:[.,]\d+){0,3}|[.,]\d+)/
const LEADING_SPACE_GROUPED_INTEGER = /^[1-9]\d? 0\d\d(?!\d)/
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/
const RANGE_SEPARATOR = /^(?: ?[-‐‑‒–—−~] ?|[ -](?:to|or)[ -])/i

function parseFraction(text) {
  const [numerator, denominator] = expandFractionGlyph(text).split('/')
  return Number(numerator) / Number(denominator)
}

function parseDecimal(text) {
  return Number(COMMA_GROUPED_NUMBER.test(text) ? text.replace(/,/g, '') : text.replace(',', '.'))
}

/** Returns the value of the number at the start of `text` and the count of its characters, or `null`. */
function matchNumber(text) {
  const [fraction] = text.match(LEADING_FRACTION) ?? []
  if (fraction) return { value: parseFraction(fraction), length: fraction.length }

  const [groupedInteger] = text.match(LEADING_SPACE_GROUPED_INTEGER) ?? []
  if (groupedInteger) return { value: Number(groupedInteger.replace(' ', '')), length: groupedInteger.length }

  const [decimal] = text.match(LEADING_DECIMAL) ?? []
  if (!decimal) return null

  const value = parseDecimal(decimal)
  const [suffix, suffixFraction] = text.slice(decimal.length).match(FRACTION_AFTER_INTEGER) ?? []
  const isMixedNumber = suffix && Number.isInteger(value) && parseFraction(suffixFraction) < 1
  return isMixedNumber
    ? { value: value + parseFraction(suffixFraction), length: decimal.length + suffix.length }
    : { value, length: decimal.length }
}

function readNumber(text) {
  const number = matchNumber(text)
  const isValid = number && number.value >= MIN_QUANTITY && number.value <= MAX_QUANTITY
  return isValid ? { value: number.value, rest: text.slice(number.length) } : null
}

/**
 * Reads the positive number or ascending range at the start of `text`, whose whitespace must be single spaces.
 *
 * @returns `{ quantity, maxQuantity, rest }`, where `rest` is the unread text, or `null`.
 */
export function readQuantity(text) {
  const lowerBound = readNumber(text)
  if (!lowerBound) return null

  const [separator] = lowerBound.rest.match(RANGE_SEPARATOR) ?? []
  const upperBound = separator && readNumber(lowerBound.rest.slice(separator.length))
  if (!upperBound || upperBound.value < lowerBound.value) {
    return { quantity: lowerBound.value, maxQuantity: null, rest: lowerBound.rest }
  }
  const maxQuantity = upperBound.value > lowerBound.value ? upperBound.value : null
  return { quantity: lowerBound.value, maxQuantity, rest: upperBound.rest }
}

/**
 * Parses the text of a quantity field: "1,5", "1.5", "3/4", "1½", "1 1/2", "2-3" or "1,000".
 *
 * @returns `{ quantity, maxQuantity }`, both `null` for blank text. Returns `null` for invalid text, zero, a negative
 *   number or a descending range.
 */
export function parseQuantity(text) {
  const input = text.replace(/\s+/g, ' ').trim()
  if (input === '') return { quantity: null, maxQuantity: null }

  const result = readQuantity(input)
  return result?.rest === '' ? { quantity: result.quantity, maxQuantity: result.maxQuantity } : null
}

function formatInputNumber(value, unit) {
  const fraction = isMetricUnit(unit) ? null : formatKitchenFraction(value)
  const isLossless = fraction !== null && readNumber(fraction).value === value
  return isLossless ? expandFractionGlyph(fraction) : String(value)
}

/** Returns text that `parseQuantity` parses to the same values. With a metric `unit`, it has no fractions. */
export function formatQuantityInput({ quantity, maxQuantity = null, unit = '' }) {
  if (quantity === null) return ''
  const bounds = maxQuantity > quantity ? [quantity, maxQuantity] : [quantity]
  return bounds.map(value => formatInputNumber(value, unit)).join('-')
}
