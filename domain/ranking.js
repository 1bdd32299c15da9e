import { createPantryCoverageGetter } from './pantryCoverage.js'
import { getRecipeFeatures } from './recipeFeatures.js'
import { getFeatureAffinities } from './tasteProfile.js'

export { getRankingReasons } from './rankingReasons.js'

/** Full pantry coverage is worth about twice as much as a favorite dish. */
const PANTRY_WEIGHT = 0.2

/**
 * Returns `recipes` best first. Equal scores keep their order, so a new user sees the arrival order.
 *
 * @param options.recipeHistory The stored Recipe records, with their `status` and `rating`.
 * @param options.pantryNames Empty or absent when "Use my pantry" is off.
 */
export function rankRecipes(recipes, { recipeHistory = [], mood, pantryNames } = {}) {
  const affinities = getFeatureAffinities(recipeHistory, mood)
  const getPantryCoverage = createPantryCoverageGetter(pantryNames)

  function getScore(recipe) {
    let score = PANTRY_WEIGHT * getPantryCoverage(recipe)
    const features = getRecipeFeatures(recipe)
    for (let index = 0; index < features.length; index++) {
      const affinity = affinities.get(features[index])
      // The cube keeps the sign and lets one clear preference outweigh many coincidences.
      if (affinity) score += affinity * affinity * affinity
    }
    return score
  }

  return recipes
    .map(recipe => ({ recipe, score: getScore(recipe) }))
    .sort((a, b) => b.score - a.score)
    .map(({ recipe }) => recipe)
}
