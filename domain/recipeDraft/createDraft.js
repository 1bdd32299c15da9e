import { NEW_RECIPE_DRAFT_ID } from '../schemas/recipeDraft.js'
import { addRequiredRows, createIngredientRows, createStepRows, removeBlankRows } from './rows.js'

const BLANK_RECIPE = {
  id: NEW_RECIPE_DRAFT_ID,
  title: '',
  teaser: '',
  illustration: null,
  baseServings: 4,
  totalMinutes: 0,
  difficulty: 1,
  moodTags: [],
  dietTags: [],
  notes: '',
  ingredients: [],
  steps: [],
}

/** `recipeFields` is a Recipe record, a result of `parseRecipeText`, or `undefined` for a blank draft. */
export function createDraft(recipeFields, createId) {
  const recipe = { ...BLANK_RECIPE, ...recipeFields }
  const draft = {
    id: recipe.id,
    title: recipe.title,
    teaser: recipe.teaser,
    illustration: recipe.illustration,
    baseServings: recipe.baseServings,
    totalMinutesText: String(recipe.totalMinutes || ''),
    difficulty: recipe.difficulty,
    moodTags: recipe.moodTags,
    dietTags: recipe.dietTags,
    notes: recipe.notes,
    ingredientRows: createIngredientRows(recipe.ingredients, createId),
    stepRows: createStepRows(recipe.steps, createId),
  }
  return addRequiredRows(draft, createId)
}

/** Returns what the user entered, without row ids, blank rows and `updatedAt`, for comparing two drafts. */
export function getDraftContent({ updatedAt, ingredientRows, stepRows, ...fields }) {
  const rows = removeBlankRows([...ingredientRows, ...stepRows])
  return { ...fields, rows: rows.map(({ id, note, ...rowFields }) => ({ ...rowFields, note: note ?? '' })) }
}
