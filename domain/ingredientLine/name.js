import { normalizeUnit } from '../units.js'
import { readParenthetical } from './parentheses.js'
import { ADJECTIVES, ADVERBS, NAMES_WITH_TRAILING_UNIT, PREPARATIONS, PREPARED_PRODUCTS } from './vocabulary.js'

const NOTE_STARTS = [
  /,(?!\d)|[;([*]| [-–—] /,
  / (?:for|plus|about|such as|like|preferably|optional|at room temperature)\b/,
  / to (?:taste|serve|garnish|finish|decorate|dust|drizzle|cover|coat|glaze)\b/,
  / (?:as|if) (?:needed|required|desired|necessary)\b/,
  / (?:cut|torn|broken|sliced|chopped|dissolved|soaked|mixed|beaten) (?:in|into|with)\b/,
  / (?:chopped|sliced|diced|grated) (?:fine|thin|coarse|rough|small)(?:ly)?(?=$|,)/,
  / or (?:[\d¼-¾⅐-⅞]|(?:a|more|to|as|other|any)\b)/,
]
const NOTE_START = new RegExp(NOTE_STARTS.map(pattern => pattern.source).join('|'), 'gi')
const NOTE_PUNCTUATION = /^(?:[,;]|[-–—] )/

const normalizeWord = word => word.toLowerCase().replace(/,$/, '')

/** Returns whether `words[index]` belongs to a phrase such as "peeled and finely chopped" or "freshly ground". */
function isPreparationWord(word, index, words) {
  if (word === 'and' || word === 'or') return PREPARATIONS.has(words[index - 1])
  if (word === 'ground') return ADVERBS.has(words[index - 1])
  return PREPARATIONS.has(word) || ADVERBS.has(word)
}

const isParticiple = word => PREPARATIONS.has(word) || word === 'ground'

/** Includes compounds: "white-fleshed", and the "gluten-" of "gluten-, soy- and egg-free". */
const isAdjective = word => ADJECTIVES.has(word) || /-(?:[a-z]+ed|free)?$/.test(word)

function hasNoun(text) {
  const words = text.split(' ').map(normalizeWord)
  return words.some((word, index) => word !== '' && !isAdjective(word) && !isPreparationWord(word, index, words))
}

/** Returns whether the name continues after the parenthetical that starts `text`: "plain (all-purpose) flour". */
function isInnerParenthetical(text) {
  const rest = readParenthetical(text)?.rest ?? ''
  const [nextWord] = rest.split(' ', 1)
  return /^(?!(?:or|and|in|with)$)[a-z]/i.test(nextWord) && hasNoun(nextWord) && ` ${rest}`.search(NOTE_START) !== 0
}

function findNoteIndex(text) {
  let searchStartIndex = 0
  let isAfterNoun = false
  for (const { index } of text.matchAll(NOTE_START)) {
    if (index < searchStartIndex) continue
    const suffix = text.slice(index)
    isAfterNoun ||= hasNoun(text.slice(searchStartIndex, index))
    if (isAfterNoun && !isInnerParenthetical(suffix)) return index
    searchStartIndex = text.length - (readParenthetical(suffix)?.rest ?? suffix).length
  }
  return text.length
}

/** Returns the note that `text` holds, without the punctuation or parentheses that set it off from the name. */
export function extractNote(text) {
  const parenthetical = readParenthetical(text)
  const rest = (parenthetical?.rest ?? text).replace(NOTE_PUNCTUATION, '').trim()
  return [parenthetical?.content, rest].filter(Boolean).join(', ')
}

/** Splits "onion, finely chopped" or "oil for frying" into `{ name, note }`. */
export function splitNote(text) {
  const noteIndex = findNoteIndex(text)
  return { name: text.slice(0, noteIndex).trim(), note: extractNote(text.slice(noteIndex).trim()) }
}

/** Splits "finely chopped onion" or "onion finely chopped" into the `name` and a list of `preparations`. */
export function splitPreparations(text) {
  const words = text.split(' ')
  const normalizedWords = words.map(normalizeWord)
  const isNameWord = normalizedWords.map(
    (word, index) =>
      !isPreparationWord(word, index, normalizedWords) ||
      PREPARED_PRODUCTS.some(pattern => pattern.test(words.slice(index).join(' '))),
  )
  if (!isNameWord.includes(true)) return { name: text, preparations: [] }

  // A phrase that does not end in a participle modifies the name: "very ripe bananas", "cooked or canned beans".
  const firstIndex = isNameWord.indexOf(true)
  const startIndex = isParticiple(normalizedWords[firstIndex - 1]) ? firstIndex : 0
  const endIndex = isParticiple(normalizedWords[words.length - 1]) ? isNameWord.lastIndexOf(true) + 1 : words.length
  return {
    name: words.slice(startIndex, endIndex).join(' '),
    preparations: [words.slice(0, startIndex).join(' ').replace(/,$/, ''), words.slice(endIndex).join(' ')],
  }
}

/** Splits "garlic cloves" into `{ name: 'garlic', unit: 'clove' }`. For most names, `unit` is empty. */
export function splitTrailingUnit(text) {
  const pattern = NAMES_WITH_TRAILING_UNIT.find(candidate => candidate.test(text))
  if (!pattern) return { name: text, unit: '' }

  const [, name, unit] = text.match(pattern)
  return { name, unit: normalizeUnit(unit) }
}
