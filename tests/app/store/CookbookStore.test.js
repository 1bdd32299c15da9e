import { createTimestamp } from '../../../domain/time.js'
import { buildCookLog } from '../../support/backupFixtures.js'
import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const CREME_BRULEE = buildRecipeFixture({
  title: 'Crème brûlée',
  moodTags: ['elated', 'sad'],
  dietTags: ['vegetarian'],
  ingredients: [{ name: 'double cream' }, { name: 'sugar' }],
})
const ROTI = buildRecipeFixture({ title: 'Roti', moodTags: ['calm'], dietTags: ['vegan'] })

const launchSeededStore = seed => launchAppStore(createSeededServices({ recipes: [CREME_BRULEE, ROTI], ...seed }))
const getMatchingTitles = cookbookStore => cookbookStore.matchingRecipes.map(({ title }) => title)

describe('matchingRecipes', () => {
  test('holds saved recipes only', async () => {
    const recipes = ['suggested', 'liked', 'rejected', 'saved'].map(status =>
      buildRecipeFixture({ title: status, status }),
    )
    const { cookbookStore } = await launchSeededStore({ recipes })

    expect(getMatchingTitles(cookbookStore)).toEqual(['saved'])
  })

  test('combines the query with the mood and diet filters', async () => {
    const recipes = [
      ROTI,
      buildRecipeFixture({ title: 'Sad Roti', moodTags: ['sad'], dietTags: ['vegan'] }),
      buildRecipeFixture({ title: 'Ghee Roti', moodTags: ['calm'] }),
      buildRecipeFixture({ title: 'Pita', moodTags: ['calm'], dietTags: ['vegan'] }),
    ]
    const { cookbookStore } = await launchSeededStore({ recipes })

    cookbookStore.updateFilters({ query: 'roti' })
    cookbookStore.updateFilters({ mood: 'calm', diets: ['vegan'] })

    expect(getMatchingTitles(cookbookStore)).toEqual(['Roti'])
  })

  test('follows an edit of a recipe that is already indexed', async () => {
    const { cookbookStore, database } = await launchSeededStore()
    cookbookStore.updateFilters({ query: 'chapati' })
    expect(getMatchingTitles(cookbookStore)).toEqual([])

    database.recipes.updateRecord(ROTI.id, { title: 'Chapati' })

    expect(getMatchingTitles(cookbookStore)).toEqual(['Chapati'])
  })
})

test('erasing all data clears the filters', async () => {
  const appStore = await launchSeededStore()
  appStore.cookbookStore.updateFilters({ query: 'roti', mood: 'calm', diets: ['vegan'] })

  appStore.eraseAllData()

  expect(appStore.cookbookStore.filters).toEqual({ query: '', mood: null, diets: [] })
})

test.each([
  ['no recipe', { recipes: [] }, false],
  ['a liked recipe', { recipes: [{ ...ROTI, status: 'liked' }] }, true],
  ['only a suggested recipe', { recipes: [{ ...ROTI, status: 'suggested' }] }, false],
  ['only a conflicting recipe', { recipes: [ROTI], preferences: { diets: ['gluten-free'] } }, false],
])('hasPicks agrees with findPick for %s', async (_, seed, expected) => {
  const { cookbookStore } = await launchSeededStore(seed)

  expect([cookbookStore.hasPicks, cookbookStore.findPick({ mood: null }) !== null]).toEqual([expected, expected])
})

describe('findPick', () => {
  test('prefers a recipe with the mood, and reports that tag', async () => {
    const { cookbookStore } = await launchSeededStore()

    expect(cookbookStore.findPick({ mood: 'sad' })).toMatchObject({ recipe: CREME_BRULEE, moodTag: 'sad' })
  })

  test('passes over skipped recipes', async () => {
    const { cookbookStore } = await launchSeededStore()

    expect(cookbookStore.findPick({ mood: 'sad', skippedIds: [CREME_BRULEE.id] }).recipe).toEqual(ROTI)
  })

  test('passes over a recipe that conflicts with an allergy', async () => {
    const { cookbookStore } = await launchSeededStore({ preferences: { allergies: 'dairy' } })

    expect(cookbookStore.findPick({ mood: 'sad' }).recipe).toEqual(ROTI)
  })

  test('passes over a recipe that was just cooked', async () => {
    const cookLogs = [buildCookLog({ recipeId: CREME_BRULEE.id, finishedAt: createTimestamp() })]
    const { cookbookStore } = await launchSeededStore({ cookLogs })

    expect(cookbookStore.findPick({ mood: 'sad' }).recipe).toEqual(ROTI)
  })
})
