import { MINUTE_MS } from '../../domain/time.js'
import { buildCookLog } from './backupFixtures.js'
import { buildCookingSessionFixture } from './cookingFixtures.js'

/** Returns an unrated, 28-minute CookLog of `recipe`. `localTime`, such as '2026-02-19T19:00', is when it finished. */
export function buildRecipeCookLog(recipe, localTime, overrides) {
  const finishTime = Date.parse(localTime)
  return buildCookLog({
    id: crypto.randomUUID(),
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    mood: recipe.moodTags[0] ?? null,
    rating: 0,
    startedAt: new Date(finishTime - 28 * MINUTE_MS).toISOString(),
    finishedAt: new Date(finishTime).toISOString(),
    ...overrides,
  })
}

/** Returns a seed in which `recipe` has been cooking for 28 minutes and is on its last step. */
export function buildLastStepSeed(recipe) {
  const startedAt = new Date(Date.now() - 28 * MINUTE_MS).toISOString()
  const session = buildCookingSessionFixture(recipe, recipe.steps.length - 1, { startedAt })
  return { recipes: [recipe], cookingSessions: [session] }
}
