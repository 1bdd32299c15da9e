import { findFoods } from './foodText/foodMatching.js'
import { isUsedAsFood } from './foodText/homographs.js'
import { analyzeIngredientName } from './foodText/ingredientName.js'
import { findPhrases, getTokenCount, hasOverlap, selectLongestRanges } from './foodText/phrases.js'
import { getReferencePhrases, isDefinite, isNewFood, OPTIONAL_WORDS } from './foodText/shortReferences.js'
import { createWordSet, joinWords, tokenizeText } from './foodText/tokens.js'
import { DESCRIPTORS, PORTION_WORDS } from './foodText/wordClasses.js'
import { memoizeByText } from './memoizeByText.js'

const SEASONING_CUES = createWordSet('salt season grind grinding pinch')
const VEGETABLE_CUES = createWordSet('slice dice chop cut deseed halve fry saute soften roast char')
const CUE_WORD_COUNT = 6

/** Returns the short references to the ingredient `name`, with its synonyms and its name without an optional word. */
const getMentionPhrases = memoizeByText(name => {
  const { mainMatch } = analyzeIngredientName(name)
  const phrases = [...getReferencePhrases(name), ...(mainMatch?.food.synonyms ?? [])]
  return new Set(phrases.filter(phrase => !PORTION_WORDS.has(phrase) && !DESCRIPTORS.has(phrase)))
})

/** Returns whether `range` is a part of the name of a different food, as "butter" is of "peanut butter". */
function isPartOfOtherFood(range, foodMatch, tokens) {
  if (!foodMatch || foodMatch.phrase === range.phrase || getTokenCount(foodMatch) <= getTokenCount(range)) return false
  const leadingTokens = tokens.slice(foodMatch.startIndex, range.startIndex)
  const trailingTokens = tokens.slice(range.endIndex, foodMatch.endIndex)
  return (
    !leadingTokens.every(({ word }) => DESCRIPTORS.has(word)) ||
    !trailingTokens.every(({ word }) => OPTIONAL_WORDS.has(word))
  )
}

/** Returns how well `phrase`, which alone names `food`, fits the ingredient `name`. Lower is better. */
function getRank(phrase, food, name) {
  const { mainTokens, mainMatch } = analyzeIngredientName(name)
  if (joinWords(mainTokens) === phrase && (!food || mainMatch?.food === food)) return 0
  if (mainMatch?.food === food) return 1
  return mainMatch?.food.category === food?.category ? 2 : 3
}

/** Returns the aisle that the words before the singular "pepper" at `range` imply, or undefined. */
function getPepperCategory(range, tokens) {
  const previousTokens = tokens.slice(Math.max(0, range.startIndex - CUE_WORD_COUNT), range.startIndex)
  if (previousTokens.some(({ word }) => SEASONING_CUES.has(word))) return 'spices'
  if (previousTokens.some(({ word }) => VEGETABLE_CUES.has(word))) return 'produce'
  return isDefinite(range, tokens) ? undefined : 'spices'
}

function findReferencedIngredient(range, foodMatch, tokens, ingredients) {
  const food = foodMatch?.phrase === range.phrase ? foodMatch.food : undefined
  const category = range.phrase === 'pepper' && food?.name === 'black pepper' && getPepperCategory(range, tokens)
  return ingredients
    .filter(({ name }) => getMentionPhrases(name).has(range.phrase) && !(food && isNewFood(foodMatch, tokens, name)))
    .filter(({ name }) => !category || analyzeIngredientName(name).mainMatch?.food.category === category)
    .sort((a, b) => getRank(range.phrase, food, a.name) - getRank(range.phrase, food, b.name))[0]
}

/**
 * Returns a `{ start, end, ingredient }` for each reference in `stepText` to one of `ingredients`, in text order and
 * without overlaps. `start` and `end` are offsets into `stepText`.
 */
export function findIngredientMentions(stepText, ingredients) {
  const tokens = tokenizeText(stepText)
  const foodMatches = findFoods(tokens)
  const phrases = new Set(ingredients.flatMap(({ name }) => [...getMentionPhrases(name)]))
  const mentions = findPhrases(tokens, phrases).flatMap(range => {
    const foodMatch = foodMatches.find(match => hasOverlap(match, range))
    if (!isUsedAsFood(range, tokens) || isPartOfOtherFood(range, foodMatch, tokens)) return []
    const ingredient = findReferencedIngredient(range, foodMatch, tokens, ingredients)
    return ingredient ? [{ ...range, ingredient }] : []
  })
  return selectLongestRanges(mentions).map(({ startIndex, endIndex, ingredient }) => ({
    start: tokens[startIndex].start,
    end: tokens[endIndex - 1].end,
    ingredient,
  }))
}
