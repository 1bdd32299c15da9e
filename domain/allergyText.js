import { ALLERGENS } from './catalog/allergens.js'
import { ALLERGY_EMOJI } from './catalog/emoji.js'
import { FOOD_FAMILIES } from './catalog/families.js'
import { getCatalogIndex, getFood, splitList } from './foodText/catalogIndex.js'
import { findPhrases, selectLongestRanges } from './foodText/phrases.js'
import { findIntendedWord, MIN_LONG_WORD_LENGTH } from './foodText/spellingCorrection.js'
import { createWordSet, getAdjacentWord, joinWords, tokenizeText } from './foodText/tokens.js'
import { memoizeByText } from './memoizeByText.js'

const FILLER_WORDS = createWordSet(`
  i im ive me my we our us he she his her they their it its is am are was be been has have had get got give make do dont
  doesnt cant cannot can not no non none nothing nope nil na n a an the and or nor but also plus with without to of from
  for in on at as by if so that this these those all any anything every everything some other both etc eg e g like such
  including include containing contain especially except only just very really quite slightly bit too highly severe
  severely mild mildly serious seriously deadly deathly extremely bad badly allergy allergic allergen intolerant
  intolerance sensitive sensitivity anaphylaxis anaphylactic reaction react disease syndrome hive rash sick ill epipen
  avoid avoiding eat eating tolerate hate dislike want please thank free food product ingredient protein stuff thing
  kind type form trace family diet raw cooked fresh known son daughter kid child children wife husband partner friend
  mum mom dad fine ok okay based carry toddler year old yo
`)

const DEFINITIONS_BY_ALIAS = new Map(
  [...ALLERGENS, ...FOOD_FAMILIES].flatMap(definition =>
    splitList(definition.aliases).map(alias => [alias, definition]),
  ),
)
const ALIAS_WORDS = createWordSet([...DEFINITIONS_BY_ALIAS.keys()].join(' '))

/** Filler words that are often misspelled. */
const CORRECTED_FILLER_WORDS = ['allergy', 'allergic', 'intolerant', 'intolerance']

const ALLERGIES_BY_EMOJI = new Map(
  Object.entries(ALLERGY_EMOJI).flatMap(([allergy, emojis]) => [...emojis].map(emoji => [emoji, `, ${allergy}, `])),
)

const replaceEmoji = text => [...text].map(character => ALLERGIES_BY_EMOJI.get(character) ?? character).join('')

// The tokenizer removes a final "s", also from "has" and "its".
const isFillerWord = word => FILLER_WORDS.has(word) || FILLER_WORDS.has(`${word}s`) || /^(\d+(yo)?|[a-z]?)$/.test(word)

function correctSpelling(token) {
  const { word } = token
  const { vocabulary, foodsByName } = getCatalogIndex()
  if (isFillerWord(word) || ALIAS_WORDS.has(word) || vocabulary.has(word)) return token
  // Among thousands of food names, a looser match would turn an unlisted food into a different one.
  const maxFoodEditCount = word.length >= MIN_LONG_WORD_LENGTH ? 1 : 0
  const maxAliasEditCount = word.length > MIN_LONG_WORD_LENGTH ? 2 : 1
  const intendedWord =
    findIntendedWord(word, [...DEFINITIONS_BY_ALIAS.keys(), ...CORRECTED_FILLER_WORDS], maxAliasEditCount) ??
    findIntendedWord(word, [...foodsByName.keys()], maxFoodEditCount)
  return intendedWord ? { ...token, text: intendedWord, word: intendedWord, typedWord: word } : token
}

/** Returns whether each word of `range` is an allergen, because "soy milk" may be a list without commas. */
function isAllergenList({ startIndex, endIndex }, tokens) {
  return tokens.slice(startIndex, endIndex).every(token => DEFINITIONS_BY_ALIAS.has(token.word))
}

/** Returns the runs of tokens that are neither filler words nor within `knownRanges`. */
function findUnknownRanges(tokens, knownRanges) {
  const ranges = []
  tokens.forEach(({ word }, index) => {
    if (isFillerWord(word) || knownRanges.some(range => index >= range.startIndex && index < range.endIndex)) return
    const lastRange = ranges[ranges.length - 1]
    if (lastRange?.endIndex === index && getAdjacentWord(tokens, index, -1)) lastRange.endIndex += 1
    else ranges.push({ startIndex: index, endIndex: index + 1 })
  })
  return ranges
}

/** Returns whether `range` only describes a known food beside it, as "green" does in "green apples". */
function isModifier({ startIndex, endIndex }, knownRanges, tokens) {
  const { vocabulary } = getCatalogIndex()
  const isBeforeFood =
    getAdjacentWord(tokens, endIndex - 1, 1) && knownRanges.some(range => range.startIndex === endIndex)
  const isAfterFood =
    getAdjacentWord(tokens, startIndex, -1) && knownRanges.some(range => range.endIndex === startIndex)
  return (isBeforeFood || isAfterFood) && tokens.slice(startIndex, endIndex).every(({ word }) => vocabulary.has(word))
}

function createAllergy(tokens) {
  const phrase = joinWords(tokens)
  const allergy = {
    label: tokens.map(token => token.text.toLowerCase()).join(' '),
    examples: [],
    isKnown: true,
    groups: [],
    foodNames: [],
    // A correction may be wrong, so the typed word is matched as well.
    typedPhrases: tokens.flatMap(token => token.typedWord ?? []),
  }
  if (DEFINITIONS_BY_ALIAS.has(phrase)) {
    const { label, examples, groups = [], members } = DEFINITIONS_BY_ALIAS.get(phrase)
    return { ...allergy, label, examples, groups, foodNames: splitList(members) }
  }
  if (getFood(phrase)) {
    // "Pepper" may mean the spice or the vegetable.
    const foodNames = { pepper: ['black pepper', 'bell pepper'], peppers: ['bell pepper', 'chili'] }[allergy.label]
    return { ...allergy, foodNames: foodNames ?? [phrase] }
  }
  const unknownWords = tokens.map(token => token.word).filter(word => !getCatalogIndex().vocabulary.has(word))
  return { ...allergy, isKnown: false, typedPhrases: [...new Set([phrase, ...unknownWords])] }
}

/**
 * Returns the allergies that the free text `text` names, in typed order and without duplicates. Each has:
 * - `label` and up to three `examples`, for display;
 * - `isKnown`, which is false when the catalog lacks the word and it is matched only as typed;
 * - what it excludes: `groups` from FOOD_GROUPS, catalog `foodNames` and literal `typedPhrases`.
 */
export const parseAllergies = memoizeByText(text => {
  const tokens = tokenizeText(replaceEmoji(text)).map(correctSpelling)
  const knownRanges = selectLongestRanges([
    ...findPhrases(tokens, DEFINITIONS_BY_ALIAS),
    ...findPhrases(tokens, getCatalogIndex().foodsByName).filter(range => !isAllergenList(range, tokens)),
  ])
  const unknownRanges = findUnknownRanges(tokens, knownRanges).filter(range => !isModifier(range, knownRanges, tokens))
  return [...knownRanges, ...unknownRanges]
    .sort((a, b) => a.startIndex - b.startIndex)
    .map(({ startIndex, endIndex }) => createAllergy(tokens.slice(startIndex, endIndex)))
    .filter((allergy, index, allergies) => allergies.findIndex(({ label }) => label === allergy.label) === index)
})
