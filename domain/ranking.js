import { createPantryMatcher } from './pantryMatching.js'
import { findReasonSubject } from './reasonSubjects.js'
import { getRecipeFeatures, QUICK_FEATURE } from './recipeFeatures.js'
import { buildTasteProfile } from './tasteProfile.js'

const PANTRY_WEIGHT = 2
const MIN_REASON_LIKE_COUNT = 2
const MIN_REASON_PANTRY_COVERAGE = 0.6

function getPantryCoverage({ ingredients = [] }, isInPantry) {
  return ingredients.filter(({ name }) => isInPantry(name)).length / Math.max(ingredients.length, 1)
}

/** Returns `recipes` best first. Recipes with equal scores keep their order. */
export function rankRecipes(recipes, { recipeHistory = [], mood, pantryNames = [] } = {}) {
  const profile = buildTasteProfile(recipeHistory, mood)
  const isInPantry = createPantryMatcher(pantryNames)
  const getScore = recipe =>
    getRecipeFeatures(recipe).reduce((sum, feature) => sum + (profile.get(feature)?.affinity ?? 0), 0) +
    (pantryNames.length > 0 ? PANTRY_WEIGHT * getPantryCoverage(recipe, isInPantry) : 0)
  return recipes
    .map(recipe => ({ recipe, score: getScore(recipe) }))
    .sort((a, b) => b.score - a.score)
    .map(({ recipe }) => recipe)
}

/** Returns a Map from recipe id to `{ kind, subject }`, for those `recipes` that the history or pantry speaks for. */
export function getRankingReasons(recipes, { recipeHistory = [], mood, pantryNames = [] } = {}) {
  const profile = buildTasteProfile(recipeHistory, mood)
  const isInPantry = createPantryMatcher(pantryNames)
  const hasEvidence = ({ likeCount, dislikeCount } = {}) =>
    likeCount >= MIN_REASON_LIKE_COUNT && likeCount >= 3 * dislikeCount
  const findReason = recipe => {
    if (pantryNames.length > 0 && getPantryCoverage(recipe, isInPantry) >= MIN_REASON_PANTRY_COVERAGE) {
      return { kind: 'pantry', subject: 'ingredients you already have' }
    }
    return getRecipeFeatures(recipe)
      .filter(feature => hasEvidence(profile.get(feature)))
      .map(feature =>
        feature === QUICK_FEATURE
          ? { kind: 'quick', subject: 'quick recipes' }
          : findReasonSubject(feature.split(':')[1]),
      )
      .find(Boolean)
  }
  return new Map(recipes.map(recipe => [recipe.id, findReason(recipe)]).filter(([, reason]) => reason))
}
