import { buildAngryDeckSeed } from './support/deckActions.js'
import { expect, test } from './support/fixtures.js'
import { installCommitCounter, readCommitCount } from './support/reactCommits.js'

const SWIPE_DISTANCE = 170

test.use({ contextOptions: { reducedMotion: 'no-preference' } })

const getTopCard = page => page.getByTestId('top-card')

test('a recipe that is liked by touch and saved is in the Cookbook after a restart', async ({ app, page }) => {
  await app.openFresh()
  await app.tapControl('Skip')
  await app.swipeElement(app.getControl('Mood', 'slider'), 130)
  await expect(app.getControl('Mood', 'slider')).not.toHaveAttribute('aria-valuetext', 'Calm')
  await app.tapControl('Find food')
  const title = await getTopCard(page).locator('[role=heading]').innerText()

  await app.swipeElement(getTopCard(page), SWIPE_DISTANCE)
  await expect(app.getText('Card 2 of 8')).toBeVisible()
  await app.swipeElement(getTopCard(page), -SWIPE_DISTANCE)
  await expect(app.getText('Card 3 of 8')).toBeVisible()
  await app.tapControl('Liked recipes, 1')
  await app.tapControl(`Open ${title}`)
  await app.tapControl('Save')
  await expect(app.getControl('Unsave')).toBeVisible()
  await page.reload()
  await app.tapControl('Cookbook', 'tab')

  await expect(app.getText(title)).toBeVisible()
})

test('the peanut recipe of the stub model is left out for a peanut allergy', async ({ app, backend }) => {
  backend.stubModel.setMode('peanuts')
  await app.openSeeded({ preferences: { allergies: 'peanut' } })

  await app.tapControl('Find food')

  await expect(app.getControl('1 recipe left out: peanuts')).toBeVisible()
  await expect(app.getText('Card 1 of 7')).toBeVisible()
})

test('dragging a card causes no React render', async ({ app, page }) => {
  await installCommitCounter(page)
  await app.openSeeded(buildAngryDeckSeed())
  await app.tapControl('Resume')
  await app.waitUntilSettled()
  const countBeforeDrag = await readCommitCount(page)
  const leftBeforeDrag = (await getTopCard(page).getByRole('button').boundingBox()).x

  await app.startDrag(getTopCard(page), SWIPE_DISTANCE)

  await expect
    .poll(async () => (await getTopCard(page).getByRole('button').boundingBox()).x)
    .toBeGreaterThan(leftBeforeDrag)
  expect(await readCommitCount(page)).toBe(countBeforeDrag)
})

for (const reduceMotion of [false, true]) {
  test(`with reduceMotion ${reduceMotion}, the deck ${reduceMotion ? 'is still' : 'floats and pulses'}`, async ({
    app,
    page,
  }) => {
    await app.openSeeded({ ...buildAngryDeckSeed(), preferences: { reduceMotion } })
    await app.tapControl('Resume')
    await app.waitUntilSettled()

    const firstMarkup = await getTopCard(page).innerHTML()
    await app.waitUntilSettled()

    expect((await getTopCard(page).innerHTML()) === firstMarkup).toBe(reduceMotion)
  })
}
