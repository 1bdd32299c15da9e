import { MAX_STEP_LENGTH, MAX_STEP_MINUTES, MAX_TEASER_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits.js'
import { formatList } from './formatting.js'

/** Keyed by the error codes of domain/recipeDraft/validateDraft.js. */
export const DRAFT_ERROR_MESSAGES = {
  titleMissing: 'Give your recipe a title.',
  titleTooLong: `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
  ingredientsMissing: 'Add at least one ingredient.',
  quantityInvalid: 'Use an amount above zero, like 2, 1.5, 3/4 or 2-3.',
  nameMissing: 'Name this ingredient.',
  sectionEmpty: 'Put an ingredient under this heading, or remove it.',
  stepsMissing: 'Add at least one step.',
  stepTextMissing: 'Say what to do in this step.',
  stepTooLong: `Keep a step to ${MAX_STEP_LENGTH} characters. Try splitting it in two.`,
  stepMinutesInvalid: `Use whole minutes from 1 to ${MAX_STEP_MINUTES}.`,
  totalMinutesInvalid: 'Use whole minutes, like 45.',
  teaserTooLong: `Keep the tagline to ${MAX_TEASER_LENGTH} characters.`,
  pastedTextMissing: 'Paste or type something first.',
  pastedTextTooLong: 'That is too much text. Paste one recipe at a time.',
}

export const ROW_KIND_LABELS = { ingredient: 'Ingredient', heading: 'Heading', step: 'Step' }

/** Returns "vegan and dairy-free: it has butter", from the result of `findDietTagConflicts`. */
function formatContradictedTags(conflicts) {
  const diets = formatList(conflicts.map(({ restriction }) => restriction))
  return `${diets}: it has ${formatList(conflicts.map(({ food }) => food))}`
}

export function formatDietTagWarning(conflicts) {
  return `This won’t be tagged ${formatContradictedTags(conflicts)}.`
}

export function formatSavedMessage(dietTagConflicts) {
  if (dietTagConflicts.length === 0) return 'Saved to your cookbook.'
  return `Saved, but not as ${formatContradictedTags(dietTagConflicts)}.`
}
