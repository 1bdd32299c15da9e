import { DEFAULT_DISH_ILLUSTRATION } from './illustrations.js'

const RECIPE_DEFAULTS = {
  sessionId: null,
  teaser: '',
  illustration: DEFAULT_DISH_ILLUSTRATION,
  moodTags: [],
  dietTags: [],
  totalMinutes: 0,
  difficulty: 1,
  rating: 0,
  notes: '',
  photoPath: null,
  rejectedAt: null,
}

const INGREDIENT_DEFAULTS = {
  quantity: null,
  maxQuantity: null,
  unit: '',
  note: '',
  sectionTitle: '',
  category: 'other',
}

/**
 * Completes `fields` to a Recipe record by adding the missing ids, step indexes, timestamps and defaults.
 *
 * @param fields Requires `source`, `status`, `title`, `baseServings`, `ingredients` and `steps`.
 * @param options.createId Returns a new unique id.
 * @param options.timestamp The current time as an ISO string.
 */
export function createRecipe(fields, { createId, timestamp }) {
  return {
    ...RECIPE_DEFAULTS,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
    id: fields.id ?? createId(),
    ingredients: fields.ingredients.map(ingredient => ({
      ...INGREDIENT_DEFAULTS,
      ...ingredient,
      id: ingredient.id ?? createId(),
    })),
    steps: fields.steps.map((step, index) => ({ minutes: null, ...step, id: step.id ?? createId(), index })),
  }
}
