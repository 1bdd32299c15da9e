import { findConflicts, getSupportedDietTags } from './restrictions.js'
import { recipeSchema } from './schemas/recipe.js'
import { normalizeText } from './text.js'
import { DAY_MS, sortByNewest } from './time.js'

const RETENTION_MS = 30 * DAY_MS

/** Returns whether the ISO `timestamp` is more than 30 days before `now`, in epoch milliseconds. */
export function isPastRetention(timestamp, now) {
  return now - Date.parse(timestamp) > RETENTION_MS
}

export function isKeptRecipe(recipe) {
  return recipe.status === 'liked' || recipe.status === 'saved'
}

/** A rejected recipe expires 30 days after its rejection, and an unswiped one 30 days after its arrival. */
export function isExpiredSuggestion(recipe, now) {
  return !isKeptRecipe(recipe) && isPastRetention(recipe.rejectedAt ?? recipe.createdAt, now)
}

/** Returns the titles rejected in the 30 days before `now`, newest first. */
export function getRecentlyRejectedTitles(recipes, now) {
  const rejectedRecipes = recipes.filter(recipe => recipe.status === 'rejected' && !isExpiredSuggestion(recipe, now))
  return sortByNewest(rejectedRecipes, 'rejectedAt').map(recipe => recipe.title)
}

/**
 * Selects the backend's `candidates` that may be shown: valid, new, and free of conflicts.
 *
 * @returns `recipes`, tagged with `mood`, and one entry in `exclusions` for each candidate dropped for a conflict.
 */
export function selectSuggestions(candidates, { mood, allergies, diets, avoidTitles }) {
  const seenTitleKeys = new Set(avoidTitles.map(normalizeText))
  const recipes = []
  const exclusions = []

  for (const candidate of candidates) {
    const { data: recipe } = recipeSchema.safeParse(candidate)
    if (!recipe) continue
    const titleKey = normalizeText(recipe.title)
    if (seenTitleKeys.has(titleKey)) continue
    seenTitleKeys.add(titleKey)

    const [conflict] = findConflicts(recipe, { allergies, diets })
    if (conflict) {
      exclusions.push({ title: recipe.title, food: conflict.food, restriction: conflict.restriction })
    } else {
      const moodTags = [...new Set([mood, ...recipe.moodTags])]
      recipes.push({ ...recipe, moodTags, dietTags: getSupportedDietTags(recipe) })
    }
  }
  return { recipes, exclusions }
}
