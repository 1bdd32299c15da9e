import { createRecipe } from '../../domain/createRecipe.js'

let idCount = 0
const createId = () => `fixture-${++idCount}`

/** Returns a valid saved Recipe record. `overrides.ingredients` and `overrides.steps` may be partial. */
export function buildRecipeFixture(overrides = {}) {
  const fields = {
    source: 'ai',
    status: 'saved',
    title: 'Skillet Flatbread',
    teaser: 'Two ingredients and a hot pan.',
    illustration: 'flatbread',
    moodTags: ['calm'],
    baseServings: 2,
    totalMinutes: 20,
    ingredients: [
      { name: 'flour', quantity: 200, unit: 'g', category: 'baking' },
      { name: 'salt', category: 'spices' },
    ],
    steps: [
      { text: 'Knead the flour with the salt and a splash of water.' },
      { text: 'Fry until blistered.', minutes: 4 },
    ],
    ...overrides,
  }
  return createRecipe(fields, { createId, timestamp: new Date().toISOString() })
}
