// Each step takes the amount read so far, with the unread text as `rest`, and returns it unchanged or extended.
import { findUnit, isPortionUnit } from '../units.js'
import { getConsumedText, isFoodName, readMeasure, readModifiedUnit, readSpelledQuantity } from './amountTokens.js'
import { readParenthetical } from './parentheses.js'
import { UNIT_MODIFIERS } from './vocabulary.js'

const MAX_EQUIVALENT_COUNT = 4
const OUNCES_PER_POUND = 16

const QUALIFIER = /^(?:~|(?:about|approx\.?|approximately|around|roughly|at least|up to|optional) )/i
const FULLNESS = /^(?:an? )?(?:scant|generous|heaping|heaped|good|rounded) /i
const FOOD_PART = /^((?:[a-z]+,? ){0,4}(?:juice|zest|rind|peel|seeds|leaves|yolks?|whites?)) (?:of |from )?/i
const ARTICLE = /^an? /i
const INDEFINITE_QUANTITY = /^(?:(?:a )?(?:few|couple)|a (?:little(?! gem)|bit|lot)|several|some)(?: of)? /i
const MULTIPLICATION_SIGN = /^(?:× ?|x(?: |(?=\d)))/i
const EQUIVALENT_SEPARATOR = /^[/|] ?/
const ADJUSTMENT = /^(?:,? ?(?:plus|minus|and|or|to) |[+–-] ?)/i
const AMBIGUOUS_NUMBER = /\b([1-9]\d{0,2})[.,](\d{3})(?![\d.,])/g
const UNITS_COUNTED_IN_THOUSANDS = ['mg', 'g', 'ml']

const addNote = (amount, note, rest) => ({ ...amount, notes: [...amount.notes, note.trim()], rest: rest.trim() })

/** "about 2 cups", "scant 1 cup", "juice of 1 lemon" */
function readPrefix(amount) {
  const match = amount.rest.match(QUALIFIER) ?? amount.rest.match(FULLNESS) ?? amount.rest.match(FOOD_PART)
  if (!match) return amount

  const [prefix, note = prefix] = match
  const rest = amount.rest.slice(prefix.length).trim()
  return readSpelledQuantity(rest) || ARTICLE.test(rest) ? addNote(amount, note, rest) : amount
}

/** The unit decides what a separator before three digits means: "1.500 g" is 1500, and "1,250 kg" is 1.25. */
function resolveSeparators(amount) {
  const measure = readMeasure(amount.rest)
  if (!measure?.unit.size) return amount

  const replacement = UNITS_COUNTED_IN_THOUSANDS.includes(measure.unit.name) ? '$1$2' : '$1.$2'
  const measureText = getConsumedText(amount.rest, measure.rest)
  return { ...amount, rest: measureText.replace(AMBIGUOUS_NUMBER, replacement) + amount.rest.slice(measureText.length) }
}

/** Returns whether `text` starts with the size of one item, as "2cm piece" and "14-ounce can" do. */
function startsWithItemSize(text) {
  const measure = readMeasure(text)
  if (!measure) return false
  if (/^[^a-z ]+-[a-z]/i.test(text)) return true
  return measure.unit.kind === 'length' && readModifiedUnit(skipEquivalents(measure.rest)) !== null
}

