import { memoizeByText } from '../memoizeByText.js'
import { analyzeIngredientName } from './ingredientName.js'
import { createWordSet, getAdjacentWord, joinWords } from './tokens.js'
import { DESCRIPTORS, isParticiple } from './wordClasses.js'

const DEFINITE_WORDS = createWordSet('the your this that each remaining reserved')
const CONTRAST_WORDS = createWordSet('or regular real normal ordinary dairy')
const INTRODUCING_WORDS = createWordSet('with of some little')

/** The kinds that a step calls by more than one name. */
const KIND_REFERENCES = { bread: ['bread', 'toast'], stock: ['stock', 'broth'] }

/** Last words that a step may omit or add: "the soy" for "soy sauce", "the egg yolks" for "eggs". */
export const OPTIONAL_WORDS = createWordSet('seed powder flake paste sauce extract yolk white')

/**
 * Returns the Set of phrases by which a step may refer to the ingredient `name`: the endings of the name ("milk" for
 * "oat milk"), the foods in it ("chicken" for "chicken thighs") and its kind ("pasta" for "penne").
 */
export const getReferencePhrases = memoizeByText(name => {
  const { mainTokens, matches, mainMatch } = analyzeIngredientName(name)
  const phrases = new Set(mainTokens.map((_, index) => joinWords(mainTokens.slice(index))))
  for (const match of matches) {
    if (match.startIndex <= mainMatch.startIndex) phrases.add(match.phrase)
  }
  const kind = mainMatch?.food.kind
  for (const phrase of KIND_REFERENCES[kind] ?? (kind ? [kind] : [])) phrases.add(phrase)
  const words = mainMatch?.phrase.split(' ') ?? []
  if (words.length > 1 && OPTIONAL_WORDS.has(words.pop())) phrases.add(words.join(' '))
  return phrases
})

/** Returns the word before `tokens[index]` and its adjectives: "the" in "the melted butter". */
function getLeadingWord(tokens, index) {
  for (let offset = -1; ; offset--) {
    const word = getAdjacentWord(tokens, index, offset)
    const isAdjective = DESCRIPTORS.has(word) || isParticiple(word)
    if (!isAdjective || DEFINITE_WORDS.has(word) || INTRODUCING_WORDS.has(word)) return word
  }
}

/** Returns whether a word such as "the" marks the food at `match` as already introduced. */
export function isDefinite(match, tokens) {
  return DEFINITE_WORDS.has(getLeadingWord(tokens, match.startIndex))
}

/** Returns whether a word such as "regular" sets the food at `match` apart from its substitute. */
export function isContrasted(match, tokens) {
  return CONTRAST_WORDS.has(getLeadingWord(tokens, match.startIndex))
}

/**
 * Returns whether the wording sets the food at `match` apart from the listed ingredient `ingredientName`.
 * "Grease with butter" may mean the listed vegan butter, and does not mean the listed peanut butter.
 */
export function isNewFood(match, tokens, ingredientName) {
  const { mainMatch, matches } = analyzeIngredientName(ingredientName)
  if (match.groups.every(group => matches.some(({ groups }) => groups.includes(group)))) return false
  const leadingWord = getLeadingWord(tokens, match.startIndex)
  if (CONTRAST_WORDS.has(leadingWord)) return true
  const category = mainMatch?.food.category
  if (category === match.food.category) return false
  return INTRODUCING_WORDS.has(leadingWord) || category === 'condiments'
}

/** Returns a predicate that tells whether the food at `match` in `tokens` stands for one of `ingredientNames`. */
export function createShortReferencePredicate(ingredientNames) {
  const phraseSets = ingredientNames.map(getReferencePhrases)
  return (match, tokens) =>
    phraseSets.some((phrases, index) => phrases.has(match.phrase) && !isNewFood(match, tokens, ingredientNames[index]))
}
