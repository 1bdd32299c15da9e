import { analyzeIngredientName } from './foodText/ingredientName.js'
import { createWordSet } from './foodText/tokens.js'
import { DESCRIPTORS, PORTION_WORDS } from './foodText/wordClasses.js'
import { getIngredientCategory, getIngredientKey } from './ingredientCatalog.js'
import { memoizeByText } from './memoizeByText.js'

/** These words distinguish products only through the aisle: "ground cumin" is cumin, "ground ginger" is not ginger. */
const STORAGE_WORDS = createWordSet('ground dried frozen canned tinned')

const isIdentifyingWord = word => !DESCRIPTORS.has(word) && !PORTION_WORDS.has(word) && !STORAGE_WORDS.has(word)

/** Returns a key that is equal for names of the same product, whatever their synonyms, sizes and preparation. */
const getProductKey = memoizeByText(name => {
  const { tokens, mainTokens, matches } = analyzeIngredientName(name)
  const words = mainTokens.flatMap(token => {
    const index = tokens.indexOf(token)
    const match = matches.find(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)
    if (!match) return isIdentifyingWord(token.word) ? [token.word] : []
    return index === match.startIndex ? [match.food.name] : []
  })
  if (words.length === 0) return getIngredientKey(name)
  return matches.length > 0 ? `${getIngredientCategory(name)}: ${words.join(' ')}` : words.join(' ')
})

/** Returns a predicate that tells whether an ingredient name is the same product as one of `pantryNames`. */
export function createPantryMatcher(pantryNames) {
  const productKeys = new Set(pantryNames.map(getProductKey))
  return ingredientName => productKeys.size > 0 && productKeys.has(getProductKey(ingredientName))
}
