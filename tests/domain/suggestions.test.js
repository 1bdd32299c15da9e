import { getRecentlyRejectedTitles, isExpiredSuggestion, selectSuggestions } from '../../domain/suggestions.js'
import { DAY_MS } from '../../domain/time.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const NOW = Date.parse('2027-03-01T12:00:00.000Z')
const OPTIONS = { mood: 'angry', allergies: '', diets: [], avoidTitles: [] }

const getTimestampDaysAgo = dayCount => new Date(NOW - dayCount * DAY_MS).toISOString()
const selectTitles = (candidates, options) =>
  selectSuggestions(candidates, { ...OPTIONS, ...options }).recipes.map(({ title }) => title)

describe('selectSuggestions', () => {
  test.each([
    ['no title', buildRecipeFixture({ title: '' })],
    ['no steps', buildRecipeFixture({ steps: [] })],
    ['no object', null],
  ])('drops a candidate with %s and keeps the rest', (_, candidate) => {
    expect(selectTitles([candidate, buildRecipeFixture({ title: 'Roti' })])).toEqual(['Roti'])
  })

  test('drops a title that repeats with other case, accents and punctuation', () => {
    const candidates = ['Crème Brûlée', 'creme-brulee!'].map(title => buildRecipeFixture({ title }))

    expect(selectTitles(candidates)).toEqual(['Crème Brûlée'])
  })

  test('drops a title in avoidTitles', () => {
    expect(selectTitles([buildRecipeFixture({ title: 'Roti' })], { avoidTitles: ['ROTI'] })).toEqual([])
  })

  test('reports a conflicting recipe as an exclusion', () => {
    const candidate = buildRecipeFixture({ title: 'Green Toast', ingredients: [{ name: 'pesto' }] })

    expect(selectSuggestions([candidate], { ...OPTIONS, allergies: 'tree nuts' })).toEqual({
      recipes: [],
      exclusions: [{ title: 'Green Toast', food: 'pesto', restriction: 'tree nuts' }],
    })
  })

  test('puts the chosen mood first in moodTags', () => {
    const { recipes } = selectSuggestions([buildRecipeFixture({ moodTags: ['calm'] })], OPTIONS)

    expect(recipes[0].moodTags).toEqual(['angry', 'calm'])
  })

  test('removes a diet tag that the ingredients contradict', () => {
    const candidate = buildRecipeFixture({ dietTags: ['vegan', 'vegetarian'], ingredients: [{ name: 'honey' }] })

    expect(selectSuggestions([candidate], OPTIONS).recipes[0].dietTags).toEqual(['vegetarian'])
  })
})

describe('isExpiredSuggestion', () => {
  test.each([
    { status: 'suggested', ageDays: 31, rejectedDays: null, expected: true },
    { status: 'suggested', ageDays: 29, rejectedDays: null, expected: false },
    { status: 'rejected', ageDays: 50, rejectedDays: 31, expected: true },
    { status: 'rejected', ageDays: 50, rejectedDays: 29, expected: false },
    { status: 'liked', ageDays: 400, rejectedDays: null, expected: false },
    { status: 'saved', ageDays: 400, rejectedDays: null, expected: false },
  ])(
    'is $expected for status $status, ageDays $ageDays, rejectedDays $rejectedDays',
    ({ status, ageDays, rejectedDays, expected }) => {
      const recipe = {
        status,
        createdAt: getTimestampDaysAgo(ageDays),
        rejectedAt: rejectedDays && getTimestampDaysAgo(rejectedDays),
      }

      expect(isExpiredSuggestion(recipe, NOW)).toBe(expected)
    },
  )
})

test('getRecentlyRejectedTitles returns the rejections of the last 30 days, newest first', () => {
  const recipes = [20, 31, 1].map(dayCount => ({
    title: `Day ${dayCount}`,
    status: 'rejected',
    rejectedAt: getTimestampDaysAgo(dayCount),
  }))

  expect(getRecentlyRejectedTitles(recipes, NOW)).toEqual(['Day 1', 'Day 20'])
})
