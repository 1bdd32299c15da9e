import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildDeckSeed } from '../../support/recordFixtures.js'

const RECIPES = [
  buildRecipeFixture({ id: 'roti', status: 'suggested' }),
  buildRecipeFixture({ id: 'toast', status: 'suggested', ingredients: [{ name: 'pesto' }] }),
  buildRecipeFixture({ id: 'pita', status: 'suggested' }),
]

const launchWithDeck = sessionOverrides =>
  launchAppStore(createSeededServices(buildDeckSeed(RECIPES, sessionOverrides)))
const getCardIds = deckStore => deckStore.cards.map(recipe => recipe.id)

test('swipeCard stores the time of a rejection', async () => {
  const { deckStore, recipeStore } = await launchWithDeck()

  deckStore.swipeCard('roti', 'rejected')

  expect(recipeStore.getRecipe('roti')).toMatchObject({ status: 'rejected', rejectedAt: expect.any(String) })
})

test('swipeCard leaves a recipe that was saved while its card was moving', async () => {
  const { deckStore, recipeStore } = await launchWithDeck()
  recipeStore.toggleSaved('roti')

  deckStore.swipeCard('roti', 'rejected')

  expect(recipeStore.getRecipe('roti').status).toBe('saved')
})

test('swipeCard writes one record', async () => {
  const { database, deckStore, services } = await launchWithDeck()
  const multiSet = jest.spyOn(services.storage, 'multiSet')

  deckStore.swipeCard('roti', 'liked')
  await database.writeQueue.flushChanges()

  expect(multiSet.mock.calls).toEqual([[[['recipe:roti', expect.any(String)]]]])
})

test('undoSwipe returns the cards in reverse order', async () => {
  const { deckStore } = await launchWithDeck()
  deckStore.swipeCard('roti', 'rejected')
  deckStore.swipeCard('toast', 'liked')

  deckStore.undoSwipe()
  expect(getCardIds(deckStore)).toEqual(['toast', 'pita'])
  deckStore.undoSwipe()
  expect(getCardIds(deckStore)).toEqual(['roti', 'toast', 'pita'])
})

test.each(['toggleSaved', 'keepRecipe'])('a swipe cannot be undone after %s', async methodName => {
  const { deckStore, recipeStore } = await launchWithDeck()
  deckStore.swipeCard('roti', 'liked')

  recipeStore[methodName]('roti')

  expect(deckStore.undoableSwipe).toBeUndefined()
})

test('an unfinished deck resumes at the same card after a restart', async () => {
  const appStore = await launchWithDeck()
  appStore.deckStore.swipeCard('roti', 'liked')

  const { deckStore } = await restartAppStore(appStore)

  expect(getCardIds(deckStore)).toEqual(['toast', 'pita'])
})

test('an allergy added while the deck is open moves its card to the exclusions', async () => {
  const { deckStore, preferencesStore } = await launchWithDeck()

  preferencesStore.updatePreferences({ allergies: 'tree nuts' })

  expect(getCardIds(deckStore)).toEqual(['roti', 'pita'])
  expect(deckStore.exclusions).toEqual([{ food: 'pesto', restriction: 'tree nuts' }])
})

test.each([
  ['I keep making myself sick', true],
  ['This deadline is killing me', false],
])('isSupportCardVisible for the note %j is %s', async (note, expected) => {
  const { deckStore } = await launchWithDeck({ note })

  expect(deckStore.isSupportCardVisible).toBe(expected)
})
