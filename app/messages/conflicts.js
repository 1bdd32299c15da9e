import { DIETS } from '../../domain/enums.js'
import { formatList } from './formatting.js'

/** Returns "tree nuts" for an allergy and "not vegan" for a diet. */
export function formatRestriction({ restriction }) {
  return DIETS.includes(restriction) ? `not ${restriction}` : restriction
}

/** Returns "pesto (dairy and tree nuts) and prawns (shellfish)". */
export function formatConflicts(conflicts) {
  const descriptions = conflicts.map(({ food }) => {
    const restrictions = conflicts.filter(conflict => conflict.food === food).map(formatRestriction)
    return `${food} (${formatList(restrictions)})`
  })
  return formatList(descriptions)
}
