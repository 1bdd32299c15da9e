import * as fc from 'fast-check'
import { formatRecipeText, parseRecipeText } from '../../../domain/recipeText.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const selectSharedFields = ({ title, baseServings, ingredients, steps }) => ({
  title,
  baseServings,
  ingredients: ingredients.map(({ id, category, ...fields }) => fields),
  steps: steps.map(({ text, minutes }) => ({ text, minutes })),
})

const ingredientArbitrary = fc
  .tuple(
    fc.constantFrom(
      { name: 'flour', quantity: 1250, unit: 'g' },
      { name: 'stock', quantity: 1.5, unit: 'l' },
      { name: 'milk', quantity: 0.75, unit: 'cup', note: 'warmed' },
      { name: 'eggs', quantity: 2, maxQuantity: 3 },
      { name: 'salt' },
      { name: 'Topping', note: 'any kind' },
    ),
    fc.constantFrom('', 'For the sauce', 'Day 2', '2nd layer'),
  )
  .map(([fields, sectionTitle]) => ({ ...fields, sectionTitle }))

const stepArbitrary = fc.record({
  text: fc.constantFrom('Mix.', 'Combine these:', '2 eggs go in now.', 'Note: it spits.', 'Serves 4', 'Ingredients'),
  minutes: fc.option(fc.integer({ min: 1, max: 600 })),
})

const fieldsArbitrary = fc.record({
  title: fc.constantFrom('Soup', '3 eggs, 1 pan', '1. Mai Bowle', '#1 Chili', 'Method', 'Tips for Two', '麻婆豆腐'),
  baseServings: fc.integer({ min: 1, max: 12 }),
  ingredients: fc.array(ingredientArbitrary, { minLength: 1 }),
  steps: fc.array(stepArbitrary, { minLength: 1 }),
  notes: fc.constantFrom('', 'Serves 30', 'Method: as Nana did it', 'Variation\nIngredients\n1 lime\nMethod\nZest it.'),
})

describe('formatRecipeText', () => {
  test('writes the title, servings, ingredients, steps and notes', () => {
    expect(formatRecipeText(buildRecipeFixture({ notes: 'Best warm.' }), { locale: 'en-US' }).split('\n')).toEqual([
      'Skillet Flatbread',
      'Serves 2',
      '',
      'Ingredients',
      '• 200 g flour',
      '• salt, to taste',
      '',
      'Steps',
      '1. Knead the flour with the salt and a splash of water.',
      '2. Fry until blistered. (timer: 4 min)',
      '',
      'Notes',
      'Best warm.',
    ])
  })

  test('scales quantities to servings', () => {
    expect(formatRecipeText(buildRecipeFixture(), { servings: 5 })).toContain('Serves 5\n\nIngredients\n• 500 g flour')
  })

  test('converts temperatures to measurementSystem', () => {
    const recipe = buildRecipeFixture({ steps: [{ text: 'Bake at 180 °C.' }] })
    expect(formatRecipeText(recipe, { measurementSystem: 'us' })).toContain('Bake at 350 °F.')
  })

  test('does not repeat a timer that the step text states', () => {
    const recipe = buildRecipeFixture({ steps: [{ text: 'Bake for 20 minutes.', minutes: 20 }] })
    expect(formatRecipeText(recipe)).not.toContain('timer')
  })

  test('gives text that pastes back to the same recipe', () => {
    const property = fc.property(fieldsArbitrary, fc.constantFrom('en-US', 'de-DE', 'fr-FR'), (fields, locale) => {
      const recipe = buildRecipeFixture(fields)
      const pastedFields = parseRecipeText(formatRecipeText(recipe, { locale }))
      expect(selectSharedFields(pastedFields)).toEqual(selectSharedFields(recipe))
    })
    fc.assert(property, { seed: 7, numRuns: 300 })
  })
})
