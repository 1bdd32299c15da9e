import { getIngredientKey } from './ingredientCatalog.js'
import { memoizeByText } from './memoizeByText.js'
import { normalizeText } from './text.js'
import { createWordIndex } from './wordIndex.js'

const DIETS_IMPLIED_BY_VEGAN = ['vegetarian', 'dairy-free']
const TITLE_SCORE = 2
const INGREDIENT_OR_TAG_SCORE = 1

const getDietTags = ({ dietTags = [] }) =>
  dietTags.includes('vegan') ? [...dietTags, ...DIETS_IMPLIED_BY_VEGAN] : dietTags

/** Returns the normalized words of `text`, both as written and in the singular. */
const getSearchWords = memoizeByText(text => [
  ...new Set(`${normalizeText(text)} ${getIngredientKey(text)}`.split(' ')),
])

/** Calls `callback(word, score)` for each searchable word of `recipe`. Title words come last. */
function forEachWord(recipe, callback) {
  const names = recipe.ingredients.map(({ name }) => name)
  for (const text of names.concat(recipe.moodTags ?? [], getDietTags(recipe))) {
    for (const word of getSearchWords(text)) callback(word, INGREDIENT_OR_TAG_SCORE)
  }
  // Titles are unique but their words repeat, so splitting first makes the cache effective.
  for (const text of recipe.title.split(' ')) {
    for (const word of getSearchWords(text)) callback(word, TITLE_SCORE)
  }
}

/**
 * Returns `{ indexRecipes, searchRecipes }`. Each search updates the index, and `indexRecipes` builds it in advance.
 * MiniSearch holds the distinct words, not the recipes, because it scores thousands of matches too slowly for typing.
 */
export function createRecipeSearch() {
  const wordIndex = createWordIndex()
  const indexedRecipesById = new Map()
  /** Maps each word to its postings, a Map from recipe id to score. */
  const postingsByWord = new Map()

  function getPostings(word) {
    let postings = postingsByWord.get(word)
    if (!postings) {
      postings = new Map()
      postingsByWord.set(word, postings)
      wordIndex.addWord(word)
    }
    return postings
  }

  function removePosting(word, recipeId) {
    const postings = postingsByWord.get(word)
    if (!postings?.delete(recipeId) || postings.size > 0) return
    postingsByWord.delete(word)
    wordIndex.removeWord(word)
  }

  function indexRecipe(recipe) {
    const previousRecipe = indexedRecipesById.get(recipe.id)
    if (previousRecipe === recipe) return
    if (previousRecipe) forEachWord(previousRecipe, word => removePosting(word, recipe.id))
    forEachWord(recipe, (word, score) => getPostings(word).set(recipe.id, score))
    indexedRecipesById.set(recipe.id, recipe)
  }

  const indexRecipes = recipes => recipes.forEach(indexRecipe)

  /** Returns a Map from the id of each recipe that matches `queryWord` to its best score. */
  function findMatches(queryWord) {
    const scoresById = new Map()
    for (const word of wordIndex.findWords(queryWord)) {
      getPostings(word).forEach((score, id) => scoresById.set(id, Math.max(score, scoresById.get(id) ?? 0)))
    }
    return scoresById
  }

  /**
   * Returns the `recipes` that match every word of `query`, title matches first, or `recipes` for a blank `query`.
   * `recipes` may be a different subset on each call: records that are absent stay indexed but are not returned.
   */
  function searchRecipes(recipes, query) {
    const queryText = normalizeText(query)
    if (!queryText) return recipes
    indexRecipes(recipes)
    let results = recipes.map(recipe => ({ recipe, score: 0 }))
    for (const queryWord of new Set(queryText.split(' '))) {
      const scoresById = findMatches(queryWord)
      results = results.filter(({ recipe }) => scoresById.has(recipe.id))
      for (const result of results) result.score += scoresById.get(result.recipe.id)
    }
    return results.sort((a, b) => b.score - a.score).map(({ recipe }) => recipe)
  }

  return { indexRecipes, searchRecipes }
}

/** Returns the `recipes` tagged with `mood` (any mood if null) and with every one of `diets`. */
export function filterRecipes(recipes, { mood = null, diets = [] }) {
  const hasMood = recipe => mood === null || recipe.moodTags?.includes(mood)
  return recipes.filter(recipe => hasMood(recipe) && diets.every(diet => getDietTags(recipe).includes(diet)))
}
