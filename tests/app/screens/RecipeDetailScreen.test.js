import { screen } from '@testing-library/react-native'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

async function openRecipe({ preferences, ...recipeOverrides } = {}) {
  const recipes = [buildRecipeFixture({ title: 'Roti', ...recipeOverrides })]
  const services = await renderApp(createSeededServices({ preferences, recipes }))
  await pressControl('Cookbook', 'tab')
  await pressControl(/^Roti/)
  return services
}

async function chooseMenuItem(name) {
  await pressControl('More actions')
  await pressControl(name)
}

test.each([
  [1, 'Fewer servings'],
  [12, 'More servings'],
])('at %i servings, %s is disabled', async (baseServings, name) => {
  await openRecipe({ baseServings })

  expect(screen.getByRole('button', { name })).toBeDisabled()
})

test('a saved recipe that conflicts shows a warning that names the food', async () => {
  await openRecipe({ preferences: { allergies: 'sesame' }, ingredients: [{ name: 'tahini' }] })

  expect(screen.getByText('Contains tahini (sesame).')).toBeOnTheScreen()
})

test('the US units setting converts amounts and oven temperatures', async () => {
  await openRecipe({
    preferences: { measurementSystem: 'us' },
    ingredients: [{ name: 'flour', quantity: 450, unit: 'g' }],
    steps: [{ text: 'Bake at 180 °C.' }],
  })

  expect(screen.getByText('1 lb')).toBeOnTheScreen()
  expect(screen.getByText('Bake at 350 °F.')).toBeOnTheScreen()
})

test('Unsave returns the recipe to liked', async () => {
  const { storage } = await openRecipe()

  await pressControl('Unsave')

  expect(readStoredRecords(storage, 'recipes')).toMatchObject([{ status: 'liked' }])
})

test('a recipe outside the cookbook has no Delete', async () => {
  await openRecipe()
  await pressControl('Unsave')

  await pressControl('More actions')

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
})

test('Share as text uses the displayed servings', async () => {
  const { sharing } = await openRecipe()
  await pressControl('More servings')

  await chooseMenuItem('Share as text')

  expect(sharing.sharedTexts).toEqual([expect.stringContaining('300 g flour')])
})

test.each([
  ['Keep it', 1],
  ['Delete recipe', 0],
])('answering Delete with %j leaves %i recipes', async (answer, expectedCount) => {
  const { storage } = await openRecipe()
  await chooseMenuItem('Delete')

  await pressControl(answer)

  expect(readStoredRecords(storage, 'recipes')).toHaveLength(expectedCount)
})

test.each([
  ['Keep it', 'liked'],
  ['Remove it', 'rejected'],
])('answering "Remove from liked" with %j leaves the recipe %s', async (answer, expectedStatus) => {
  const { storage } = await openRecipe()
  await pressControl('Unsave')
  await chooseMenuItem('Remove from liked')

  await pressControl(answer)

  expect(readStoredRecords(storage, 'recipes')).toMatchObject([{ status: expectedStatus }])
})

describe('with a CookingSession', () => {
  test('the servings chosen in Cooking Mode replace those chosen before it', async () => {
    await openRecipe({ baseServings: 2 })
    await pressControl('More servings')
    await pressControl('Start cooking')

    await pressControl('More servings')
    await pressControl('Minimise Cooking Mode')

    expect(screen.getByText('Serves 4')).toBeOnTheScreen()
  })

  test('the stepper edits the session', async () => {
    const { storage } = await openRecipe({ baseServings: 2 })
    await pressControl('Start cooking')
    await pressControl('Minimise Cooking Mode')

    await pressControl('More servings')

    expect(readStoredRecords(storage, 'cookingSessions')).toMatchObject([{ servings: 3 }])
  })
})