function readCount(amount) {
  if (isFoodName(amount.rest) || startsWithItemSize(amount.rest)) return amount

  const result = readSpelledQuantity(amount.rest)
  if (!result) return amount

  // A number that is joined to anything but a unit is part of the name: "2% milk", "7up".
  const isSeparateWord = /^(?:$| (?!%)|[,(×]|x[ \d])/i.test(result.rest) || readMeasure(amount.rest) !== null
  return isSeparateWord ? { ...amount, ...result, rest: result.rest.trim().replace(/^(?:of )?an? /, '') } : amount
}

/** "an onion" and "a cup of milk" count one. "a pinch of salt" and "a few sprigs" have no quantity. */
function readArticle(amount) {
  if (amount.quantity !== null) return amount

  const [indefiniteQuantity] = amount.rest.match(INDEFINITE_QUANTITY) ?? []
  if (indefiniteQuantity) return addNote(amount, indefiniteQuantity, amount.rest.slice(indefiniteQuantity.length))
  if (!ARTICLE.test(amount.rest)) return amount

  const rest = amount.rest.replace(ARTICLE, '')
  const unit = readModifiedUnit(rest)?.unit
  if (!unit && !readMeasure(rest) && rest.includes(' of ')) return amount
  return { ...amount, quantity: unit?.kind === 'approximate' ? null : 1, rest }
}

function readMultiplicationSign(amount) {
  if (amount.quantity === null || !MULTIPLICATION_SIGN.test(amount.rest)) return amount
  return { ...amount, hasConnector: true, rest: amount.rest.replace(MULTIPLICATION_SIGN, '') }
}

/** "1 large (28 oz) can", "4 small 6 oz steaks" */
function readSizeWord(amount) {
  const [word] = amount.rest.split(' ', 1)
  const rest = amount.rest.slice(word.length).trim()
  const precedesItemSize = UNIT_MODIFIERS.has(word) && (readParenthetical(rest) ?? readMeasure(rest))
  return amount.quantity !== null && precedesItemSize ? addNote(amount, word, rest) : amount
}

/** "1 (14 ounce) can", "2 400g tins", "2cm/1in piece" */
function readItemSize(amount) {
  const parenthetical = amount.quantity !== null && readParenthetical(amount.rest)
  if (parenthetical) return addNote(amount, parenthetical.content, parenthetical.rest)

  const measure = readMeasure(amount.rest)
  if (!measure) return amount
  const rest = skipEquivalents(measure.rest)
  return addNote(amount, getConsumedText(amount.rest, rest), rest)
}

function readMainUnit(amount) {
  const result = readModifiedUnit(amount.rest)
  if (!result) return amount

  // Without a quantity, "pinch salt" and "cup of milk" have a unit, but "gram flour" has none.
  const { unit, modifiers, rest } = result
  if (amount.quantity === null && !isPortionUnit(unit.name)) {
    return rest.startsWith('of ') ? addNote({ ...amount, quantity: 1, unit: unit.name }, modifiers, rest) : amount
  }
  return addNote({ ...amount, unit: unit.name }, modifiers, rest)
}

/** "1 lb 2 oz" */
function readOunces(amount) {
  const measure = amount.unit === 'lb' && amount.maxQuantity === null && readMeasure(amount.rest)
  if (!measure || measure.unit.name !== 'oz' || measure.quantity >= OUNCES_PER_POUND) return amount
  return { ...amount, quantity: amount.quantity + measure.quantity / OUNCES_PER_POUND, rest: measure.rest }
}

/** Returns the text that follows the same amount in other units: "/1lb 2oz", "/7oz/1 cup". */
function skipEquivalents(text) {
  if (!EQUIVALENT_SEPARATOR.test(text)) return text

  let rest = text
  for (let count = 0; count < MAX_EQUIVALENT_COUNT; count++) {
    rest = readMeasure(rest.replace(EQUIVALENT_SEPARATOR, ''))?.rest ?? rest
  }
  return rest
}

/** "200g/7oz", "1 cup (240 ml)" */
function readEquivalents(amount) {
  if (amount.unit === '') return amount

  const parenthetical = readParenthetical(amount.rest)
  if (parenthetical) return addNote(amount, parenthetical.content, parenthetical.rest)

  const rest = skipEquivalents(amount.rest)
  return addNote(amount, getConsumedText(amount.rest, rest).replace(EQUIVALENT_SEPARATOR, ''), rest)
}

/** "1 cup plus 2 tbsp" */
function readAdjustment(amount) {
  const measure = amount.unit !== '' && ADJUSTMENT.test(amount.rest) && readMeasure(amount.rest.replace(ADJUSTMENT, ''))
  if (!measure) return amount

  const isUpperBound = /^(?:to|or|[–-])/.test(amount.rest) && measure.unit.name === amount.unit
  if (isUpperBound && amount.quantity !== null && amount.maxQuantity === null && measure.quantity > amount.quantity) {
    return addNote({ ...amount, maxQuantity: measure.quantity }, measure.modifiers, measure.rest)
  }
  return addNote(amount, getConsumedText(amount.rest, measure.rest).replace(/^,/, ''), measure.rest)
}

/** "400 g tin chopped tomatoes". The words that follow a container are the product's name. */
function readContainer(amount) {
  const [container] = amount.rest.match(/^(?:can|tin|jar|bottle|bag|box|carton|pack|packet|package|tub)s? /i) ?? []
  if (!container || !findUnit(amount.unit)?.size || isFoodName(amount.rest)) return amount
  return addNote({ ...amount, hasConnector: true }, container, amount.rest.slice(container.length))
}

function readOf(amount) {
  if (amount.unit === '' || !/^of /i.test(amount.rest)) return amount
  return { ...amount, hasConnector: amount.quantity !== null, rest: amount.rest.slice('of '.length) }
}

const STEPS = [
  readPrefix,
  resolveSeparators,
  readCount,
  readArticle,
  readMultiplicationSign,
  readSizeWord,
  readItemSize,
  readMainUnit,
  readOunces,
  readEquivalents,
  readAdjustment,
  readEquivalents,
  readContainer,
  readOf,
]

/**
 * Reads the amount at the start of `text`, which may have none.
 *
 * @returns `{ quantity, maxQuantity, unit, notes, hasConnector, rest }`. `notes` holds the text that was read and is
 *   neither quantity nor unit. `hasConnector` is true if "of", "×" or a container marks where the name starts.
 */
export function readLeadingAmount(text) {
  const emptyAmount = { quantity: null, maxQuantity: null, unit: '', notes: [], hasConnector: false, rest: text }
  return STEPS.reduce((amount, readStep) => readStep(amount), emptyAmount)
}
