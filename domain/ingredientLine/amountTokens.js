// Each reader takes the unread text of a line, and returns what it found with the remaining text as `rest`, or `null`.
import { readQuantity } from '../quantityParser.js'
import { findUnit } from '../units.js'
import { NAMES_WITH_AMOUNT_WORDS, NUMBER_WORDS, UNIT_MODIFIERS } from './vocabulary.js'

const MAX_MODIFIER_COUNT = 3

const UNIT_WORD = /^((?:fluid |fl\.? ?)?[a-z]+)(?:\(s\)|\.|(?=$|[ ,;:/([)*+|]|[-–]\d))/i
const SIZE_ADJECTIVE = /-sized?$/
const INCH_ABBREVIATION = /^(?:in\b\.?|["”″])/
const HALF = /^(?:(?:a|one)[ -])?half(?: of)?(?: an?)? /i
const QUARTER = /^(?:(?:a|one)[ -])quarter(?: of)?(?: an?)? /i
const AND_A_HALF = /^ and (?:a |one[ -])half(?= )/i
const DOZEN = /^ dozen(?= )/i

export const isFoodName = text => NAMES_WITH_AMOUNT_WORDS.some(pattern => pattern.test(text))

/** Returns the part of `text` that precedes its suffix `rest`. */
export const getConsumedText = (text, rest) => text.slice(0, text.length - rest.length).trim()

/** Returns `text` with a leading number word, or range of number words, in digits. */
function replaceNumberWords(text) {
  const getDigits = word => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || word
  return text
    .replace(HALF, '1/2 ')
    .replace(QUARTER, '1/4 ')
    .replace(/^a(?= dozen )/i, '1')
    .replace(/^[a-z]+(?= )/i, getDigits)
    .replace(/^(\d+ (?:or|to) )([a-z]+)(?= )/i, (match, prefix, word) => prefix + getDigits(word))
}

/** Reads a quantity in digits or words: "1½", "two or three", "half a", "one and a half", "2 dozen". */
export function readSpelledQuantity(text) {
  const result = readQuantity(replaceNumberWords(text))
  if (!result) return null

  const { quantity, maxQuantity, rest } = result
  if (DOZEN.test(rest)) {
    return { quantity: quantity * 12, maxQuantity: maxQuantity && maxQuantity * 12, rest: rest.replace(DOZEN, '') }
  }
  if (AND_A_HALF.test(rest) && maxQuantity === null) {
    return { quantity: quantity + 0.5, maxQuantity, rest: rest.replace(AND_A_HALF, '') }
  }
  return result
}

/** Reads a unit. `unit` is its entry in the unit table. */
function readUnit(text) {
  const [match, spelling] = text.match(UNIT_WORD) ?? []
  const unit = match && findUnit(spelling)
  return unit && !isFoodName(text) ? { unit, rest: text.slice(match.length).trim() } : null
}

/** Reads a unit with the `modifiers` that precede it: "heaped tbsp", "thumb-sized piece". */
export function readModifiedUnit(text) {
  const words = text.split(' ', MAX_MODIFIER_COUNT + 1)
  const unitIndex = words.findIndex(word => !UNIT_MODIFIERS.has(word.toLowerCase()) && !SIZE_ADJECTIVE.test(word))
  if (unitIndex === -1) return null

  const modifiers = words.slice(0, unitIndex).join(' ')
  const result = readUnit(text.slice(modifiers.length).trim())
  return result && { ...result, modifiers }
}

/** Reads a quantity that has a unit: "7oz", "14-ounce", "2 heaped tbsp", "1in". */
export function readMeasure(text) {
  const result = readQuantity(text)
  if (!result) return null

  const unitText = result.rest.replace(/^ ?-? ?/, '').replace(INCH_ABBREVIATION, 'inch')
  const unitResult = readModifiedUnit(unitText)
  return unitResult && { ...result, ...unitResult }
}
