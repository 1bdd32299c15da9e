import { createRecipeSearch, filterRecipes } from '../../domain/recipeSearch.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const buildRecipe = (id, title, foods, fields) =>
  buildRecipeFixture({ id, title, ingredients: foods.map(name => ({ name })), ...fields })

const RECIPES = [
  buildRecipe('custard', 'Crème brûlée', ['cream', 'raspberries'], { dietTags: ['vegetarian', 'gluten-free'] }),
  buildRecipe('stew', 'Beef Stew', ['beef', 'chicken stock', 'tomato'], { moodTags: ['sad'] }),
  buildRecipe('soup', 'Grandma’s Chicken Soup', ['chicken', 'noodles'], {
    moodTags: ['sad'],
    dietTags: ['dairy-free'],
  }),
  buildRecipe('salad', 'Beet Salad', ['beets', 'cucumbers'], { dietTags: ['vegan'] }),
]

const getIds = recipes => recipes.map(recipe => recipe.id)

describe('searchRecipes', () => {
  test.each([
    ['a title in another case', 'STEW', ['stew']],
    ['a title without its accents', 'creme', ['custard']],
    ['a query with accents', 'brûlée', ['custard']],
    ['another apostrophe', "grandma's", ['soup']],
    ['an ingredient', 'noodles', ['soup']],
    ['a mood tag', 'sad', ['stew', 'soup']],
    ['a diet tag', 'gluten-free', ['custard']],
    ['an implied diet tag', 'vegetarian', ['custard', 'salad']],
    ['a prefix', 'cuc', ['salad']],
    ['a prefix of a plural', 'raspberri', ['custard']],
    ['a plural by its singular', 'raspberry', ['custard']],
    ['a singular by its plural', 'tomatoes', ['stew']],
    ['a missing letter', 'cucmber', ['salad']],
    ['a wrong letter', 'salid', ['salad']],
    ['swapped letters', 'suop', ['soup']],
    ['no near spelling of a known word', 'beef', ['stew']],
    ['every word of the query', 'chicken tomato', ['stew']],
    ['titles before ingredients', 'chicken', ['soup', 'stew']],
    ['nothing for an unknown word', 'chicken lasagna', []],
  ])('matches %s', (_, query, expectedIds) => {
    expect(getIds(createRecipeSearch().searchRecipes(RECIPES, query))).toEqual(expectedIds)
  })

  test.each(['', '  ', '?!'])('returns recipes itself for the blank query %j', query => {
    expect(createRecipeSearch().searchRecipes(RECIPES, query)).toBe(RECIPES)
  })
})

describe('searchRecipes after the index is built', () => {
  const editedRecipes = RECIPES.map(recipe => (recipe.id === 'stew' ? { ...recipe, title: 'Goulash' } : recipe))
  const extendedRecipes = [...RECIPES, buildRecipe('pie', 'Apple Pie', ['apples'])]

  test.each([
    ['finds an added recipe', extendedRecipes, 'apple', ['pie']],
    ['finds an edited recipe by its new title', editedRecipes, 'goulash', ['stew']],
    ['finds an edited recipe by an unchanged ingredient', editedRecipes, 'beef', ['stew']],
    ['omits an edited recipe for its old title', editedRecipes, 'stew', []],
    ['omits a removed recipe', RECIPES.slice(1), 'creme', []],
  ])('%s', (_, recipes, query, expectedIds) => {
    const { searchRecipes } = createRecipeSearch()
    searchRecipes(RECIPES, 'soup')
    expect(getIds(searchRecipes(recipes, query))).toEqual(expectedIds)
  })

  test('does not read the ingredients of an unchanged record again', () => {
    const getIngredients = jest.fn(() => [{ name: 'cream' }])
    const recipe = Object.defineProperty({ ...RECIPES[0] }, 'ingredients', { get: getIngredients })
    const { searchRecipes } = createRecipeSearch()
    searchRecipes([recipe], 'cream')
    searchRecipes([recipe, RECIPES[1]], 'beef')
    expect(getIngredients).toHaveBeenCalledTimes(1)
  })
})

describe('filterRecipes', () => {
  test.each([
    [{ mood: null, diets: [] }, ['custard', 'stew', 'soup', 'salad']],
    [{ mood: 'sad', diets: [] }, ['stew', 'soup']],
    [{ mood: null, diets: ['vegan'] }, ['salad']],
    [{ mood: null, diets: ['vegetarian'] }, ['custard', 'salad']],
    [{ mood: null, diets: ['dairy-free'] }, ['soup', 'salad']],
    [{ mood: null, diets: ['vegetarian', 'gluten-free'] }, ['custard']],
    [{ mood: 'sad', diets: ['dairy-free'] }, ['soup']],
  ])('with %j returns %j', (filters, expectedIds) => {
    expect(getIds(filterRecipes(RECIPES, filters))).toEqual(expectedIds)
  })
})
