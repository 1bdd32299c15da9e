import { findConflicts } from '../../domain/restrictions.js'

export function buildRecipe({ title = 'Dinner', names = ['rice'], note = '', step = 'Serve.', dietTags }) {
  return { title, ingredients: names.map(name => ({ name, note })), steps: [{ text: step }], dietTags }
}

export const findFoods = (fields, restrictions) =>
  findConflicts(buildRecipe(fields), restrictions).map(({ food }) => food)
