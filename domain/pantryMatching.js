import { getIngredientKey } from './ingredientCatalog.js'

/** Returns a predicate that tells whether an ingredient name is the same food as one of `pantryNames`. */
export function createPantryMatcher(pantryNames) {
  const pantryKeys = new Set(pantryNames.map(getIngredientKey))
  return ingredientName => pantryKeys.has(getIngredientKey(ingredientName))
}
