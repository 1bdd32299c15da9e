import { findObservation } from '../../../domain/journal/observation.js'
import { buildCookLog } from '../../support/backupFixtures.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const EGG_TITLES = ['Egg Fried Rice', 'Turkish Eggs', 'Cheese Omelette']
const UNRELATED_TITLES = ['Tray Bake', 'Green Curry', 'Club Sandwich']

const buildCookLogs = (mood, titles) => titles.map(title => buildCookLog({ mood, recipeId: title, recipeTitle: title }))
const findWithoutRecipes = cookLogs => findObservation(cookLogs, () => undefined)

function findWithIngredient(name) {
  const getRecipe = title => buildRecipeFixture({ title, ingredients: [{ name }] })
  return findObservation(buildCookLogs('sad', UNRELATED_TITLES), getRecipe)
}

describe('findObservation', () => {
  test('names the food in every title of a mood, also after the recipes are deleted', () => {
    const observation = findWithoutRecipes(buildCookLogs('tired', EGG_TITLES))
    expect(observation).toEqual({ kind: 'moodFood', mood: 'tired', food: 'eggs' })
  })

  test('names an ingredient that every recipe of a mood has', () => {
    expect(findWithIngredient('chicken thighs')).toEqual({ kind: 'moodFood', mood: 'sad', food: 'chicken' })
  })

  test('does not name a staple', () => {
    expect(findWithIngredient('salt').kind).toBe('majorityMood')
  })

  test('does not name a food that one dish of the mood lacks', () => {
    const observation = findWithoutRecipes(buildCookLogs('tired', [...EGG_TITLES, 'Tuna Melt']))
    expect(observation).toEqual({ kind: 'majorityMood', mood: 'tired' })
  })

  test('names a recipe that was cooked three times', () => {
    const observation = findWithoutRecipes(buildCookLogs('calm', ['Ramen', 'Ramen', 'Ramen']))
    expect(observation).toEqual({ kind: 'repeatedRecipe', recipeTitle: 'Ramen', repeatCount: 3 })
  })

  test.each([
    ['no CookLogs', []],
    ['two matching CookLogs', buildCookLogs('tired', EGG_TITLES.slice(1))],
    ['CookLogs without a mood', buildCookLogs(null, EGG_TITLES)],
    ['two equally frequent moods', ['sad', 'calm'].flatMap(mood => buildCookLogs(mood, UNRELATED_TITLES))],
  ])('returns null for %s', (_, cookLogs) => {
    expect(findWithoutRecipes(cookLogs)).toBeNull()
  })
})
