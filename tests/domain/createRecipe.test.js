import { createRecipe } from '../../domain/createRecipe.js'
import { recipeSchema } from '../../domain/schemas/recipe.js'

const OPTIONS = { createId: () => 'generated', timestamp: '2027-01-09T12:00:00.000Z' }
const REQUIRED_FIELDS = {
  source: 'user',
  status: 'saved',
  title: 'Toast',
  baseServings: 1,
  ingredients: [{ name: 'bread' }],
  steps: [{ text: 'Toast it.' }],
}

describe('createRecipe', () => {
  test('completes the required fields to a valid record', () => {
    expect(recipeSchema.safeParse(createRecipe(REQUIRED_FIELDS, OPTIONS)).error).toBeUndefined()
  })

  test('keeps existing step ids and renumbers the indexes', () => {
    const steps = [{ id: 'moved', index: 5, text: 'Slice.' }, { text: 'Toast.' }]

    expect(createRecipe({ ...REQUIRED_FIELDS, steps }, OPTIONS).steps).toMatchObject([
      { id: 'moved', index: 0 },
      { id: 'generated', index: 1 },
    ])
  })
})
