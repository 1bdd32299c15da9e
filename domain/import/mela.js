import { isObject, toArray, toBase64, toText } from './values.js'

const RECIPE_LINKS = /\[([^\]\n]{1,200})\]\(mela:[^)\n]{1,500}\)/g

const removeRecipeLinks = value => toText(value).replace(RECIPE_LINKS, '$1')

/** Returns the recipe objects in the JSON of a `.melarecipe` file. */
export function findRecipes(json) {
  return toArray(json).filter(isObject)
}

/** Maps a Mela recipe to a draft for `convertDraft`. */
export function createDraft(recipe) {
  return {
    title: toText(recipe.title),
    ingredientText: removeRecipeLinks(recipe.ingredients),
    stepText: removeRecipeLinks(recipe.instructions),
    yieldText: toText(recipe.yield),
    prepTime: toText(recipe.prepTime),
    cookTime: toText(recipe.cookTime),
    totalTime: toText(recipe.totalTime),
    description: removeRecipeLinks(recipe.text),
    notes: removeRecipeLinks(recipe.notes),
    nutrition: toText(recipe.nutrition),
    categories: toText(recipe.categories),
    source: toText(recipe.link),
    difficulty: '',
    rating: '',
    photoBase64: toBase64(toArray(recipe.images)[0]),
  }
}
