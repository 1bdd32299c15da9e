import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes/createFakeServices.js'
import {
  adjustControl,
  getTopCard,
  getTopCardTitle,
  selectMood,
  swipeLeft,
  swipeRight,
} from '../support/deckActions.js'
import { createSeededServices } from '../support/launchAppStore.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'
import { buildDeckSeed } from '../support/recordFixtures.js'
import { pressControl, renderApp } from '../support/renderApp.js'
import { readStoredRecords } from '../support/storageFixtures.js'

const EMPTY_COOKBOOK_TEXT = 'Your cookbook is hungry — swipe right on something.'

/** Rejects every card, and returns what `readCard` returned for each. */
async function readAllCards(readCard) {
  const results = []
  while (screen.queryByTestId('top-card')) {
    results.push(readCard())
    await pressControl('Nope')
  }
  return results
}

test('1. first launch: skipping onboarding shows Mood Picker and an empty Cookbook', async () => {
  await renderApp(createFakeServices())

  await pressControl('Skip')
  expect(screen.getByText('How are we feeling?')).toBeOnTheScreen()

  await pressControl('Cookbook', 'tab')
  expect(screen.getByText(EMPTY_COOKBOOK_TEXT)).toBeOnTheScreen()
})

test('2. mood request: angry at intensity 4 gives 3 to 8 cards with the angry tag', async () => {
  const services = await renderApp()
  const requestRecipes = jest.spyOn(services.backendClient, 'requestRecipes')

  selectMood('angry')
  adjustControl('Intensity', 4)
  await pressControl('Find food')

  expect(requestRecipes.mock.calls[0][0]).toMatchObject({ mood: 'angry', intensity: 4 })
  const hasTagByCard = await readAllCards(() => getTopCard().queryByText('Angry') !== null)
  expect(hasTagByCard).toEqual(Array(8).fill(true))
})

test('3. allergy filter: a recipe with peanuts is not shown', async () => {
  const services = createSeededServices({ preferences: { allergies: 'peanut' } })
  services.backendClient.requestRecipes = async () => [
    buildRecipeFixture({ title: 'Crunchy Slaw', ingredients: [{ name: 'roasted peanuts' }] }),
    ...['Roti', 'Naan', 'Pita'].map(title => buildRecipeFixture({ title })),
  ]
  await renderApp(services)

  await pressControl('Find food')

  expect(await readAllCards(getTopCardTitle)).toEqual(['Roti', 'Naan', 'Pita'])
})

test('4. swipe states: right likes the first card and left rejects the second', async () => {
  const { storage } = await renderApp()
  await pressControl('Find food')

  const firstTitle = getTopCardTitle()
  await swipeRight()
  const secondTitle = getTopCardTitle()
  await swipeLeft()
  await pressControl('Liked recipes, 1')

  expect(screen.getByRole('button', { name: /^Open / })).toHaveAccessibleName(`Open ${firstTitle}`)
  expect(readStoredRecords(storage, 'recipes').find(({ title }) => title === secondTitle).status).toBe('rejected')
})

test('5. save and unsave: a liked recipe enters and leaves the Cookbook', async () => {
  const recipes = [buildRecipeFixture({ title: 'Roti', status: 'liked' }), buildRecipeFixture({ status: 'suggested' })]
  await renderApp(createSeededServices(buildDeckSeed(recipes)))
  await pressControl('Resume')
  await pressControl('Liked recipes, 1')
  await pressControl('Open Roti')

  await pressControl('Save')
  await pressControl('Back')
  await pressControl('Back')
  await pressControl('Cookbook', 'tab')
  await pressControl(/Roti/)
  await pressControl('Unsave')
  await pressControl('Back')

  expect(screen.getByText(EMPTY_COOKBOOK_TEXT)).toBeOnTheScreen()
})

test('6. scaling: 200 g for 2 servings shows as 500 g for 5', async () => {
  const ingredients = [{ name: 'flour', quantity: 200, unit: 'g' }]
  await renderApp(
    createSeededServices({ recipes: [buildRecipeFixture({ title: 'Roti', baseServings: 2, ingredients })] }),
  )
  await pressControl('Cookbook', 'tab')
  await pressControl(/Roti/)

  await pressControl('More servings')
  await pressControl('More servings')
  await pressControl('More servings')

  expect(screen.getByText('500 g')).toBeOnTheScreen()
})
