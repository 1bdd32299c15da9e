import { rankRecipes } from './ranking.js'
import { findConflicts } from './restrictions.js'

const RECENTLY_COOKED_MS = 3 * 24 * 60 * 60 * 1000
const MAX_LOW_RATING = 2
const MIN_HIGH_RATING = 4

function getRecentlyCookedIds(cookLogs, now) {
  const cutoffTimestamp = new Date(new Date(now).getTime() - RECENTLY_COOKED_MS).toISOString()
  return new Set(cookLogs.filter(log => log.finishedAt > cutoffTimestamp).map(log => log.recipeId))
}

/** Splits `recipes` into tiers, in dealing order. The taste ranking decides only within a tier. */
function groupByTier(recipes, { mood, recentlyCookedIds }) {
  const tiers = { moodFavorite: [], mood: [], favorite: [], other: [], lowRated: [], recentlyCooked: [] }
  for (const recipe of recipes) {
    const isFavorite = recipe.rating >= MIN_HIGH_RATING
    if (recentlyCookedIds.has(recipe.id)) tiers.recentlyCooked.push(recipe)
    else if (recipe.rating > 0 && recipe.rating <= MAX_LOW_RATING) tiers.lowRated.push(recipe)
    else if (recipe.moodTags?.includes(mood)) tiers[isFavorite ? 'moodFavorite' : 'mood'].push(recipe)
    else tiers[isFavorite ? 'favorite' : 'other'].push(recipe)
  }
  return Object.values(tiers).filter(tier => tier.length > 0)
}

/**
 * Yields the saved and liked recipes of `recipeHistory` that conflict with no restriction, best first for `mood`.
 * A tier is ranked, and a recipe checked for conflicts, only when the caller reaches it.
 *
 * @param options.now The current time, as a Date, an ISO string or epoch milliseconds.
 */
export function* getRecipePicks(recipeHistory, { mood, cookLogs = [], allergies = '', diets = [], pantryNames, now }) {
  const candidates = recipeHistory.filter(({ status }) => status === 'saved' || status === 'liked')
  const recentlyCookedIds = getRecentlyCookedIds(cookLogs, now)
  for (const tier of groupByTier(candidates, { mood, recentlyCookedIds })) {
    for (const recipe of rankRecipes(tier, { recipeHistory, mood, pantryNames })) {
      if (findConflicts(recipe, { allergies, diets }).length === 0) yield recipe
    }
  }
}
