import { randomUUID } from 'node:crypto'
import * as fc from 'fast-check'
import { createRecipe } from '../../domain/createRecipe.js'
import { pantryItemSchema } from '../../domain/schemas/pantryItem.js'
import { recipeSchema } from '../../domain/schemas/recipe.js'
import { parsePhotoOutput } from '../../server/modelOutput/parsePhotoOutput.js'
import { parseRecipeOutput } from '../../server/modelOutput/parseRecipeOutput.js'
import { buildRecipeContent, buildRecipeOutput } from '../support/modelOutputFixtures.js'

const RUN_OPTIONS = { seed: 1, numRuns: 2000 }
const VALID_RECIPE = buildRecipeContent()
const VALID_OUTPUT = buildRecipeOutput(VALID_RECIPE)

const arbitraryText = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 500, size: 'max' }))
const arbitraryValue = fc.oneof(fc.jsonValue(), arbitraryText, fc.double(), fc.double().map(String), fc.nat(1000))

/** Returns an arbitrary of copies of `record` in which one field has an arbitrary value. */
const mutateField = record =>
  fc.tuple(fc.constantFrom(...Object.keys(record)), arbitraryValue).map(([key, value]) => ({ ...record, [key]: value }))

const arbitraryRecipe = fc.oneof(
  mutateField(VALID_RECIPE),
  mutateField(VALID_RECIPE.ingredients[0]).map(ingredient => buildRecipeContent({ ingredients: [ingredient] })),
  mutateField(VALID_RECIPE.steps[0]).map(step => buildRecipeContent({ steps: [step] })),
)

const arbitraryOutput = fc.oneof(
  arbitraryText,
  fc.json(),
  fc.nat(VALID_OUTPUT.length).map(length => VALID_OUTPUT.slice(0, length)),
  fc.array(arbitraryRecipe).map(recipes => buildRecipeOutput(...recipes)),
  fc.array(arbitraryText).map(ingredients => JSON.stringify({ ingredients })),
)

/** Returns the items that `parseOutput` finds in `text`, or none if it throws the documented error. */
function parseOrExpectError(parseOutput, text) {
  try {
    return parseOutput(text)
  } catch (error) {
    expect(error).toMatchObject({ name: 'HttpError', statusCode: 502 })
    return []
  }
}

describe('model output handling', () => {
  test('any output gives valid Recipe records or a 502', () => {
    const options = { createId: randomUUID, timestamp: new Date(0).toISOString() }
    const property = fc.property(arbitraryOutput, text => {
      for (const content of parseOrExpectError(parseRecipeOutput, text)) {
        recipeSchema.parse(createRecipe({ ...content, source: 'ai', status: 'suggested' }, options))
      }
    })

    fc.assert(property, RUN_OPTIONS)
  })

  test('any output gives valid pantry names or a 502', () => {
    const property = fc.property(arbitraryOutput, text => {
      for (const name of parseOrExpectError(parsePhotoOutput, text)) pantryItemSchema.shape.name.parse(name)
    })

    fc.assert(property, RUN_OPTIONS)
  })

  test('a valid recipe is kept whatever precedes it', () => {
    const property = fc.property(fc.oneof(arbitraryValue, arbitraryRecipe), value => {
      expect(parseRecipeOutput(buildRecipeOutput(value, VALID_RECIPE)).at(-1)).toEqual(VALID_RECIPE)
    })

    fc.assert(property, RUN_OPTIONS)
  })
})
