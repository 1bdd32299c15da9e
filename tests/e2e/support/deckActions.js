import { SAMPLE_RECIPES } from '../../../dev/sampleRecipes/index.js'
import { MOODS } from '../../../domain/enums.js'
import { DECK_SIZE } from '../../../domain/limits.js'
import { buildSampleRecipe } from '../../support/recipeFixtures.js'
import { buildDeckSeed, buildPantryItemFixture } from '../../support/recordFixtures.js'
import { expect } from './fixtures.js'

export const PANTRY_ITEMS = ['onions', 'cheddar', 'pickles', 'butter', 'salt', 'garlic', 'eggs', 'rice'].map(name =>
  buildPantryItemFixture(name),
)

/** Returns a seed with an angry deck whose first `likedCount` cards are liked, and whose next card is the burgers. */
export function buildAngryDeckSeed({ likedCount = 0, ...sessionOverrides } = {}) {
  const topTitle = 'Double Smash Burgers'
  const titles = SAMPLE_RECIPES.filter(({ moodTags, title }) => moodTags[0] === 'angry' && title !== topTitle).map(
    ({ title }) => title,
  )
  titles.splice(likedCount, 0, topTitle)
  const recipes = titles
    .slice(0, DECK_SIZE)
    .map((title, index) => buildSampleRecipe(title, { status: index < likedCount ? 'liked' : 'suggested' }))
  return { ...buildDeckSeed(recipes, sessionOverrides), pantryItems: PANTRY_ITEMS }
}

/** Taps the emoji beside the ring until `mood` is selected. */
export async function selectMood(app, mood) {
  const carousel = app.getControl('Mood', 'slider')
  const { width, height } = await carousel.boundingBox()
  let index = Number(await carousel.getAttribute('aria-valuenow'))
  while (index !== MOODS.indexOf(mood)) {
    const direction = Math.sign(MOODS.indexOf(mood) - index)
    await carousel.tap({ position: { x: width / 2 + direction * height * 0.7, y: height / 2 } })
    index += direction
    await expect(carousel).toHaveAttribute('aria-valuenow', String(index))
  }
}
