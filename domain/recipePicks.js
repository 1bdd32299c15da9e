import { MAX_RATING } from './limits.js'
import { rankRecipes } from './ranking.js'
import { hasConflicts } from './restrictions.js'
import { isKeptRecipe } from './suggestions.js'
import { DAY_MS } from './time.js'

const RECENTLY_COOKED_MS = 3 * DAY_MS
const NEUTRAL_RATING = 3

function getRecentlyCookedIds(cookLogs, now) {
  const cutoffTimestamp = new Date(new Date(now).getTime() - RECENTLY_COOKED_MS).toISOString()
  return new Set(cookLogs.filter(log => log.finishedAt > cutoffTimestamp).map(log => log.recipeId))
}

/** Returns a number that is higher for a better pick. An unrated recipe counts as NEUTRAL_RATING. */
function getPriority({ id, rating, moodTags }, { mood, recentlyCookedIds }) {
  if (recentlyCookedIds.has(id)) return 0
  const effectiveRating = rating || NEUTRAL_RATING
  const hasMoodBonus = effectiveRating >= NEUTRAL_RATING && moodTags?.includes(mood)
  return effectiveRating + (hasMoodBonus ? MAX_RATING : 0)
}

/** Splits `recipes` into groups of equal priority, highest first. */
function groupByPriority(recipes, options) {
  const groups = []
  for (const recipe of recipes) {
    const priority = getPriority(recipe, options)
    groups[priority] ??= []
    groups[priority].push(recipe)
  }
  return groups.filter(Boolean).reverse()
}

/**
 * Yields the saved and liked recipes of `recipeHistory` that conflict with no restriction, best first for `mood`.
 * Mood and rating decide first, then the taste ranking, and recently cooked recipes come last.
 * A group is ranked, and a recipe checked for conflicts, only when the caller reaches it.
 *
 * @param options.now The current time, as a Date, an ISO string or epoch milliseconds.
 */
export function* getRecipePicks(recipeHistory, { mood, cookLogs = [], allergies = '', diets = [], pantryNames, now }) {
  const candidates = recipeHistory.filter(isKeptRecipe)
  const recentlyCookedIds = getRecentlyCookedIds(cookLogs, now)
  for (const group of groupByPriority(candidates, { mood, recentlyCookedIds })) {
    for (const recipe of rankRecipes(group, { recipeHistory, mood, pantryNames })) {
      if (!hasConflicts(recipe, { allergies, diets })) yield recipe
    }
  }
}
