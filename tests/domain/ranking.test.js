import { rankRecipes } from '../../domain/ranking.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const buildRecipe = ({ foods = ['salt'], ...fields } = {}) =>
  buildRecipeFixture({
    title: 'Dinner',
    illustration: 'stew',
    status: 'suggested',
    ingredients: foods.map(name => ({ name })),
    ...fields,
  })
const buildRecipes = (count, fields) => Array.from({ length: count }, () => buildRecipe(fields))

const FEATURE_CASES = [
  // signal, fields in the history, fields of the similar recipe, fields of the other recipe
  ['ingredient', { foods: ['tofu'] }, { foods: ['tofu'] }, { foods: ['beef'] }],
  ['ingredient word', { foods: ['Boneless chicken thighs'] }, { foods: ['chicken breast'] }, { foods: ['beef'] }],
  ['plural ingredient', { foods: ['tomatoes'] }, { foods: ['tomato'] }, { foods: ['leek'] }],
  ['title word', { title: 'Sesame Noodles' }, { title: 'Noodle Soup' }, { title: 'Baked Rice' }],
  ['illustration', { illustration: 'curry' }, { illustration: 'curry' }, { illustration: 'pie' }],
  ['short time', { totalMinutes: 15 }, { totalMinutes: 10 }, { totalMinutes: 90 }],
  ['long time', { totalMinutes: 120 }, { totalMinutes: 90 }, { totalMinutes: 10 }],
  ['difficulty', { difficulty: 3 }, { difficulty: 3 }, { difficulty: 1 }],
  ['use of meat', { foods: ['pork'] }, { foods: ['lamb'] }, { foods: ['leek'] }],
]

describe('rankRecipes', () => {
  test.each(FEATURE_CASES)('moves a recipe up for a liked %s', (_, historyFields, similarFields, otherFields) => {
    const [similar, other] = [buildRecipe(similarFields), buildRecipe(otherFields)]
    const recipeHistory = [buildRecipe({ ...historyFields, status: 'liked' })]
    expect(rankRecipes([other, similar], { recipeHistory, mood: 'calm' })).toEqual([similar, other])
  })

  test.each(FEATURE_CASES)('moves a recipe down for a rejected %s', (_, historyFields, similarFields, otherFields) => {
    const [similar, other] = [buildRecipe(similarFields), buildRecipe(otherFields)]
    const recipeHistory = [buildRecipe({ ...historyFields, status: 'rejected' })]
    expect(rankRecipes([similar, other], { recipeHistory, mood: 'calm' })).toEqual([other, similar])
  })

  const tofu = buildRecipe({ foods: ['tofu'] })
  const leek = buildRecipe({ foods: ['leek'] })

  test.each([
    ['a save above a like', { status: 'saved' }, { status: 'liked' }],
    ['4 stars above an unrated save', { status: 'saved', rating: 4 }, { status: 'saved' }],
    ['5 stars above 4 stars', { status: 'saved', rating: 5 }, { status: 'saved', rating: 4 }],
    ['no feedback above 2 stars', { status: 'suggested' }, { status: 'saved', rating: 2 }],
    ['a rejection above 1 star', { status: 'rejected' }, { status: 'saved', rating: 1 }],
    ['a like in this mood above one in another', { status: 'liked', moodTags: ['sad'] }, { status: 'liked' }],
    [
      'a rejection in another mood above one in this',
      { status: 'rejected' },
      { status: 'rejected', moodTags: ['sad'] },
    ],
  ])('ranks %s', (_, tofuFeedback, leekFeedback) => {
    const recipeHistory = [
      { ...tofu, ...tofuFeedback },
      { ...leek, ...leekFeedback },
    ]
    expect(rankRecipes([leek, tofu], { recipeHistory, mood: 'sad' })).toEqual([tofu, leek])
  })

  test('moves a recipe up for pantry coverage', () => {
    expect(rankRecipes([leek, tofu], { recipeHistory: [], pantryNames: ['Tofu'] })).toEqual([tofu, leek])
  })

  const staples = ['kosher salt', 'extra-virgin olive oil', 'freshly ground black pepper', 'water']
  const garlicHistory = [
    ...buildRecipes(6, { foods: ['garlic'], status: 'liked' }),
    ...buildRecipes(3, { foods: ['garlic'], status: 'rejected' }),
    buildRecipe({ status: 'rejected' }),
  ]

  test.each([
    ['an empty history', ['tofu'], { recipeHistory: [] }],
    ['suggested records', ['tofu'], { recipeHistory: buildRecipes(5, { foods: ['tofu'] }) }],
    ['liked staples', staples, { recipeHistory: buildRecipes(5, { foods: staples, status: 'liked' }) }],
    ['staples in the pantry', staples, { recipeHistory: [], pantryNames: staples }],
    ['an ingredient in most likes and most rejections', ['garlic'], { recipeHistory: garlicHistory }],
  ])('keeps the arrival order given %s', (_, foods, options) => {
    const recipe = buildRecipe({ foods })
    expect(rankRecipes([leek, recipe], options)).toEqual([leek, recipe])
    expect(rankRecipes([recipe, leek], options)).toEqual([recipe, leek])
  })

  test('ranks one repeated preference above several ingredients liked once', () => {
    const foods = ['dill', 'capers', 'celery', 'radish']
    const coincidence = buildRecipe({ foods })
    const recipeHistory = [
      ...buildRecipes(4, { foods: ['tofu'], status: 'liked' }),
      buildRecipe({ foods, status: 'liked' }),
    ]
    expect(rankRecipes([coincidence, tofu], { recipeHistory })).toEqual([tofu, coincidence])
  })

  test('follows the most recently updated likes in a long history', () => {
    const recipeHistory = [
      ...buildRecipes(60, { foods: ['tofu'], status: 'liked', updatedAt: '2026-06-01T00:00:00.000Z' }),
      ...buildRecipes(200, { foods: ['leek'], status: 'liked', updatedAt: '2025-06-01T00:00:00.000Z' }),
    ]
    expect(rankRecipes([leek, tofu], { recipeHistory })).toEqual([tofu, leek])
  })

  test('accepts recipes without optional fields', () => {
    const soup = { title: 'Soup', ingredients: [{ name: 'leek' }] }
    const curry = { title: 'Curry', ingredients: [{ name: 'tofu' }] }
    const recipeHistory = [{ ...curry, status: 'liked' }]
    expect(rankRecipes([soup, curry], { recipeHistory, mood: 'sad' })).toEqual([curry, soup])
  })

  test('does not mutate its arguments', () => {
    const recipeHistory = Object.freeze(buildRecipes(2, { foods: ['tofu'], status: 'liked' }))
    expect(() => rankRecipes(Object.freeze([leek, tofu]), { recipeHistory })).not.toThrow()
  })
})
