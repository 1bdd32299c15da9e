import { getRecipePicks } from '../../domain/recipePicks.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const NOW = '2026-03-10T18:00:00.000Z'
const YESTERDAY = '2026-03-09T18:00:00.000Z'
const LAST_WEEK = '2026-03-03T18:00:00.000Z'

const buildRecipe = fields => buildRecipeFixture({ moodTags: ['sad'], ...fields })
const listPicks = (recipeHistory, options) => [...getRecipePicks(recipeHistory, { mood: 'sad', now: NOW, ...options })]

describe('getRecipePicks', () => {
  test('yields only saved and liked recipes', () => {
    const recipeHistory = ['saved', 'suggested', 'liked', 'rejected'].map(status => buildRecipe({ status }))
    expect(listPicks(recipeHistory).map(recipe => recipe.status)).toEqual(['saved', 'liked'])
  })

  test.each([
    ['the mood before a favorite of another mood', {}, { moodTags: ['angry'], rating: 5 }],
    ['a high rating before no rating', { rating: 4 }, {}],
    ['5 stars before 4 stars', { rating: 5 }, { rating: 4 }],
    ['another mood before a low rating', { moodTags: ['angry'] }, { rating: 2 }],
  ])('yields %s', (_, firstFields, secondFields) => {
    const [first, second] = [buildRecipe(firstFields), buildRecipe(secondFields)]
    expect(listPicks([second, first])).toEqual([first, second])
  })

  const leek = buildRecipe({ ingredients: [{ name: 'leek' }] })
  const prawn = buildRecipe({ ingredients: [{ name: 'prawns' }] })

  test('orders otherwise equal recipes by taste', () => {
    const rejection = buildRecipe({ ingredients: [{ name: 'leek' }], status: 'rejected' })
    expect(listPicks([leek, prawn, rejection])).toEqual([prawn, leek])
  })

  test('orders otherwise equal recipes by pantry coverage', () => {
    expect(listPicks([prawn, leek], { pantryNames: ['leeks'] })).toEqual([leek, prawn])
  })

  test.each([{ allergies: 'prawn' }, { diets: ['vegetarian'] }])('skips a recipe that conflicts with %j', options => {
    expect(listPicks([prawn, leek], options)).toEqual([leek])
  })

  const favorite = buildRecipe({ rating: 5 })

  test.each([NOW, new Date(NOW), Date.parse(NOW)])('yields a recipe cooked yesterday last, with now %p', now => {
    const cookLogs = [{ recipeId: favorite.id, finishedAt: YESTERDAY }]
    expect(listPicks([favorite, leek], { cookLogs, now })).toEqual([leek, favorite])
  })

  test('does not demote a recipe cooked last week', () => {
    const cookLogs = [{ recipeId: favorite.id, finishedAt: LAST_WEEK }]
    expect(listPicks([leek, favorite], { cookLogs })).toEqual([favorite, leek])
  })
})
