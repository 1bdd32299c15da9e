import { strToU8 } from 'fflate'
import { computeChecksum } from '../archive/checksum.js'
import { createRecipe } from '../createRecipe.js'
import { getDishIllustration } from '../dishIllustration.js'
import { MAX_RATING, MAX_TITLE_LENGTH } from '../limits.js'
import { parseTimeField } from '../recipeText/durations.js'
import { parseIngredientList } from '../recipeText/ingredientList.js'
import { MAX_RECIPE_TEXT_LENGTH, collapseWhitespace, parseLines } from '../recipeText/lines.js'
import { parseYield } from '../recipeText/servings.js'
import { parseStepLines } from '../recipeText/stepList.js'
import { truncateText } from '../text.js'
import { SKIP_REASONS } from './skipReasons.js'

const DIFFICULTY_NAMES = ['easy', 'medium', 'hard']

/** Hashes the source text and not the parsed fields, so that ids stay the same when the parsers change. */
function deriveRecipeId({ title, ingredientText, stepText, yieldText, description, notes, source }) {
  const hashTexts = texts => computeChecksum(strToU8(JSON.stringify(texts))).toString(36)
  return `import-${hashTexts([title, ingredientText])}-${hashTexts([stepText, yieldText, description, notes, source])}`
}

function joinDistinctLines(text) {
  return [...new Set(text.split('\n').map(collapseWhitespace))].filter(Boolean).join(', ')
}

function formatNotes(draft, overlongTitle) {
  const details = Object.entries({
    'Original title': overlongTitle,
    'Original yield': draft.yieldText,
    'Prep time': draft.prepTime,
    'Cook time': draft.cookTime,
    'Total time': draft.totalTime,
    Difficulty: DIFFICULTY_NAMES.includes(draft.difficulty.toLowerCase()) ? '' : draft.difficulty,
    Categories: draft.categories,
    Source: draft.source,
  })
  const detailLines = details.filter(([, text]) => text).map(([label, text]) => `${label}: ${joinDistinctLines(text)}`)
  return [draft.description, draft.notes, detailLines.join('\n'), draft.nutrition && `Nutrition: ${draft.nutrition}`]
    .map(paragraph => paragraph.replaceAll('**', '').trim())
    .filter(Boolean)
    .join('\n\n')
}

function getTotalMinutes({ totalTime, prepTime, cookTime }) {
  const [total, prep, cook] = [totalTime, prepTime, cookTime].map(text => parseTimeField(collapseWhitespace(text)))
  return total || prep + cook
}

function parseRating(text) {
  const rating = Math.round(Number(text))
  return rating >= 1 && rating <= MAX_RATING ? rating : 0
}

function findSkipReason(ingredients, steps) {
  if (ingredients.length === 0) return steps.length === 0 ? SKIP_REASONS.noContent : SKIP_REASONS.noIngredients
  return steps.length === 0 ? SKIP_REASONS.noSteps : null
}

/**
 * Converts a format module's draft to `{ recipe, photoBase64, yieldNotice }` or `{ title, skipReason }`.
 *
 * @param draft `photoBase64` (or `null`) and these strings, each of which may be empty: `title`, `ingredientText`,
 *   `stepText`, `yieldText`, `prepTime`, `cookTime`, `totalTime`, `description`, `notes`, `nutrition`, `categories`,
 *   `source`, `difficulty` and `rating`. Lists have one item per line.
 * @param options.fallbackTitle The title of a draft that has none.
 * @param options.timestamp The recipe's `createdAt` and `updatedAt`.
 */
export function convertDraft({ photoBase64, ...draft }, { fallbackTitle, timestamp }) {
  const fullTitle = collapseWhitespace(draft.title) || fallbackTitle
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH)
  if (Object.values(draft).some(text => text.length > MAX_RECIPE_TEXT_LENGTH)) {
    return { title, skipReason: SKIP_REASONS.tooLarge }
  }

  const ingredients = parseIngredientList(draft.ingredientText)
  const steps = parseStepLines(parseLines(draft.stepText))
  const skipReason = findSkipReason(ingredients, steps)
  if (skipReason) return { title, skipReason }

  const id = deriveRecipeId(draft)
  const { baseServings, yieldNotice } = parseYield(joinDistinctLines(draft.yieldText))
  const fields = {
    id,
    source: 'user',
    status: 'saved',
    title,
    illustration: getDishIllustration(title),
    baseServings,
    totalMinutes: getTotalMinutes(draft),
    difficulty: Math.max(DIFFICULTY_NAMES.indexOf(draft.difficulty.toLowerCase()) + 1, 1),
    ingredients,
    steps,
    rating: parseRating(draft.rating),
    notes: formatNotes(draft, title === fullTitle ? '' : fullTitle),
  }
  let childCount = 0
  const recipe = createRecipe(fields, { createId: () => `${id}-${++childCount}`, timestamp })
  return { recipe, photoBase64, yieldNotice }
}
