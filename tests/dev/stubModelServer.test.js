import { SAMPLE_RECIPES } from '../../dev/sampleRecipes/index.js'
import { MOODS, SASS_LEVELS } from '../../domain/enums.js'
import { RECIPE_REQUEST_TIMEOUT_MS } from '../../domain/limits.js'
import { startTestBackend, waitUntil } from '../support/backendHelpers.js'

const findSample = ({ title }) => SAMPLE_RECIPES.find(sample => sample.title === title)
const getTitles = recipes => recipes.map(recipe => recipe.title)

describe('stub model', () => {
  let backend
  const requestDeck = async fields => (await backend.requestRecipes(fields)).body.recipes

  beforeEach(async () => {
    backend = await startTestBackend()
  })

  test.each(MOODS)('serves recipes that fit %s', async mood => {
    const recipes = await requestDeck({ mood })

    expect(recipes.filter(recipe => findSample(recipe).moodTags.includes(mood))).toHaveLength(8)
  })

  test.each(SASS_LEVELS)('serves the teaser for sass %s', async sass => {
    const [recipe] = await requestDeck({ sass })

    expect(recipe.teaser).toBe(findSample(recipe).teasers[sass])
  })

  test.each(['avoidTitles', 'likedTitles'])('repeats nothing in %s', async field => {
    const seenTitles = getTitles(await requestDeck())

    const recipes = await requestDeck({ [field]: seenTitles.map(title => title.toUpperCase()) })

    expect(getTitles(recipes).filter(title => seenTitles.includes(title))).toEqual([])
  })

  test('draws from other moods within the diets when the mood is exhausted', async () => {
    const diets = ['vegan', 'gluten-free']
    const avoidTitles = getTitles(SAMPLE_RECIPES.filter(sample => sample.moodTags.includes('angry')))

    const recipes = await requestDeck({ mood: 'angry', diets, avoidTitles })

    expect(recipes.map(recipe => recipe.dietTags)).toEqual(Array(8).fill(expect.arrayContaining(diets)))
  })

  test('serves 8 distinct recipes to each of many concurrent decks', async () => {
    const decks = await Promise.all(Array.from({ length: 25 }, () => requestDeck()))

    expect(decks.map(recipes => new Set(getTitles(recipes)).size)).toEqual(Array(25).fill(8))
  })

  test('serves different decks for the same request', async () => {
    const decks = await Promise.all(Array.from({ length: 4 }, () => requestDeck()))

    expect(new Set(getTitles(decks.flat())).size).toBeGreaterThan(8)
  })

  test.each(MOODS)('puts exactly one peanut recipe in a deck for %s in peanuts mode', async mood => {
    backend.stubModel.setMode('peanuts')

    const recipes = await requestDeck({ mood })

    expect(recipes.filter(recipe => /peanut/i.test(JSON.stringify(recipe.ingredients)))).toHaveLength(1)
  })

  test('delays past the app timeout in slow mode', async () => {
    backend.stubModel.setMode('slow')
    const controller = new AbortController()
    const response = backend.requestRecipes({}, { signal: controller.signal })
    await waitUntil(() => backend.stubModel.requests.length > 0)
    controller.abort()
    await Promise.allSettled([response])

    expect(backend.stubModel.requests[0].delayMs).toBeGreaterThan(RECIPE_REQUEST_TIMEOUT_MS)
  })

  test('paces a response by its token count', async () => {
    backend = await startTestBackend({ STUB_MODEL_TOKENS_PER_SECOND: '10000', STUB_MODEL_FIRST_TOKEN_MS: '5' })

    await requestDeck()

    const [{ delayMs, usage }] = backend.stubModel.requests
    expect(delayMs).toBeCloseTo(5 + usage.completion_tokens / 10)
  })

  test('rejects an unknown mode', () => {
    expect(() => backend.stubModel.setMode('fast')).toThrow('must be one of normal, peanuts')
  })
})
