import { readFile } from 'node:fs/promises'
import { buildRecipeFixture } from '../support/recipeFixtures.js'
import { buildShoppingItemFixture } from '../support/shoppingFixtures.js'
import { expect, test } from './support/fixtures.js'
import { openTab, submitText } from './support/kitchenActions.js'

const LEMONS_SEED = { shoppingItems: [buildShoppingItemFixture('2 lemons')] }

async function openRecipe(app) {
  await openTab(app, 'Cookbook', { recipes: [buildRecipeFixture({ title: 'Roti' })] })
  await app.tapControl(/^Roti/)
}

test('a double tap adds a recipe once, at the displayed servings', async ({ app }) => {
  await openRecipe(app)
  await app.tapControl('More servings')

  await app.getControl('Add to list').dblclick()
  await app.tapControl('Back')
  await app.tapControl('Shopping', 'tab')

  await expect(app.getControl('flour, 300 g, for Roti', 'checkbox')).toBeVisible()
})

test('adding a recipe can be undone', async ({ app }) => {
  await openRecipe(app)
  await app.tapControl('Add to list')

  await app.tapControl('Undo')
  await app.tapControl('Back')
  await app.tapControl('Shopping', 'tab')

  await expect(app.getText('Nothing to buy.')).toBeVisible()
})

test('an item that is typed, edited and checked offline survives a restart', async ({ app, page }) => {
  await openTab(app, 'Shopping')
  await app.setOnline(false)

  await submitText(app, 'Add an item', '2 lemons')
  await app.tapControl('Edit lemons')
  await app.enterText('Amount', '5')
  await app.tapControl('Save')
  await app.tapControl('lemons, 5', 'checkbox')
  await expect(app.getText('All done · 1 in the basket')).toBeVisible()
  await page.reload()
  await app.tapControl('Shopping', 'tab')

  await expect(app.getControl('lemons, 5', 'checkbox')).toBeChecked()
})

test('clearing checked items can be undone', async ({ app }) => {
  await openTab(app, 'Shopping', LEMONS_SEED)
  await app.tapControl('lemons, 2', 'checkbox')
  await app.tapControl('Clear checked')
  await expect(app.getText('Nothing to buy.')).toBeVisible()

  await app.tapControl('Undo')

  await expect(app.getControl('lemons, 2', 'checkbox')).toBeChecked()
})

test('"have it" follows the pantry', async ({ app }) => {
  await openTab(app, 'Pantry', LEMONS_SEED)

  await submitText(app, 'Add to your pantry', 'Lemon')
  await app.tapControl('Shopping', 'tab')

  await expect(app.getText('have it')).toBeVisible()
})

test('sharing produces a text file', async ({ app, page }) => {
  await openTab(app, 'Shopping', LEMONS_SEED)

  const [download] = await Promise.all([page.waitForEvent('download'), app.tapControl('Share list')])

  expect(await readFile(await download.path(), 'utf8')).toBe('Shopping list\n\nProduce\n[ ] lemons: 2\n')
})
