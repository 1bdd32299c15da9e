import { readSpelledQuantity } from './ingredientLine/amountTokens.js'
import { readLeadingAmount } from './ingredientLine/leadingAmount.js'
import { splitNote, splitPreparations, splitTrailingUnit } from './ingredientLine/name.js'
import { parseLabelledLine, parseTrailingAmount } from './ingredientLine/trailingAmount.js'
import { isPortionUnit } from './units.js'

/** A longer line is not an ingredient. It is kept whole as the name, which bounds the parsing time. */
const MAX_PARSED_LINE_LENGTH = 1000

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060]/g
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g
const MARKDOWN_LINK = /\[([^\]]{1,200})\](?=\(https?:)/g
const LIST_MARKER = /^(?:[-–—*+•◦▪‣⁃·●○■□▢☐☑✓✔] ?)?(?:\[[ x]?\] |\d{1,2}[.)] )?/
const LEADING_EMOJI = /^(?:[\u2600-\u27bf\u{1f300}-\u{1faff}]|\ufe0f|\u200d){1,12} ?(?=[\p{L}\p{N}])/u
const ROLE_LABEL = /^(optional|garnish|toppings?|filling|sauce|dressing|marinade|(?:for|to) [a-z ]+): /i
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u
const TO_TASTE = /^to taste\.?$/i
const PRODUCT_UNITS = ['can', 'tin', 'jar']

const cleanLine = line =>
  line
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(MARKDOWN_LINK, '$1 ')
    .replaceAll('(, ', '(')
    .replace(/\s+/g, ' ')
    .trim()

/** Completes `amount` with the name and notes in its unread text. */
function parseDescription(amount) {
  const { name: phrase, note } = splitNote(amount.rest.replace(/^[-–—:] /, ''))
  if (amount.hasConnector || PRODUCT_UNITS.includes(amount.unit)) {
    return { ...amount, name: phrase, notes: [...amount.notes, note] }
  }
  const { name, preparations } = splitPreparations(phrase)
  const nameAndUnit = amount.unit === '' ? splitTrailingUnit(name) : { name }
  return { ...amount, ...nameAndUnit, notes: [...amount.notes, ...preparations, note] }
}

/** Parses a line such as "8 cloves", where the word that can be a unit is the food. */
function parseUnitAsName(text) {
  const { rest = text, ...quantities } = readSpelledQuantity(text) ?? {}
  const { name, note } = splitNote(rest.trim())
  return { ...quantities, name, notes: [note] }
}

/** Returns `{ name, notes }` with the amount fields that `text` has, or `null` if it names no food. */
function parseFields(text) {
  const amount = readLeadingAmount(text)
  const hasName = !/^(?:$|[,;])/.test(amount.rest)
  if (!hasName) return parseTrailingAmount(text) ?? (isPortionUnit(amount.unit) ? parseUnitAsName(text) : null)

  const hasLeadingAmount = amount.quantity !== null || amount.unit !== ''
  return (hasLeadingAmount ? null : parseTrailingAmount(text)) ?? parseDescription(amount)
}

function parseText(text) {
  const [label, role] = text.match(ROLE_LABEL) ?? []
  const fields = label && parseFields(text.slice(label.length))
  if (fields) return { ...fields, notes: [role, ...fields.notes] }
  return parseLabelledLine(text) ?? parseFields(text)
}

/**
 * Parses one line of an ingredient list. Text that is not the name, quantity or unit is kept in `note`, except a
 * "to taste" that the `null` quantity already expresses.
 *
 * @returns `{ name, quantity, maxQuantity, unit, note }`. The quantities are positive or `null`, `unit` is canonical
 *   or empty, and `name` is empty only for a blank line.
 */
export function parseIngredientLine(line) {
  const text = cleanLine(line)
  const content = text.replace(LIST_MARKER, '').replace(LEADING_EMOJI, '')
  const fields = content.length <= MAX_PARSED_LINE_LENGTH ? parseText(content) : null
  if (!fields || !LETTER_OR_DIGIT.test(fields.name)) {
    return { name: content || line.trim(), quantity: null, maxQuantity: null, unit: '', note: '' }
  }

  const { name, quantity = null, maxQuantity = null, unit = '', notes } = fields
  const isRedundant = note => quantity === null && unit === '' && TO_TASTE.test(note)
  return { name, quantity, maxQuantity, unit, note: notes.filter(note => note && !isRedundant(note)).join(', ') }
}
