export { formatRecipeText } from './recipeText/formatRecipeText.js'
export { parseIngredientList } from './recipeText/ingredientList.js'
export { MAX_RECIPE_TEXT_LENGTH } from './recipeText/lines.js'
export { parseRecipeText } from './recipeText/parseRecipeText.js'
