import { PANCAKE_RECIPE_TEXT } from '../support/draftFixtures.js'
import { buildLongestRecipe, buildRecipeFixture } from '../support/recipeFixtures.js'
import { buildStorageEntries } from '../support/storageFixtures.js'
import { editRecipe, openCookbook, openPasteScreen } from './support/cookbookActions.js'
import { expect, test } from './support/fixtures.js'

const CREME_BRULEE = buildRecipeFixture({
  title: 'Crème brûlée',
  moodTags: ['elated'],
  ingredients: [{ name: 'double cream' }],
})
const ROTI = buildRecipeFixture({ title: 'Roti', moodTags: ['calm'], dietTags: ['vegan'] })
const SEED = { recipes: [CREME_BRULEE, ROTI] }

test('search and a diet filter combine, offline', async ({ app }) => {
  await openCookbook(app, SEED)
  await app.setOnline(false)

  await app.enterText('Search recipes', 'creme')
  await expect(app.getControl(/^Roti/)).toBeHidden()
  await expect(app.getControl(/^Crème brûlée/)).toBeVisible()

  await app.tapControl('Diet')
  await app.tapControl('Vegan', 'checkbox')
  await app.tapControl('Show 0 recipes')
  await expect(app.getText('No results')).toBeVisible()
})

test('a cookbook of 2,000 recipes renders only the tiles near the screen', async ({ app }) => {
  const recipes = Array.from({ length: 2000 }, (_, index) => buildRecipeFixture({ title: `Bread ${index}` }))
  await app.openFresh({ memoryStorage: { entries: buildStorageEntries({ recipes }) } })

  await app.tapControl('Cookbook', 'tab')

  await expect(app.getControl(/^Bread/).first()).toBeVisible()
  expect(await app.getControl(/^Bread/).count()).toBeLessThan(30)
})

test('a recipe written offline is in the Cookbook after a restart', async ({ app, page }) => {
  await openCookbook(app)
  await app.setOnline(false)

  await app.tapControl('New recipe')
  await app.enterText('Title', 'Waffles')
  await app.tapControl('Paste a list')
  await app.enterText('Ingredient list', '200 g flour\n2 eggs')
  await app.tapControl('Add to recipe')
  await app.tapControl('Add ingredient')
  await app.enterText('Ingredient 3 quantity', '1,5')
  await app.enterText('Ingredient 3 unit', 'cups')
  await app.enterText('Ingredient 3 name', 'milk')
  await app.enterText('Step 1', 'Whisk everything.')
  await app.tapControl('Save')
  await expect(app.getText('1½ cups')).toBeVisible()

  await page.reload()
  await app.tapControl('Cookbook', 'tab')
  await expect(app.getControl(/^Waffles/)).toBeVisible()
})

test('a step that is moved up is saved in its new position', async ({ app }) => {
  await openCookbook(app, SEED)
  await editRecipe(app, /^Roti/)

  await app.tapControl('Options for step 2')
  await app.tapControl('Move up')
  await app.tapControl('Save')

  await expect(app.getControl('Roti', 'heading')).toBeVisible()
  await expect(app.getText(/^(Fry|Knead) /)).toHaveText([ROTI.steps[1].text, ROTI.steps[0].text])
})

test('Save scrolls to the first error', async ({ app }) => {
  await openCookbook(app, { recipes: [buildLongestRecipe()] })
  await editRecipe(app, /^Grandmother/)
  await app.enterText('Step 12', '')
  await app.enterText('Total time in minutes', 'soon')

  await app.tapControl('Save')

  await expect(app.getText('Say what to do in this step.')).toBeInViewport()
})

test('a draft is offered again after a restart', async ({ app, page }) => {
  await openCookbook(app)
  await app.tapControl('New recipe')
  await app.enterText('Title', 'Waffles')

  await page.reload()
  await app.tapControl('Cookbook', 'tab')
  await app.tapControl('Continue')

  await expect(app.getControl('Title', 'textbox')).toHaveValue('Waffles')
})

test('discarding an edit returns to the original recipe', async ({ app }) => {
  await openCookbook(app, SEED)
  await editRecipe(app, /^Roti/)
  await app.enterText('Title', 'Chapati')

  await app.tapControl('Close editor')
  await app.tapControl('Discard')

  await expect(app.getControl('Roti', 'heading')).toBeVisible()
})

test('a pasted recipe is reviewed and saved, offline', async ({ app }) => {
  await openCookbook(app)
  await app.setOnline(false)

  await openPasteScreen(app)
  await app.enterText('Recipe text', PANCAKE_RECIPE_TEXT)
  await app.tapControl('Review')
  await expect(app.getControl('10 min timer for step 1')).toBeVisible()
  await app.tapControl('Save')
  await app.tapControl('Back')

  await expect(app.getControl(/^Buttermilk Pancakes/)).toBeVisible()
})

test('Pick for me deals another recipe and starts cooking it, offline', async ({ app }) => {
  await app.openSeeded(SEED)
  await app.setOnline(false)

  await app.tapControl('Pick for me')
  await expect(app.getText('Roti')).toBeVisible()
  await app.tapControl('Another')
  await expect(app.getText('Crème brûlée')).toBeVisible()
  await app.tapControl('Cook this')

  await expect(app.getControl(/double cream/, 'checkbox')).toBeVisible()
})
