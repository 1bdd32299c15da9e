import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { buildLastStepSeed, buildRecipeCookLog } from '../../support/journalFixtures.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

const recipe = buildRecipeFixture({ status: 'liked' })

describe('the finish screen', () => {
  let services

  const readCookLog = () => readStoredRecords(services.storage, 'cookLogs')[0]
  const readRecipe = () => readStoredRecords(services.storage, 'recipes')[0]

  async function selectPhotoSource(label) {
    await pressControl('Add a photo')
    await pressControl(label)
  }

  beforeEach(async () => {
    services = await renderApp(createSeededServices(buildLastStepSeed(recipe)))
    await pressControl(/^Resume Skillet Flatbread/)
    await pressControl('Finish')
  })

  test('Done rates and saves the recipe', async () => {
    await pressControl('4 stars', 'radio')
    await pressControl('Done')
    expect(readRecipe()).toMatchObject({ rating: 4, status: 'saved' })
  })

  test('Skip keeps a typed note and leaves the recipe unsaved', async () => {
    await enterText('A note for next time', 'Hotter pan')
    await pressControl('Skip')
    expect(readCookLog().note).toBe('Hotter pan')
    expect(readRecipe().status).toBe('liked')
  })

  test('the camera permission is requested only after its explanation', async () => {
    await selectPhotoSource('Take a photo')
    expect(services.imagePicker.cameraPermission).toBe('undetermined')

    await pressControl('Continue')
    expect(readCookLog().photoPath).toMatch(/^photos\//)
  })

  test('a blocked camera leads to the system settings', async () => {
    services.imagePicker.promptResult = 'blocked'
    await selectPhotoSource('Take a photo')
    await pressControl('Continue')
    await pressControl('Open settings')
    expect(services.links.openedUrls).toEqual(['app-settings:'])
  })

  test('a photo that cannot be stored is reported', async () => {
    jest.spyOn(services.images, 'resizePhoto').mockRejectedValue(new Error('Decoding failed'))
    await selectPhotoSource('Choose from library')
    expect(screen.getByText(/^The photo could not be added/)).toBeOnTheScreen()
  })
})

describe('a journal entry', () => {
  async function openEntry(seedOverrides) {
    const cookLogs = [buildRecipeCookLog(recipe, '2026-02-19T19:00', { servings: 5, note: 'Hotter pan' })]
    const services = await renderApp(createSeededServices({ recipes: [recipe], cookLogs, ...seedOverrides }))
    await pressControl('Journal', 'tab')
    await pressControl(/^Skillet Flatbread, Thursday 19 February/)
    return services
  }

  test('Cook again starts at the servings of the entry', async () => {
    const { storage } = await openEntry()
    await pressControl('Cook again')
    expect(readStoredRecords(storage, 'cookingSessions')).toMatchObject([{ recipeId: recipe.id, servings: 5 }])
  })

  test('warns of a conflict with a current restriction', async () => {
    await openEntry({ preferences: { diets: ['gluten-free'] } })
    expect(screen.getByText('This has food that you avoid')).toBeOnTheScreen()
  })

  test('has no Cook again after its recipe is deleted', async () => {
    await openEntry({ recipes: [] })
    expect(screen.getByText('The recipe was deleted. This entry stays.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Cook again' })).toBeNull()
  })

  test('appears in the history of its recipe', async () => {
    await openEntry()
    await pressControl('Open the recipe')
    expect(screen.getByText('Cooked once')).toBeOnTheScreen()
    expect(screen.getByText('Hotter pan')).toBeOnTheScreen()
  })
})

test('the calendar announces a change of month', async () => {
  const cookLogs = ['2026-01-19T19:00', '2026-02-19T19:00'].map(localTime => buildRecipeCookLog(recipe, localTime))
  await renderApp(createSeededServices({ recipes: [recipe], cookLogs }))
  await pressControl('Journal', 'tab')

  await pressControl('Previous month')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('January 2026')
})
