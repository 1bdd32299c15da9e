import { NEUTRAL_ILLUSTRATION } from '../../../domain/illustrations.js'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { getMoodColor } from '../../style/theme.js'

const MAX_SIDE_ILLUSTRATION_COUNT = 3
// These say little about a dish: 'grain' is usually flour, and 'olive' usually oil.
const GENERIC_ILLUSTRATIONS = [NEUTRAL_ILLUSTRATION, 'salt', 'water', 'jar', 'can', 'grain', 'olive']

/** Returns the color of the recipe's first mood tag. */
export function getRecipeAccent(recipe) {
  return getMoodColor(recipe.moodTags[0])
}

/** Returns up to three distinct illustrations of the recipe's ingredients, to float around its cover. */
export function getSideIllustrations(recipe) {
  const illustrations = new Set(recipe.ingredients.map(({ name }) => getIngredientIllustration(name)))
  return [...illustrations]
    .filter(name => name !== recipe.illustration && !GENERIC_ILLUSTRATIONS.includes(name))
    .slice(0, MAX_SIDE_ILLUSTRATION_COUNT)
}
