import { createTimestamp } from '../../domain/time.js'

export function buildPantryItemFixture(name, overrides) {
  const timestamp = createTimestamp()
  return {
    id: crypto.randomUUID(),
    name,
    source: 'manual',
    barcode: null,
    addedAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  }
}

/** Returns a seed with one ready MoodSession whose cards are `recipes`. */
export function buildDeckSeed(recipes, sessionOverrides) {
  const timestamp = createTimestamp()
  const session = {
    id: crypto.randomUUID(),
    mood: recipes[0]?.moodTags[0] ?? 'calm',
    intensity: 4,
    note: '',
    usePantry: false,
    status: 'ready',
    recipeIds: recipes.map(recipe => recipe.id),
    seenTitles: recipes.map(recipe => recipe.title),
    exclusions: [],
    isSupportCardDismissed: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...sessionOverrides,
  }
  return { moodSessions: [session], recipes: recipes.map(recipe => ({ ...recipe, sessionId: session.id })) }
}
