import { createWordSet, getAdjacentWord } from './tokens.js'
import { isParticiple } from './wordClasses.js'

/** Food names that are verbs in a step, unless a determiner, preposition or adjective precedes them. */
const USUAL_VERBS = createWordSet(
  'toast roll wrap crumble sandwich mince chop mix spray rub squash zest juice dip glaze',
)
const WORDS_BEFORE_VERBS = createWordSet('and or then to now just it them they you not dont will can')

/** Food names that are verbs only before a particle or object. "Butter the tin" is absent, because it uses butter. */
const OCCASIONAL_VERBS = createWordSet('cream fish beef pepper')
const WORDS_AFTER_VERBS = createWordSet('the together out up them it butter vegan softened')

const COMPARED_PROPERTIES = createWordSet('size consistency texture thickness color colour')
const COMPARISON_VERBS = createWordSet('resemble resembling')
const WORDS_BEFORE_LIKE = createWordSet('look taste smell feel up tightly')
const COMPARISON_SUFFIXES = createWordSet('size sized shaped colored coloured')
const WORDS_BEFORE_COMPARED_FOODS = createWordSet('a an fine coarse thick thin small large wet damp')

const isComparedFoodModifier = word => WORDS_BEFORE_COMPARED_FOODS.has(word) || isParticiple(word)

function isVerb({ phrase, startIndex }, tokens) {
  const isCandidate =
    USUAL_VERBS.has(phrase) ||
    (OCCASIONAL_VERBS.has(phrase) && WORDS_AFTER_VERBS.has(getAdjacentWord(tokens, startIndex, 1)))
  if (!isCandidate) return false
  const previousWord = getAdjacentWord(tokens, startIndex, -1)
  // "Serve with salad and toast" ends in a noun.
  if (['and', 'or'].includes(previousWord) && !getAdjacentWord(tokens, startIndex, 1)) {
    return !tokens.slice(0, startIndex).some(token => token.word === 'serve')
  }
  return previousWord === '' || previousWord.endsWith('ly') || WORDS_BEFORE_VERBS.has(previousWord)
}

function isComparison({ startIndex, endIndex }, tokens) {
  if (COMPARISON_SUFFIXES.has(getAdjacentWord(tokens, endIndex - 1, 1))) return true
  let offset = -1
  while (isComparedFoodModifier(getAdjacentWord(tokens, startIndex, offset))) offset -= 1
  const previousWord = getAdjacentWord(tokens, startIndex, offset)
  if (previousWord === 'of') return COMPARED_PROPERTIES.has(getAdjacentWord(tokens, startIndex, offset - 1))
  if (previousWord === 'like') return WORDS_BEFORE_LIKE.has(getAdjacentWord(tokens, startIndex, offset - 1))
  return COMPARISON_VERBS.has(previousWord)
}

/** Returns false when the food name at `range` is a verb ("toast the cumin") or a comparison ("walnut-sized"). */
export function isUsedAsFood(range, tokens) {
  return !isVerb(range, tokens) && !isComparison(range, tokens)
}
