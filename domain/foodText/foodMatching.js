import { isWithinGroups } from '../catalog/groups.js'
import { SUBSTITUTES } from '../catalog/substitutes.js'
import { getCatalogIndex, getFood } from './catalogIndex.js'
import { findPhrases, selectLongestRanges } from './phrases.js'
import { createWordSet, getAdjacentWord } from './tokens.js'
import { CUT_WORDS } from './wordClasses.js'

const SUBSTITUTE_RULES = SUBSTITUTES.map(rule => ({ ...rule, bases: createWordSet(rule.bases) }))

/** Catalog names and kinds of the plants whose parts or preparations are named like cuts of meat. */
const PLANTS_WITH_CUTS = createWordSet(`
  artichoke aubergine bean beetroot cabbage cauliflower celeriac celery chard chickpea coconut corn jackfruit kale lentil
  lettuce mushroom nut quorn seitan soy squash tempeh tofu vegetable
`)

/** Returns the ranges whose last word is elided before "or", such as "oyster" in "oyster or shiitake mushrooms". */
function findElidedPhrases(tokens) {
  const ranges = []
  for (let index = 1; index < tokens.length; index++) {
    if (tokens[index].word !== 'or') continue
    const phrase = [2, 3]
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
  const isAdjacent = previousMatch?.endIndex === startIndex && getAdjacentWord(tokens, startIndex, -1) !== ''
  return isAdjacent && hasCuts(previousMatch.food)
}

/** Returns `match` without `removedGroups` and their descendants. */
export function removeGroups(match, removedGroups) {
  return { ...match, groups: match.groups.filter(group => !isWithinGroups(group, removedGroups)) }
}

function applySubstituteRules(match, tokens) {
  if (match.groups.length === 0) return match
  const previousWord = getAdjacentWord(tokens, match.startIndex, -1)
  const { name, kind } = match.food
  const rule = SUBSTITUTE_RULES.find(
    ({ bases, products }) => bases.has(previousWord) && (products.includes(name) || products.includes(kind)),
  )
  return rule ? removeGroups(match, rule.replaces) : match
}

/**
 * Returns the catalog foods in `tokens` as `{ phrase, startIndex, endIndex, food, groups }`, in text order and without
 * overlaps. The longest phrase wins, so "cream of tartar" is not cream. `groups` is what the food contains here.
 */
export function findFoods(tokens) {
  const { foodsByName, vocabulary } = getCatalogIndex()
  return selectLongestRanges([...findElidedPhrases(tokens), ...findPhrases(tokens, foodsByName, vocabulary)])
    .map(range => createMatch(range, tokens))
    .filter((_, index, matches) => !isPartOfAdjacentFood(matches, index, tokens))
    .map(match => applySubstituteRules(match, tokens))
}
