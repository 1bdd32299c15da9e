import { memoizeByText } from './memoizeByText.js'
import { createPantryMatcher } from './pantryMatching.js'
import { getNonStapleNames } from './recipeFeatures.js'

/** Returns a function from a recipe to the share, from 0 to 1, of its non-staple ingredients in `pantryNames`. */
export function createPantryCoverageGetter(pantryNames) {
  if (!pantryNames?.length) return () => 0
  const isInPantry = memoizeByText(createPantryMatcher(pantryNames))
  return recipe => {
    const names = getNonStapleNames(recipe)
    return names.length > 0 ? names.filter(isInPantry).length / names.length : 0
  }
}
