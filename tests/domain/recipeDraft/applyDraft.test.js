import * as fc from 'fast-check'
import { SAMPLE_RECIPES } from '../../../dev/sampleRecipes/index.js'
import { applyDraft } from '../../../domain/recipeDraft/applyDraft.js'
import { validateDraft } from '../../../domain/recipeDraft/validateDraft.js'
import { recipeSchema } from '../../../domain/schemas/recipe.js'
import { buildDraftFixture, buildDraftRow } from '../../support/draftFixtures.js'
import { buildRecipeFixture, buildSampleRecipe } from '../../support/recipeFixtures.js'

const OPTIONS = { createId: () => 'created-id', timestamp: '2026-01-01T00:00:00.000Z' }

const editRecipe = (recipe, changes) => applyDraft(buildDraftFixture(recipe, changes), recipe, OPTIONS)

test('applyDraft returns each sample recipe unchanged from its own draft', () => {
  const recipes = SAMPLE_RECIPES.map(({ title }) => buildSampleRecipe(title))

  expect(recipes.map(recipe => editRecipe(recipe))).toEqual(recipes)
})

test('applyDraft keeps everything that an edit of the title does not touch', () => {
  const recipe = buildRecipeFixture({
    rating: 4,
    photoPath: 'photos/dish.jpg',
    notes: 'From Gran.\n\nFreezes well.',
    ingredients: [
      { name: 'flour', quantity: 400 / 3, unit: 'g', note: 'sifted', sectionTitle: 'Dough', category: 'baking' },
      { name: 'peas', quantity: 1 / 3, maxQuantity: 0.5, unit: 'cup', sectionTitle: 'Filling', category: 'frozen' },
      { name: 'salt', unit: 'pinch', sectionTitle: '' },
    ],
  })

  expect(editRecipe(recipe, { title: 'Samosas' })).toEqual({ ...recipe, title: 'Samosas' })
})

test('applyDraft makes a saved user recipe, illustrated by its title, from a new draft', () => {
  const draft = buildDraftFixture(undefined, {
    title: ' Sunday  Waffles ',
    ingredientRows: [buildDraftRow('ingredient', { name: 'flour' })],
    stepRows: [buildDraftRow('step', { text: 'Whisk.' })],
  })

  expect(applyDraft(draft, undefined, OPTIONS)).toMatchObject({
    id: 'created-id',
    source: 'user',
    status: 'saved',
    title: 'Sunday Waffles',
    illustration: 'waffle',
  })
})

test('applyDraft parses the amount of a typed ingredient and finds its category', () => {
  const ingredientRows = [buildDraftRow('ingredient', { quantityText: '1½-2', unit: 'Cups', name: 'milk' })]

  expect(editRecipe(buildRecipeFixture(), { ingredientRows }).ingredients).toMatchObject([
    { quantity: 1.5, maxQuantity: 2, unit: 'cup', category: 'dairy-eggs' },
  ])
})

test('applyDraft drops blank rows and renumbers the steps', () => {
  const stepRows = [buildDraftRow('step'), buildDraftRow('step', { text: 'Rest.', minutesText: '10' })]

  expect(editRecipe(buildRecipeFixture(), { stepRows }).steps).toEqual([
    { id: stepRows[1].id, index: 0, text: 'Rest.', minutes: 10 },
  ])
})

test('applyDraft returns a valid Recipe record for any draft that validateDraft accepts', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'é', ' ', '\n', '1'), minLength: 1 })
  const numberText = fc.constantFrom('', ' ', '1', ' 12 ', '007', '600', '0', '1,5')
  const fields = fc.record({ title: text, name: text, unit: text, quantity: numberText, minutes: numberText })

  fc.assert(
    fc.property(fields, ({ title, name, unit, quantity, minutes }) => {
      const draft = buildDraftFixture(undefined, {
        title,
        totalMinutesText: minutes,
        ingredientRows: [buildDraftRow('ingredient', { name, unit, quantityText: quantity })],
        stepRows: [buildDraftRow('step', { text: name, minutesText: minutes })],
      })
      fc.pre(validateDraft(draft).length === 0)
      expect(recipeSchema.safeParse(applyDraft(draft, undefined, OPTIONS)).error).toBeUndefined()
    }),
    { seed: 1 },
  )
})

test.each([
  ['Gran’s favourite.', 'off'],
  ['Try not to burn it. ', 'spicy'],
])('applyDraft with the teaser %j sets teaserSass to %s', (teaser, expectedSass) => {
  const recipe = buildRecipeFixture({ source: 'ai', teaser: 'Try not to burn it.', teaserSass: 'spicy' })

  expect(editRecipe(recipe, { teaser }).teaserSass).toBe(expectedSass)
})
