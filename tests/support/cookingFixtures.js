import { createTimestamp, SECOND_MS } from '../../domain/time.js'
import { getTimerId, MINUTE_SEC } from '../../domain/timers.js'
import { buildRecipeFixture } from './recipeFixtures.js'

/** Returns a saved Recipe record whose `stepCount` steps take one minute each. */
export function buildTimedRecipe(stepCount, overrides) {
  const steps = Array.from({ length: stepCount }, (_, index) => ({ text: `Fry batch ${index + 1}.`, minutes: 1 }))
  return buildRecipeFixture({ title: 'Roti', steps, ...overrides })
}

/** Returns a CookingSession at `stepIndex`. With `null`, the steps have not been opened. */
export function buildCookingSessionFixture(recipe, stepIndex, overrides) {
  const timestamp = createTimestamp()
  return {
    id: recipe.id,
    recipeId: recipe.id,
    servings: recipe.baseServings,
    mood: recipe.moodTags[0] ?? null,
    stepId: stepIndex === null ? null : recipe.steps[stepIndex].id,
    stepIndex: stepIndex ?? 0,
    checkedIngredientIds: [],
    sassStepIds: [],
    startedAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  }
}

/** Returns a running Timer. A negative `remainingSec` makes one that ended while the app was closed. */
export function buildTimerFixture(recipe, stepIndex, remainingSec, overrides) {
  const step = recipe.steps[stepIndex]
  return {
    id: getTimerId(recipe.id, step.id),
    recipeId: recipe.id,
    stepId: step.id,
    stepIndex,
    state: 'running',
    durationSec: Math.max(remainingSec, (step.minutes ?? 1) * MINUTE_SEC),
    endsAt: new Date(Date.now() + remainingSec * SECOND_MS).toISOString(),
    remainingSec: Math.max(0, remainingSec),
    notificationId: crypto.randomUUID(),
    isAcknowledged: false,
    updatedAt: createTimestamp(),
    ...overrides,
  }
}

/** Returns a seed in which `recipe` is in progress at `stepIndex`. */
export function buildCookingSeed(recipe, stepIndex, seedOverrides) {
  return { recipes: [recipe], cookingSessions: [buildCookingSessionFixture(recipe, stepIndex)], ...seedOverrides }
}

/** Stores `recipe` with `changes` and repairs the references to it, as the editor and a restore do. */
export function editRecipe(appStore, recipe, changes) {
  appStore.database.recipes.saveRecord(buildRecipeFixture({ ...recipe, ...changes }))
  appStore.repairReferences()
}
