import { buildCookingSeed } from '../support/cookingFixtures.js'
import { buildSampleRecipe } from '../support/recipeFixtures.js'
import { expect, test } from './support/fixtures.js'

const recipe = buildSampleRecipe('Blanket Pasta Bake')

function countStoredRecords(page, keyPrefix) {
  return page.evaluate(prefix => Object.keys(localStorage).filter(key => key.startsWith(prefix)).length, keyPrefix)
}

test('a dish with two running timers resumes after a reload and finishes offline', async ({ app, page }) => {
  await app.openSeeded({ recipes: [recipe] })
  await app.setOnline(false)
  await app.tapControl('Cookbook', 'tab')
  await app.tapControl(new RegExp(recipe.title))
  await app.tapControl('Start cooking')
  await app.tapControl('On to the steps')
  await app.tapControl('Next step')
  await app.tapControl('Next step')
  await app.tapControl('Start 30 min timer')
  await app.tapControl('Next step')
  await app.tapControl('Start 15 min timer')
  await expect(app.getControl('Pause timer')).toBeVisible()

  await page.reload()
  // A reload resets `navigator.onLine`.
  await app.setOnline(false)
  await app.tapControl(`Resume ${recipe.title}`)

  await expect(app.getText('Step 4 of 5')).toBeVisible()
  await expect(app.getControl(/^Timer, 14 minutes/, 'timer')).toBeVisible()
  await expect(app.getControl(/^Step 3 of .*, 29 minutes/)).toBeVisible()

  await app.tapControl('Next step')
  await app.tapControl('Finish')
  await app.tapControl('Stop them and finish')

  await expect(app.getText('How was it?')).toBeVisible()
  expect(await countStoredRecords(page, 'cookLog:')).toBe(1)
  expect(await countStoredRecords(page, 'timer:')).toBe(0)
})

test('a swipe to the left opens the next step', async ({ app, page }) => {
  await app.openSeeded(buildCookingSeed(recipe, 0))
  await app.tapControl(`Resume ${recipe.title}`)

  await app.swipeElement(page.getByTestId('step-pager'), -150)

  await expect(app.getText('Step 2 of 5')).toBeVisible()
})

test('scrolling a wheel sets the duration of a custom timer', async ({ app, page }) => {
  await app.openSeeded(buildCookingSeed(recipe, 0))
  await app.tapControl(`Resume ${recipe.title}`)
  await app.tapControl('Set a timer')

  await app.getControl('Seconds', 'slider').hover()
  await page.mouse.wheel(0, 160)
  await app.tapControl('Start 5 min 3 sec')

  await expect(app.getText('of 5 min 3 sec')).toBeVisible()
})
