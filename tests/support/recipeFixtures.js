import { createSampleRecipe } from '../../dev/fakes/createFakeBackendClient.js'
import { SAMPLE_RECIPES } from '../../dev/sampleRecipes/index.js'
import { createRecipe } from '../../domain/createRecipe.js'
import { MOODS } from '../../domain/enums.js'
import {
  MAX_SERVINGS,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MAX_TEASER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/limits.js'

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

/** Returns the sample recipe with `title` as a saved Recipe record. */
export function buildSampleRecipe(title, overrides) {
  return createSampleRecipe(
    SAMPLE_RECIPES.find(sample => sample.title === title),
    { status: 'saved', ...overrides },
  )
}

/** Returns a saved Recipe record with the longest allowed title, teaser and steps, and 30 steps. */
export function buildLongestRecipe(overrides) {
  const repeatToLength = (text, length) => text.repeat(length).slice(0, length)
  const stepText =
    'Fold the caramelised shallots through the flour, turning the bowl as you go, until no dry patches remain. '
  return buildRecipeFixture({
    title: repeatToLength(
      'Grandmother’s Extraordinarily Slow-Braised Midwinter Celebration Pie with Gravy ',
      MAX_TITLE_LENGTH,
    ),
    teaser: repeatToLength(
      'It takes all weekend, uses every pan you own, and is worth each minute. ',
      MAX_TEASER_LENGTH,
    ),
    illustration: 'pie',
    moodTags: MOODS,
    baseServings: MAX_SERVINGS,
    totalMinutes: 755,
    difficulty: 3,
    ingredients: [
      {
        name: 'stone-ground strong wholemeal bread flour',
        quantity: 1250,
        maxQuantity: 1500,
        unit: 'g',
        note: 'sifted twice, plus more for dusting the worktop',
        sectionTitle: 'For the pastry',
      },
      { name: 'shallots', quantity: 3, maxQuantity: 4, sectionTitle: 'For the filling' },
      { name: 'Worcestershire sauce', quantity: 2.5, unit: 'tbsp', sectionTitle: 'For the filling' },
    ],
    steps: Array.from({ length: 30 }, () => ({
      text: repeatToLength(stepText, MAX_STEP_LENGTH),
      minutes: MAX_STEP_MINUTES,
    })),
    ...overrides,
  })
}
