import MiniSearch from 'minisearch'
import { memoizeByText } from './memoizeByText.js'
import { normalizeText } from './text.js'

const DIETS_IMPLIED_BY_VEGAN = ['vegetarian', 'dairy-free']

const getDietTags = ({ dietTags = [] }) =>
  dietTags.includes('vegan') ? [...dietTags, ...DIETS_IMPLIED_BY_VEGAN] : dietTags

const normalizeName = memoizeByText(normalizeText)

const createDocument = recipe => ({
  id: recipe.id,
  title: normalizeText(recipe.title),
  ingredients: recipe.ingredients.map(({ name }) => normalizeName(name)).join(' '),
  tags: [...(recipe.moodTags ?? []), ...getDietTags(recipe)].map(normalizeName).join(' '),
})

/** Returns `{ searchRecipes }`, backed by an index that is built on the first search. */
export function createRecipeSearch() {
  const index = new MiniSearch({
    fields: ['title', 'ingredients', 'tags'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
    searchOptions: { combineWith: 'AND', prefix: true, fuzzy: term => term.length >= 4 && 1, boost: { title: 3 } },
  })
  const indexedRecipesById = new Map()

  function searchRecipes(recipes, query) {
    const text = normalizeText(query)
    if (!text) return recipes
    for (const recipe of recipes) {
      const indexedRecipe = indexedRecipesById.get(recipe.id)
      if (indexedRecipe === recipe) continue
      if (indexedRecipe) index.remove(createDocument(indexedRecipe))
      index.add(createDocument(recipe))
      indexedRecipesById.set(recipe.id, recipe)
    }
    const recipeSet = new Set(recipes)
    return index
      .search(text)
      .map(({ id }) => indexedRecipesById.get(id))
      .filter(recipe => recipeSet.has(recipe))
  }

  return { searchRecipes }
}

/** Returns the `recipes` tagged with `mood` (any if null) and with every one of `diets`. */
export function filterRecipes(recipes, { mood = null, diets = [] }) {
  return recipes.filter(
    recipe =>
      (mood === null || recipe.moodTags?.includes(mood)) && diets.every(diet => getDietTags(recipe).includes(diet)),
  )
}
