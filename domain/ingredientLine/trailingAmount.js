import { readQuantity } from '../quantityParser.js'
import { findUnit } from '../units.js'
import { readLeadingAmount } from './leadingAmount.js'
import { extractNote, splitNote } from './name.js'
import { readParenthetical } from './parentheses.js'

const MAX_CANDIDATE_COUNT = 3

const NUMBER_START = /(?: [x×] ?| ?\(| )(?=[\d¼-¾⅐-⅞])/gi
const TRAILING_SEPARATOR = /(?:,| [-–—=])$/
const LINKING_WORD = /\b(?:about|or|plus|and|of|in|into|to|from|for|with|at|step|page)$/i
const CUSTOM_UNIT = /^([^,]{1,20})(,.*)?$/

const isEndOfAmount = text => /^(?:$|[,;(])/.test(text)

/** Parses "name: amount, note". The name is kept as written, and the unit may be any short text. */
export function parseLabelledLine(text) {
  const colonIndex = text.indexOf(': ')
  if (colonIndex < 1) return null

  const name = text.slice(0, colonIndex).trim()
  // In "2 eggs, weight: 100 g", the colon belongs to the note.
  if (readQuantity(name) && splitNote(name).note !== '') return null

  const amountText = text.slice(colonIndex + ': '.length)
  const [toTaste] = amountText.match(/^to taste(?=$|,)/i) ?? []
  if (toTaste) return { name, notes: [extractNote(amountText.slice(toTaste.length))] }

  const amount = readLeadingAmount(amountText)
  if (amount.quantity === null && amount.unit === '') return null
  if (isEndOfAmount(amount.rest)) return { ...amount, name, notes: [...amount.notes, extractNote(amount.rest)] }

  const [, unit, note = ''] = (amount.unit === '' && amount.rest.match(CUSTOM_UNIT)) || []
  return unit ? { ...amount, name, unit: unit.trim(), notes: [...amount.notes, extractNote(note)] } : null
}

function parseAmountAt(text, { 0: separator, index }) {
  const description = text.slice(0, index)
  const parenthetical = readParenthetical(text.slice(index).trim())
  const amountText = parenthetical?.content ?? text.slice(index + separator.length)
  if (LINKING_WORD.test(description) || !readQuantity(amountText)) return null

  const amount = readLeadingAmount(amountText)
  const suffixes = [amount.rest, parenthetical?.rest ?? '']
  if (amount.quantity === null || !suffixes.every(isEndOfAmount) || findUnit(amount.unit)?.kind === 'length')
    return null

  // A bare number is a quantity in "eggs 2", "lemon x2" and "lemon, 2", but not in "flour type 55".
  const isCount = /s$/i.test(description) || /[x×]/i.test(separator) || TRAILING_SEPARATOR.test(description)
  if (amount.unit === '' && !isCount) return null

  const { name, note } = splitNote(description.replace(TRAILING_SEPARATOR, ''))
  return { ...amount, name, notes: [note, ...amount.notes, ...suffixes.map(extractNote)] }
}

/** Parses a line whose amount follows the name: "juice 0.75 l", "flour (200 g)", "lemons x2". */
export function parseTrailingAmount(text) {
  for (const match of Array.from(text.matchAll(NUMBER_START)).slice(0, MAX_CANDIDATE_COUNT)) {
    const result = parseAmountAt(text, match)
    if (result?.name) return result
  }
  return null
}
