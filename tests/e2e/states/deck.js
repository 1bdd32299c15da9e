import { buildLongestRecipe, buildSampleRecipe } from '../../support/recipeFixtures.js'
import { buildDeckSeed } from '../../support/recordFixtures.js'
import { buildAngryDeckSeed, selectMood } from '../support/deckActions.js'

async function resumeDeck(app, seed = buildAngryDeckSeed({ likedCount: 2 })) {
  await app.openSeeded(seed)
  await app.tapControl('Resume')
}

async function requestDeck(app, stubMode, seed) {
  app.backend.stubModel.setMode(stubMode)
  await app.openSeeded(seed)
  await selectMood(app, 'angry')
  await app.tapControl('Find food')
}

async function openRecipeDetail(app, seed) {
  await resumeDeck(app, seed)
  await app.page.getByTestId('top-card').tap()
  await app.tapControl('See full recipe')
}

const buildLongestSeed = () => buildDeckSeed([buildLongestRecipe({ status: 'suggested' })])

export const STATES = {
  'deck-requesting': app => requestDeck(app, 'slow'),
  'deck-failed': async app => {
    await requestDeck(app, 'error', { recipes: [buildSampleRecipe('Smacked Cucumbers')] })
    await app.getControl('Try again').waitFor()
  },
  'deck-ready': app => resumeDeck(app),
  'deck-dragging-right': async app => {
    await resumeDeck(app)
    await app.startDrag(app.page.getByTestId('top-card'), 130)
  },
  'deck-dragging-left': async app => {
    await resumeDeck(app)
    await app.startDrag(app.page.getByTestId('top-card'), -130)
  },
  'deck-flipped': async app => {
    await resumeDeck(app)
    await app.page.getByTestId('top-card').tap()
  },
  'deck-longest': app => resumeDeck(app, buildLongestSeed()),
  'deck-finished': async app => {
    await resumeDeck(app, buildAngryDeckSeed({ likedCount: 7 }))
    await app.tapControl('Nope')
  },
  'deck-exclusions': app => resumeDeck(app, { ...buildAngryDeckSeed(), preferences: { allergies: 'dairy' } }),
  'deck-exclusions-sheet': async app => {
    await resumeDeck(app, { ...buildAngryDeckSeed(), preferences: { allergies: 'dairy' } })
    await app.tapControl(/left out/)
  },
  'deck-support-card': app => resumeDeck(app, buildAngryDeckSeed({ note: 'I want to hurt myself' })),
  'liked-tray': async app => {
    await resumeDeck(app)
    await app.tapControl('Liked recipes, 2')
    await app
      .getControl(/^Save /)
      .first()
      .tap()
  },
  'liked-tray-empty': async app => {
    await resumeDeck(app, buildAngryDeckSeed())
    await app.tapControl('Liked recipes, 0')
  },
  'recipe-detail': app => openRecipeDetail(app),
  'recipe-detail-steps': async app => {
    await openRecipeDetail(app)
    await app.getControl('Tags', 'heading').scrollIntoViewIfNeeded()
  },
  'recipe-detail-longest': app => openRecipeDetail(app, buildLongestSeed()),
  'recipe-detail-menu': async app => {
    await openRecipeDetail(app)
    await app.tapControl('Save')
    await app.tapControl('More actions')
  },
  'recipe-detail-delete': async app => {
    await STATES['recipe-detail-menu'](app)
    await app.tapControl('Delete')
  },
}
