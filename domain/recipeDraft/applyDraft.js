import { createRecipe } from '../createRecipe.js'
import { getDishIllustration } from '../dishIllustration.js'
import { getIngredientCategory } from '../ingredientCatalog.js'
import { parseQuantity } from '../quantityParser.js'
import { collapseWhitespace } from '../recipeText/lines.js'
import { findConflicts, getSupportedDietTags } from '../restrictions.js'
import { normalizeUnit } from '../units.js'
import { removeBlankRows } from './rows.js'

function readIngredients(draft) {
  const ingredients = []
  let sectionTitle = ''
  for (const row of removeBlankRows(draft.ingredientRows)) {
    if (row.kind === 'heading') {
      sectionTitle = collapseWhitespace(row.title)
    } else {
      ingredients.push({
        ...parseQuantity(row.quantityText),
        id: row.id,
        name: collapseWhitespace(row.name),
        unit: normalizeUnit(row.unit),
        note: collapseWhitespace(row.note ?? ''),
        sectionTitle,
      })
    }
  }
  return ingredients
}

function readSteps(draft) {
  return removeBlankRows(draft.stepRows).map(({ id, text, minutesText }) => ({
    id,
    text: text.trim(),
    minutes: Number(minutesText) || null,
  }))
}

/** An edited teaser is the user's own text, which `teaserSass: 'off'` keeps visible at every sass level. */
function readTeaserFields(draft, originalRecipe) {
  const teaser = collapseWhitespace(draft.teaser)
  const isEdited = originalRecipe && teaser !== collapseWhitespace(originalRecipe.teaser)
  return isEdited ? { teaser, teaserSass: 'off' } : { teaser }
}

/** An ingredient keeps its category until it is renamed. */
function getCategory(name, originalRecipe) {
  const originalIngredient = originalRecipe?.ingredients.find(ingredient => ingredient.name === name)
  return originalIngredient?.category ?? getIngredientCategory(name)
}

export function getDraftIllustration({ illustration, title }) {
  return illustration ?? getDishIllustration(title)
}

/** Returns the conflicts between the foods of `draft`, which may be invalid, and its own diet tags. */
export function findDietTagConflicts(draft) {
  const recipe = { title: draft.title, ingredients: readIngredients(draft), steps: readSteps(draft) }
  return findConflicts(recipe, { diets: draft.dietTags })
}

/**
 * Returns the saved Recipe record that a valid `draft` describes, without the diet tags that its foods contradict.
 *
 * @param originalRecipe The edited record, which supplies the fields that a draft lacks. `undefined` for a new recipe.
 * @param options The options of `createRecipe`.
 */
export function applyDraft(draft, originalRecipe, options) {
  const fields = {
    source: 'user',
    ...originalRecipe,
    status: 'saved',
    title: collapseWhitespace(draft.title),
    ...readTeaserFields(draft, originalRecipe),
    illustration: getDraftIllustration(draft),
    baseServings: draft.baseServings,
    totalMinutes: Number(draft.totalMinutesText),
    difficulty: draft.difficulty,
    moodTags: draft.moodTags,
    dietTags: draft.dietTags,
    notes: draft.notes.trim(),
    ingredients: readIngredients(draft).map(ingredient => ({
      ...ingredient,
      category: getCategory(ingredient.name, originalRecipe),
    })),
    steps: readSteps(draft),
  }
  return createRecipe({ ...fields, dietTags: getSupportedDietTags(fields) }, options)
}
