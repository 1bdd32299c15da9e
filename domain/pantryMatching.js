import { splitList } from './foodText/catalogIndex.js'
import { analyzeIngredientName } from './foodText/ingredientName.js'
import { createWordSet } from './foodText/tokens.js'
import { DESCRIPTORS, PORTION_WORDS } from './foodText/wordClasses.js'
import { getIngredientCategory, getIngredientKey } from './ingredientCatalog.js'
import { memoizeByText } from './memoizeByText.js'

/** These words distinguish products only through the aisle: "ground cumin" is cumin, "ground ginger" is not ginger. */
const STORAGE_WORDS = createWordSet('ground dried frozen canned tinned')

/** Kinds whose varieties replace each other in most recipes. Those of flour, oil or cheese do not. */
const INTERCHANGEABLE_KINDS = new Set(
  splitList('apple, bell pepper, egg, lentil, lettuce, mushroom, olive, onion, pasta, potato, rice, salt, yogurt'),
)

const isIdentifyingWord = word => !DESCRIPTORS.has(word) && !PORTION_WORDS.has(word) && !STORAGE_WORDS.has(word)

function createKey(name, getFoodName) {
  const { tokens, mainTokens, matches } = analyzeIngredientName(name)
  const words = mainTokens.flatMap(token => {
    const index = tokens.indexOf(token)
    const match = matches.find(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)
    if (!match) return isIdentifyingWord(token.word) ? [token.word] : []
    return index === match.startIndex ? [getFoodName(match.food)] : []
  })
  if (words.length === 0) return getIngredientKey(name)
  return matches.length > 0 ? `${getIngredientCategory(name)}: ${words.join(' ')}` : words.join(' ')
}

/** Returns a key that is equal for names of the same product, whatever their synonyms, sizes and preparation. */
const getProductKey = memoizeByText(name => createKey(name, food => food.name))

/** Returns the product key of the general food that `name` is a variety of: that of "rice" for "basmati rice". */
const getKindKey = memoizeByText(name =>
  createKey(name, food => (INTERCHANGEABLE_KINDS.has(food.kind) ? food.kind : food.name)),
)

/** Returns a predicate that tells whether an ingredient name is one of `pantryNames`, or a variety of one. */
export function createPantryMatcher(pantryNames) {
  const productKeys = new Set(pantryNames.map(getProductKey))
  return ingredientName =>
    productKeys.size > 0 &&
    (productKeys.has(getProductKey(ingredientName)) || productKeys.has(getKindKey(ingredientName)))
}
