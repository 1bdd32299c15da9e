import { formatKitchenFraction } from '../fractions.js'
import { groupIngredientsBySection } from '../ingredientSections.js'
import { formatQuantityInput } from '../quantityParser.js'

const BLANK_FIELDS_BY_KIND = {
  ingredient: { quantityText: '', unit: '', name: '', note: null },
  heading: { title: '' },
  step: { text: '', minutesText: '' },
}

export function createBlankRow(kind, id) {
  return { id, kind, ...BLANK_FIELDS_BY_KIND[kind] }
}

/** Returns the name of the draft's field that holds rows of `kind`. */
export function getRowListName(kind) {
  return kind === 'step' ? 'stepRows' : 'ingredientRows'
}

/** Keeps a blank heading, because it ends a section. */
export function removeBlankRows(rows) {
  const hasText = row => Object.keys(BLANK_FIELDS_BY_KIND[row.kind]).some(fieldName => row[fieldName]?.trim())
  return rows.filter(row => row.kind === 'heading' || hasText(row))
}

/** Returns `draft` with at least one ingredient row and one step row, so that each list has a field to type in. */
export function addRequiredRows(draft, createId) {
  const requireRow = (rows, kind) =>
    rows.some(row => row.kind === kind) ? rows : [...rows, createBlankRow(kind, createId())]
  return {
    ...draft,
    ingredientRows: requireRow(draft.ingredientRows, 'ingredient'),
    stepRows: requireRow(draft.stepRows, 'step'),
  }
}

/** Returns "1½", because "1 1/2" reads as "11/2" in a narrow field. */
function formatQuantityText(ingredient) {
  return formatQuantityInput(ingredient).replace(/ ?(\d)\/(\d)/g, (_, numerator, denominator) =>
    formatKitchenFraction(numerator / denominator),
  )
}

/** Returns a row for each of `ingredients`, with a heading row wherever `sectionTitle` changes. */
export function createIngredientRows(ingredients, createId) {
  return groupIngredientsBySection(ingredients).flatMap((section, sectionIndex) => {
    const rows = section.ingredients.map(ingredient => ({
      id: ingredient.id ?? createId(),
      kind: 'ingredient',
      quantityText: formatQuantityText(ingredient),
      unit: ingredient.unit,
      name: ingredient.name,
      note: ingredient.note || null,
    }))
    const hasHeading = sectionIndex > 0 || section.title !== ''
    return hasHeading ? [{ id: createId(), kind: 'heading', title: section.title }, ...rows] : rows
  })
}

export function createStepRows(steps, createId) {
  return steps.map(({ id = createId(), text, minutes }) => ({
    id,
    kind: 'step',
    text,
    minutesText: String(minutes ?? ''),
  }))
}
