import recipeFiles from './recipeFiles.cjs'

/** The recipes that the stub model serves. The first of a recipe's `moodTags` names the file that holds it. */
export const SAMPLE_RECIPES = recipeFiles.flat()
