import { screen } from '@testing-library/react-native'
import { createSeededServices } from '../support/launchAppStore.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'
import { pressControl, renderApp } from '../support/renderApp.js'

test('7. shopping merge: two recipes with 1 egg each give one item with quantity 2', async () => {
  const ingredients = [{ name: 'egg', quantity: 1 }]
  const recipes = ['Pancakes', 'Ramen'].map(title => buildRecipeFixture({ title, ingredients }))
  await renderApp(createSeededServices({ recipes }))
  await pressControl('Cookbook', 'tab')

  for (const tileName of [/^Pancakes/, /^Ramen/]) {
    await pressControl(tileName)
    await pressControl('Add to list')
    await pressControl('Back')
  }
  await pressControl('Shopping', 'tab')

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('eggs, 2, for Pancakes and Ramen')
  expect(screen.getByText('2')).toBeOnTheScreen()
})

test('11. camera denied: Pantry Scan shows the explanation and manual entry', async () => {
  const { camera } = await renderApp()
  camera.promptResult = 'denied'
  await pressControl('Pantry', 'tab')

  await pressControl('Snap a shelf')
  await pressControl('Continue')

  expect(screen.getByText(/^Scanning needs the camera/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Add to your pantry')).toBeOnTheScreen()
})
