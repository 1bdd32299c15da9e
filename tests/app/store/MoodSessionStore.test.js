import { BackendError } from '../../../app/api/BackendError.js'
import { recipeRequestSchema } from '../../../domain/schemas/recipeRequest.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'

const CHOICES = { mood: 'angry', intensity: 4, note: '', usePantry: false }

const buildRecipes = (...titles) => titles.map(title => buildRecipeFixture({ title }))
const getTitles = recipes => recipes.map(recipe => recipe.title)
const buildRejectedRecipe = (title, ageMs = 0) =>
  buildRecipeFixture({ title, status: 'rejected', rejectedAt: new Date(Date.now() - ageMs).toISOString() })

async function setUpStore(seed) {
  const appStore = await launchAppStore(createSeededServices(seed))
  const requestRecipes = jest.spyOn(appStore.services.backendClient, 'requestRecipes')
  const getLastRequest = () => requestRecipes.mock.lastCall[0]
  return { appStore, store: appStore.moodSessionStore, requestRecipes, getLastRequest }
}

describe('the request', () => {
  test('holds the choices and preferences, and no identifier', async () => {
    const preferences = { diets: ['vegan'], allergies: 'kiwi', skill: 'pro', sass: 'spicy' }
    const { store, getLastRequest } = await setUpStore({ preferences })

    await store.startSession({ ...CHOICES, note: ' long day ' })

    expect(getLastRequest()).toEqual({
      ...preferences,
      mood: 'angry',
      intensity: 4,
      note: 'long day',
      pantryNames: [],
      avoidTitles: [],
      likedTitles: [],
      measurementSystem: 'metric',
    })
  })

  test.each([
    [true, ['eggs']],
    [false, []],
  ])('with usePantry %s has pantryNames %j', async (usePantry, expected) => {
    const { store, getLastRequest } = await setUpStore({ pantryItems: [buildPantryItemFixture('eggs')] })

    await store.startSession({ ...CHOICES, usePantry })

    expect(getLastRequest().pantryNames).toEqual(expected)
  })

  test('takes measurementSystem from the units setting when it is set', async () => {
    const { store, getLastRequest } = await setUpStore({ preferences: { measurementSystem: 'us' } })

    await store.startSession(CHOICES)

    expect(getLastRequest().measurementSystem).toBe('us')
  })

  test('has the newest 500 of more rejected titles', async () => {
    const recipes = Array.from({ length: 510 }, (_, index) => buildRejectedRecipe(`Dish ${index}`, index * 60_000))
    const { store, getLastRequest } = await setUpStore({ recipes })

    await store.startSession(CHOICES)

    expect(recipeRequestSchema.parse(getLastRequest()).avoidTitles).toEqual(getTitles(recipes.slice(0, 500)))
  })

  test('has sass off after a sensitive note', async () => {
    const { store, getLastRequest } = await setUpStore({ preferences: { sass: 'spicy' } })

    await store.startSession({ ...CHOICES, note: 'I want to hurt myself' })

    expect(getLastRequest().sass).toBe('off')
  })

  test('is sent once on a double tap', async () => {
    const { store, requestRecipes } = await setUpStore()

    await Promise.all([store.startSession(CHOICES), store.startSession(CHOICES)])

    expect(requestRecipes).toHaveBeenCalledTimes(1)
  })
})

