import { isObject, toArray, toBase64, toText } from './values.js'

const PHOTO_REFERENCES = /\[photo:[^\]\n]{1,80}\]/g
const RECIPE_REFERENCES = /\[recipe:([^\]\n]{1,200})\]/g

const removeReferences = value => toText(value).replace(PHOTO_REFERENCES, '').replace(RECIPE_REFERENCES, '$1')

/** Returns the recipe objects in the JSON of a `.paprikarecipe` file. */
export function findRecipes(json) {
  return toArray(json).filter(isObject)
}

/** Maps a Paprika recipe to a draft for `convertDraft`. */
export function createDraft(recipe) {
  return {
    title: toText(recipe.name),
    ingredientText: removeReferences(recipe.ingredients),
    stepText: removeReferences(recipe.directions),
    yieldText: toText(recipe.servings),
    prepTime: toText(recipe.prep_time),
    cookTime: toText(recipe.cook_time),
    totalTime: toText(recipe.total_time),
    description: removeReferences(recipe.description),
    notes: removeReferences(recipe.notes),
    nutrition: toText(recipe.nutritional_info),
    categories: toText(recipe.categories),
    source: toText([recipe.source, recipe.source_url]),
    difficulty: toText(recipe.difficulty),
    rating: toText(recipe.rating),
    photoBase64: toBase64(recipe.photo_data) ?? toBase64(toArray(recipe.photos)[0]?.data),
  }
}
