import { getRankingReasons } from '../../domain/ranking.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const buildRecipe = ({ foods = ['salt'], ...fields }) =>
  buildRecipeFixture({
    title: 'Dinner',
    illustration: 'stew',
    totalMinutes: 60,
    ingredients: foods.map(name => ({ name })),
    ...fields,
  })
const buildHistory = (statuses, fields) => statuses.map(status => buildRecipe({ ...fields, status }))

function getReason(fields, options) {
  const recipe = buildRecipe({ ...fields, status: 'suggested' })
  return getRankingReasons([recipe], options).get(recipe.id)
}

describe('getRankingReasons', () => {
  test.each([
    ['dish', 'noodles', { title: 'Sesame Noodles' }, { title: 'Spicy Noodle Bowl' }],
    ['dish', 'pasta', { illustration: 'pasta' }, { illustration: 'pasta' }],
    ['ingredient', 'mushrooms', { foods: ['shiitake mushrooms'] }, { foods: ['mushroom'] }],
    ['ingredient', 'chicken', { foods: ['chicken thighs'] }, { foods: ['chicken breast'] }],
    ['quick', 'quick recipes', { totalMinutes: 15 }, { totalMinutes: 25 }],
  ])('returns the %s reason %j after repeated likes', (kind, subject, likedFields, fields) => {
    const recipeHistory = [...buildHistory(['liked', 'saved'], likedFields), ...buildHistory(['rejected'], {})]
    expect(getReason(fields, { recipeHistory })).toEqual({ kind, subject })
  })

  test.each([
    ['no history', []],
    ['a single like', ['liked']],
    ['suggestions', ['suggested', 'suggested', 'suggested']],
    ['mixed swipes', ['liked', 'liked', 'rejected', 'rejected']],
  ])('returns no reason after %s', (_, statuses) => {
    const fields = { title: 'Noodles', foods: ['tofu'], totalMinutes: 10 }
    expect(getReason(fields, { recipeHistory: buildHistory(statuses, fields) })).toBeUndefined()
  })

  test.each(['salt', 'olive oil', 'flour', 'chicken stock', 'fish sauce'])('does not name %s', food => {
    const fields = { foods: [food] }
    expect(getReason(fields, { recipeHistory: buildHistory(['liked', 'liked', 'liked'], fields) })).toBeUndefined()
  })

  test('names the ingredient with the most evidence', () => {
    const fields = { foods: ['spinach', 'tofu'] }
    const recipeHistory = [...buildHistory(['liked', 'liked'], fields), ...buildHistory(['liked'], { foods: ['tofu'] })]
    expect(getReason(fields, { recipeHistory }).subject).toBe('tofu')
  })

  test.each([
    [['eggs', 'rice'], 'pantry'],
    [['eggs', 'salt'], undefined],
  ])('with pantryNames %j returns the kind %s', (pantryNames, expectedKind) => {
    const fields = { foods: ['egg', 'rice', 'peas', 'salt'] }
    expect(getReason(fields, { recipeHistory: [], pantryNames })?.kind).toBe(expectedKind)
  })
})
