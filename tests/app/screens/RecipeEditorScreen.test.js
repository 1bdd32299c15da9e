import { screen } from '@testing-library/react-native'
import { buildDraftFixture, PANCAKE_RECIPE_TEXT } from '../../support/draftFixtures.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { enterText, pressControl, renderApp } from '../../support/renderApp.js'
import { dismissSheet } from '../../support/sheetActions.js'
import { readStoredRecords } from '../../support/storageFixtures.js'

const ROTI = buildRecipeFixture({ title: 'Roti' })

async function openCookbook(seed) {
  const services = await renderApp(createSeededServices({ recipes: [ROTI], ...seed }))
  await pressControl('Cookbook', 'tab')
  return services
}

async function editRoti(seed) {
  const services = await openCookbook(seed)
  await pressControl(/^Roti/)
  await pressControl('More actions')
  await pressControl('Edit')
  return services
}

async function reviewPastedText(text, seed) {
  const services = await openCookbook(seed)
  await pressControl('More ways to add')
  await pressControl('Paste a recipe')
  await enterText('Recipe text', text)
  await pressControl('Review')
  return services
}

describe('Recipe Editor', () => {
  test('closes without a question when nothing changed', async () => {
    await editRoti()

    await pressControl('Close editor')

    expect(screen.getByRole('heading', { name: 'Roti' })).toBeOnTheScreen()
  })

  test('keeps the changes after "Keep editing"', async () => {
    await editRoti()
    await enterText('Title', 'Chapati')

    await pressControl('Close editor')
    await pressControl('Keep editing')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chapati')
  })

  test('saves the illustration, tags, time, difficulty and notes', async () => {
    const { storage } = await editRoti()

    await pressControl(/^Change picture/)
    await pressControl('hot dog', 'radio')
    await pressControl('Happy', 'checkbox')
    await pressControl('Vegan', 'checkbox')
    await enterText('Total time in minutes', '35')
    await pressControl('Medium', 'radio')
    await enterText('Notes', 'From Gran.')
    await pressControl('Save')

    expect(readStoredRecords(storage, 'recipes')[0]).toMatchObject({
      illustration: 'hot-dog',
      moodTags: ['calm', 'happy'],
      dietTags: ['vegan'],
      totalMinutes: 35,
      difficulty: 2,
      notes: 'From Gran.',
    })
  })

  test('warns about a diet tag that an ingredient contradicts', async () => {
    await editRoti()
    await enterText('Ingredient 2 name', 'butter')

    await pressControl('Vegan', 'checkbox')

    expect(screen.getByText('This won’t be tagged vegan: it has butter.')).toBeOnTheScreen()
  })

  test('starts a new timer at the duration in the step', async () => {
    await editRoti()
    await enterText('Step 1', 'Rest for half an hour.')

    await pressControl('Add timer to step 1')

    expect(screen.getByLabelText('Step 1 minutes')).toHaveDisplayValue('30')
  })

  test('"Start over" replaces a restored draft with the saved recipe', async () => {
    await openCookbook({ recipeDrafts: [buildDraftFixture(ROTI, { title: 'Chapati' })] })
    await pressControl('Continue')

    await pressControl('Start over')
    await pressControl('Discard')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Roti')
  })
})

describe('Paste a recipe', () => {
  const draftSeed = { recipeDrafts: [buildDraftFixture(undefined, { title: 'Waffles' })] }

  test('refuses blank text', async () => {
    await reviewPastedText(' ')

    expect(screen.getByText('Paste or type something first.')).toBeOnTheScreen()
  })

  test('keeps an unsaved draft after "Keep draft"', async () => {
    const { storage } = await reviewPastedText(PANCAKE_RECIPE_TEXT, draftSeed)

    await pressControl('Keep draft')

    expect(readStoredRecords(storage, 'recipeDrafts')).toMatchObject([{ title: 'Waffles' }])
  })

  test('opens the pasted recipe after "Replace draft"', async () => {
    await reviewPastedText(PANCAKE_RECIPE_TEXT, draftSeed)

    await pressControl('Replace draft')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buttermilk Pancakes')
  })
})

test.each([
  [1, 'Fewer servings'],
  [12, 'More servings'],
])('the editor stays at %i servings after %s', async (baseServings, buttonName) => {
  await editRoti({ recipes: [{ ...ROTI, baseServings }] })

  await pressControl(buttonName)

  expect(screen.getByText(`Serves ${baseServings}`)).toBeOnTheScreen()
})

test.each([
  ['Close editor', 'Discard your changes?'],
  ['Save', 'Save without your pasted list?'],
])('%s asks about a pasted list that was not added', async (buttonName, expectedQuestion) => {
  await editRoti()
  await pressControl('Paste a list')
  await enterText('Ingredient list', '2 eggs')
  await dismissSheet('Paste a list')

  await pressControl(buttonName)

  expect(screen.getByText(expectedQuestion)).toBeOnTheScreen()
})
