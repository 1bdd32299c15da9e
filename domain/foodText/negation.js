import { createWordSet, getAdjacentWord } from './tokens.js'

const NEGATING_PAIRS = new Set([
  'instead of',
  'place of',
  'rather than',
  'free from',
  'free of',
  'substitute for',
  'replacement for',
  'alternative to',
])
const NEGATING_SUFFIXES = createWordSet('alternative substitute replacement')
const WORDS_BEFORE_NEGATED_FOODS = createWordSet('a an the any regular usual traditional real actual added')
const NEGATIVE_WORDS = createWordSet('not no never nothing dont isnt cant wont wouldnt incomplete')

function isNegated({ startIndex, endIndex }, tokens) {
  let offset = -1
  while (WORDS_BEFORE_NEGATED_FOODS.has(getAdjacentWord(tokens, startIndex, offset))) offset -= 1
  const word = getAdjacentWord(tokens, startIndex, offset)
  const nextWord = getAdjacentWord(tokens, endIndex - 1, 1)
  if (nextWord === 'allergy') return true
  // Only a whole clause counts, because "or a cashew alternative" is made of cashews.
  if (word === '') return NEGATING_SUFFIXES.has(nextWord) && !getAdjacentWord(tokens, endIndex, 1)
  const previousWord = getAdjacentWord(tokens, startIndex, offset - 1)
  // "Why not butter it?", "with or without cheese" and "not the same without parmesan" all add the food.
  if (word === 'not') return previousWord === ''
  if (word === 'without')
    return previousWord !== 'or' && !tokens.slice(0, startIndex).some(token => NEGATIVE_WORDS.has(token.word))
  return word === 'no' || word === 'replace' || NEGATING_PAIRS.has(`${previousWord} ${word}`)
}

/**
 * Returns `matches` without the foods that `tokens` name as absent: "instead of butter", "a soy sauce alternative".
 * A negation extends over "or", as in "no shrimp paste or fish sauce", and not over "and".
 */
export function removeNegatedFoods(matches, tokens) {
  let negatedEndIndex = null
  return matches.filter(match => {
    const continuesNegation =
      negatedEndIndex === match.startIndex - 1 &&
      getAdjacentWord(tokens, match.startIndex, -1) === 'or' &&
      getAdjacentWord(tokens, match.startIndex, -2) !== ''
    const isAbsent = continuesNegation || isNegated(match, tokens)
    if (isAbsent) negatedEndIndex = match.endIndex
    return !isAbsent
  })
}
