import { MAX_STEP_LENGTH, MAX_STEP_MINUTES, MAX_TEASER_LENGTH, MAX_TITLE_LENGTH } from '../limits.js'
import { parseQuantity } from '../quantityParser.js'
import { MAX_RECIPE_TEXT_LENGTH } from '../recipeText.js'
import { removeBlankRows } from './rows.js'

/** Each line can become a row of inputs, and the editor renders every row. */
export const MAX_PASTED_LINE_COUNT = 300

const isBlank = text => text.trim() === ''

function isIntegerText(text, min, max) {
  return /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max
}

export function isValidStepMinutes(minutesText) {
  return isIntegerText(minutesText, 1, MAX_STEP_MINUTES)
}

/** Each check is `[field, code, hasFailed]`. */
function collectErrors(checks, rowId = null) {
  return checks.filter(([, , hasFailed]) => hasFailed).map(([field, code]) => ({ rowId, field, code }))
}

function getRowChecks(row, nextRow) {
  if (row.kind === 'heading') return [['title', 'sectionEmpty', !isBlank(row.title) && nextRow?.kind !== 'ingredient']]
  if (row.kind === 'ingredient') {
    return [
      ['quantityText', 'quantityInvalid', parseQuantity(row.quantityText) === null],
      ['name', 'nameMissing', isBlank(row.name)],
    ]
  }
  return [
    ['text', 'stepTextMissing', isBlank(row.text)],
    ['text', 'stepTooLong', row.text.trim().length > MAX_STEP_LENGTH],
    ['minutesText', 'stepMinutesInvalid', !isBlank(row.minutesText) && !isValidStepMinutes(row.minutesText)],
  ]
}

/** Ignores blank rows, unless every row of `requiredKind` is blank. The first of those then gets `emptyListError`. */
function validateRows(rows, requiredKind, emptyListError) {
  const filledRows = removeBlankRows(rows)
  const isRequiredKind = row => row.kind === requiredKind
  if (!filledRows.some(isRequiredKind)) return [{ rowId: rows.find(isRequiredKind).id, ...emptyListError }]
  return filledRows.flatMap((row, index) => collectErrors(getRowChecks(row, filledRows[index + 1]), row.id))
}

/** Returns a `{ rowId, field, code }` for each invalid field, in the editor's order. Outside rows `rowId` is `null`. */
export function validateDraft({ title, ingredientRows, stepRows, totalMinutesText, teaser }) {
  const isTotalMinutesValid = isBlank(totalMinutesText) || isIntegerText(totalMinutesText, 0, Number.MAX_SAFE_INTEGER)
  return [
    ...collectErrors([
      ['title', 'titleMissing', isBlank(title)],
      ['title', 'titleTooLong', title.trim().length > MAX_TITLE_LENGTH],
    ]),
    ...validateRows(ingredientRows, 'ingredient', { field: 'name', code: 'ingredientsMissing' }),
    ...validateRows(stepRows, 'step', { field: 'text', code: 'stepsMissing' }),
    ...collectErrors([
      ['totalMinutesText', 'totalMinutesInvalid', !isTotalMinutesValid],
      ['teaser', 'teaserTooLong', teaser.trim().length > MAX_TEASER_LENGTH],
    ]),
  ]
}

/** Returns the error code for the text of "Paste a list" or "Paste a recipe", or `null` if it can be parsed. */
export function validatePastedText(text) {
  if (isBlank(text)) return 'pastedTextMissing'
  const lineCount = text.split(/[\n\r]/).filter(line => !isBlank(line)).length
  return text.length > MAX_RECIPE_TEXT_LENGTH || lineCount > MAX_PASTED_LINE_COUNT ? 'pastedTextTooLong' : null
}
