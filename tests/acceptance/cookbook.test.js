import { screen } from '@testing-library/react-native'
import { createSeededServices } from '../support/launchAppStore.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'
import { enterText, pressControl, renderApp } from '../support/renderApp.js'
import { readStoredRecords } from '../support/storageFixtures.js'

test('9. offline behaviour: Find food is disabled with the banner, and the Cookbook opens a saved recipe', async () => {
  const services = createSeededServices({ recipes: [buildRecipeFixture({ title: 'Roti' })] })
  services.network.setOnline(false)
  await renderApp(services)

  expect(screen.getByRole('button', { name: 'Find food' })).toBeDisabled()
  expect(screen.getByText('Mood magic needs internet')).toBeOnTheScreen()

  await pressControl('Cookbook', 'tab')
  await pressControl(/^Roti/)
  expect(screen.getByText('Fry until blistered.')).toBeOnTheScreen()
})

test('10. editor validation: saving with an empty title shows an error and stores no recipe', async () => {
  const { storage } = await renderApp()
  await pressControl('Cookbook', 'tab')
  await pressControl('New recipe')
  await enterText('Ingredient 1 name', 'flour')
  await enterText('Step 1', 'Knead.')

  await pressControl('Save')

  expect(screen.getByText('Give your recipe a title.')).toBeOnTheScreen()
  expect(readStoredRecords(storage, 'recipes')).toEqual([])
})
