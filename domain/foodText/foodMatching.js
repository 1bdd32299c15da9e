import { isWithinGroups, PARENT_GROUPS } from '../catalog/groups.js'
import { SUBSTITUTES } from '../catalog/substitutes.js'
import { memoizeByText } from '../memoizeByText.js'
import { getCatalogIndex, getFood } from './catalogIndex.js'
import { findPhrases, selectLongestRanges } from './phrases.js'
import { createWordSet, getAdjacentWord } from './tokens.js'
import { CONJUNCTIONS, CUT_WORDS, DESCRIPTORS, isParticiple, PREPOSITIONS } from './wordClasses.js'

const SUBSTITUTE_RULES = SUBSTITUTES.map(rule => ({ ...rule, bases: createWordSet(rule.bases) }))

/** Catalog names and kinds of the plants whose parts or preparations are named like cuts of meat. */
const PLANTS_WITH_CUTS = createWordSet(`
  artichoke aubergine bean beetroot cabbage cauliflower celeriac celery chard chickpea coconut corn jackfruit kale
  lentil lettuce mushroom nut quorn seitan soy squash tempeh tofu vegetable
`)

/** Names that count only at the end of a text with no other food: "skinless fillets", but not "dark roast coffee". */
const FALLBACK_NAMES = createWordSet('fillet bone roast joint fat')

const FOOD_SUFFIXES = ['fish', 'wurst', 'burger', 'bread', 'cake', 'cheese', 'berry']
const NON_FOOD_COMPOUNDS = createWordSet('selfish unselfish standoffish')

const getFoodSuffix = memoizeByText(word => {
  if (getCatalogIndex().vocabulary.has(word) || NON_FOOD_COMPOUNDS.has(word)) return ''
  return FOOD_SUFFIXES.find(suffix => word.endsWith(suffix)) ?? ''
})

/** Returns the ranges of unlisted words that end in a food, such as "lionfish" and "bierwurst". */
function findCompoundWords(tokens) {
  const ranges = []
  tokens.forEach(({ word }, index) => {
    const phrase = getFoodSuffix(word)
    if (phrase) ranges.push({ phrase, startIndex: index, endIndex: index + 1 })
  })
  return ranges
}

/** Returns whether `word` can name a variety. "Beef or chopped tomatoes" does not offer beef tomatoes. */
function isVarietyWord(word) {
  return !isParticiple(word) && !DESCRIPTORS.has(word) && !CONJUNCTIONS.has(word) && !PREPOSITIONS.has(word)
}

/** Returns the ranges whose last word is elided before "or", such as "oyster" in "oyster or shiitake mushrooms". */
function findElidedPhrases(tokens) {
  const ranges = []
  for (let index = 1; index < tokens.length; index++) {
    if (tokens[index].word !== 'or') continue
    const hidesGroups = getFood(tokens[index - 1].word)?.contains.length > 0
    const phrase = [2, 3]
      .filter(
        offset => !hidesGroups || tokens.slice(index + 1, index + offset).every(({ word }) => isVarietyWord(word)),
      )
      .map(offset => `${tokens[index - 1].word} ${getAdjacentWord(tokens, index, offset)}`)
      .find(getFood)
    if (phrase) ranges.push({ phrase, startIndex: index - 1, endIndex: index })
  }
  return ranges
}

function createMatch({ phrase, startIndex, endIndex }, tokens) {
  // "Pepper" is the spice, and "peppers" are the vegetable.
  const isPluralPepper = phrase === 'pepper' && tokens[startIndex].text.toLowerCase() === 'peppers'
  const food = getFood(isPluralPepper ? 'bell pepper' : phrase)
  return { phrase, startIndex, endIndex, food, groups: food.contains }
}

function isAdjacent(previousMatch, match, tokens) {
  return previousMatch?.endIndex === match.startIndex && getAdjacentWord(tokens, match.startIndex, -1) !== ''
}

function hasCuts({ category, name, kind }) {
  return category === 'meat-fish' || kind === 'fish' || PLANTS_WITH_CUTS.has(name) || PLANTS_WITH_CUTS.has(kind)
}

function isPartOfAdjacentFood(matches, matchIndex, tokens) {
  const { phrase, startIndex, endIndex } = matches[matchIndex]
  if (!CUT_WORDS.has(phrase)) return false
  const previousMatch = matches[matchIndex - 1]
  const nextMatch = matches[matchIndex + 1]
  const nextWord = getAdjacentWord(tokens, startIndex, 1)
  if (nextWord === 'of' && nextMatch?.startIndex === endIndex + 1) return hasCuts(nextMatch.food)
  if (nextWord === 'removed') return Boolean(previousMatch)
  return isAdjacent(previousMatch, matches[matchIndex], tokens) && hasCuts(previousMatch.food)
}

/** Joins each food with a following word that only repeats its kind, so that "pecan nuts" are not also mixed nuts. */
function mergeKindWords(matches, tokens) {
  const mergedMatches = []
  for (const match of matches) {
    const previousMatch = mergedMatches[mergedMatches.length - 1]
    if (isAdjacent(previousMatch, match, tokens) && previousMatch.food.kind === match.phrase) {
      previousMatch.endIndex = match.endIndex
    } else {
      mergedMatches.push(match)
    }
  }
  return mergedMatches
}

/** Returns `match` without `removedGroups` and their descendants. A parent stays: wheat-free bread may have gluten. */
export function removeGroups(match, removedGroups) {
  if (removedGroups.length === 0) return match
  const groups = match.groups
    .map(group => (removedGroups.includes(group) ? (PARENT_GROUPS[group] ?? group) : group))
    .filter(group => !isWithinGroups(group, removedGroups))
  return { ...match, groups }
}

function applySubstituteRules(match, tokens) {
  if (match.groups.length === 0) return match
  const previousWord = getAdjacentWord(tokens, match.startIndex, -1)
  const baseWord = previousWord === 'based' ? getAdjacentWord(tokens, match.startIndex, -2) : previousWord
  const { name, kind } = match.food
  const rule = SUBSTITUTE_RULES.find(
    ({ bases, products }) => bases.has(baseWord) && (products.includes(name) || products.includes(kind)),
  )
  return rule ? removeGroups(match, rule.replaces) : match
}

/**
 * Returns the catalog foods in `tokens` as `{ phrase, startIndex, endIndex, food, groups }`, in text order and without
 * overlaps. The longest phrase wins, so "cream of tartar" is not cream. `groups` is what the food contains here.
 */
export function findFoods(tokens) {
  const { foodsByName, vocabulary } = getCatalogIndex()
  const ranges = [
    ...findElidedPhrases(tokens),
    ...findPhrases(tokens, foodsByName, vocabulary),
    ...findCompoundWords(tokens),
  ]
  const matches = selectLongestRanges(ranges)
    .filter(
      ({ phrase, endIndex }) =>
        !FALLBACK_NAMES.has(phrase) || (ranges.length === 1 && !getAdjacentWord(tokens, endIndex - 1, 1)),
    )
    .map(range => createMatch(range, tokens))
  return mergeKindWords(matches, tokens)
    .filter((_, index, mergedMatches) => !isPartOfAdjacentFood(mergedMatches, index, tokens))
    .map(match => applySubstituteRules(match, tokens))
}