describe('the response', () => {
  test('loses a recently rejected title', async () => {
    const { store, requestRecipes } = await setUpStore({ recipes: [buildRejectedRecipe('Roti')] })
    requestRecipes.mockResolvedValue(buildRecipes('ROTI', 'Naan', 'Pita', 'Lavash'))

    await store.startSession(CHOICES)

    expect(getTitles(store.recipes)).toEqual(['Naan', 'Pita', 'Lavash'])
  })

  test('loses a title that is already in the cookbook', async () => {
    const { store, requestRecipes } = await setUpStore({ recipes: buildRecipes('Roti') })
    requestRecipes.mockResolvedValue(buildRecipes('Roti', 'Naan', 'Pita', 'Lavash'))

    await store.startSession(CHOICES)

    expect(getTitles(store.recipes)).toEqual(['Naan', 'Pita', 'Lavash'])
  })

  test('is merged with one retry when fewer than 3 recipes remain', async () => {
    const { store, requestRecipes } = await setUpStore()
    requestRecipes.mockResolvedValueOnce(buildRecipes('Roti')).mockResolvedValueOnce(buildRecipes('Roti', 'Naan'))

    await store.startSession(CHOICES)

    expect(getTitles(store.recipes)).toEqual(['Roti', 'Naan'])
    expect(requestRecipes).toHaveBeenCalledTimes(2)
  })

  test('is shown even if the retry fails', async () => {
    const { store, requestRecipes } = await setUpStore()
    requestRecipes.mockResolvedValueOnce(buildRecipes('Roti')).mockRejectedValueOnce(new BackendError('server'))

    await store.startSession(CHOICES)

    expect([store.session.status, getTitles(store.recipes)]).toEqual(['ready', ['Roti']])
  })

  test('fails the session when no recipe remains after the retry', async () => {
    const { store, requestRecipes } = await setUpStore()
    requestRecipes.mockResolvedValue([{ title: 'No steps' }])

    await store.startSession(CHOICES)

    expect(store.session.status).toBe('failed')
  })

  test('is ordered by the taste ranking', async () => {
    const buildNoodles = (title, status) =>
      buildRecipeFixture({ title, status, illustration: 'noodles', ingredients: [{ name: 'udon noodles' }] })
    const history = [
      buildNoodles('Chili Noodles', 'liked'),
      buildNoodles('Miso Noodles', 'saved'),
      buildRejectedRecipe('Lavash'),
    ]
    const { store, requestRecipes } = await setUpStore({ recipes: history })
    requestRecipes.mockResolvedValue([...buildRecipes('Roti', 'Naan'), buildNoodles('Sesame Noodles', 'suggested')])

    await store.startSession(CHOICES)

    expect(store.recipes[0].title).toBe('Sesame Noodles')
  })

  test('is ignored after cancelRequest', async () => {
    const { appStore, store } = await setUpStore()
    const request = store.startSession(CHOICES)

    store.cancelRequest()
    await request

    expect([store.session, appStore.recipeStore.recipes]).toEqual([undefined, []])
  })

  test('is ignored after a session with other choices starts', async () => {
    const { appStore, store } = await setUpStore()

    await Promise.all([store.startSession(CHOICES), store.startSession({ ...CHOICES, mood: 'sad' })])

    expect(appStore.recipeStore.recipes.map(recipe => recipe.moodTags[0])).toEqual(Array(8).fill('sad'))
  })
})

test.each(['timeout', 'network', 'server', 'invalid-response'])(
  'a %s error fails the session without a retry',
  async code => {
    const { store, requestRecipes } = await setUpStore()
    requestRecipes.mockRejectedValue(new BackendError(code))

    await store.startSession(CHOICES)

    expect([store.session.status, store.failureCode, requestRecipes.mock.calls.length]).toEqual(['failed', code, 1])
  },
)

test('a sensitive note on Mood Picker turns sass off without a session', async () => {
  const { appStore, store } = await setUpStore({ preferences: { sass: 'spicy' } })

  appStore.moodPickerStore.updateChoices({ note: 'I want to hurt myself' })

  expect(store.sassLevel).toBe('off')
})

test('a session left requesting is failed on the next launch', async () => {
  const { appStore, store, requestRecipes } = await setUpStore()
  requestRecipes.mockReturnValue(new Promise(() => {}))
  store.startSession(CHOICES)

  const { moodSessionStore } = await restartAppStore(appStore)

  expect(moodSessionStore.session.status).toBe('failed')
})

describe('requestRecipes for more like these', () => {
  test('sends the liked titles', async () => {
    const { appStore, store, getLastRequest } = await setUpStore()
    await store.startSession(CHOICES)
    appStore.deckStore.swipeCard(store.recipes[0].id, 'liked')

    await store.requestRecipes()

    expect(getLastRequest().likedTitles).toEqual([store.recipes[0].title])
  })

  test('avoids the title of a card that was deleted', async () => {
    const { appStore, store, getLastRequest } = await setUpStore()
    await store.startSession(CHOICES)
    const [{ id, title }] = store.recipes
    appStore.deleteRecipe(id)

    await store.requestRecipes()

    expect(getLastRequest().avoidTitles).toContain(title)
  })

  test('adds only unseen cards to the same session', async () => {
    const { store, requestRecipes } = await setUpStore()
    requestRecipes
      .mockResolvedValueOnce(buildRecipes('A', 'B', 'C'))
      .mockResolvedValueOnce(buildRecipes('B', 'D', 'E', 'F'))
    await store.startSession(CHOICES)

    await store.requestRecipes()

    expect(getTitles(store.recipes)).toEqual(['A', 'B', 'C', 'D', 'E', 'F'])
  })
})

test.each([
  { teaserSass: 'spicy', sass: 'off', expected: '' },
  { teaserSass: 'off', sass: 'off', expected: 'A teaser.' },
  { teaserSass: 'spicy', sass: 'mild', expected: 'A teaser.' },
])('getTeaser returns "$expected" for teaserSass $teaserSass at sass $sass', async ({ teaserSass, sass, expected }) => {
  const { store } = await setUpStore({ preferences: { sass } })

  expect(store.getTeaser(buildRecipeFixture({ teaser: 'A teaser.', teaserSass }))).toBe(expected)
})
