import { formatAmount } from '../../domain/amounts.js'

export function formatStepProgress(recipe, stepIndex) {
  return `Step ${stepIndex + 1} of ${recipe.steps.length}`
}

/** Takes an entry of `CookingStore.dishes`. */
export function formatDishProgress({ recipe, session }) {
  if (!session) return 'All steps done'
  return session.stepId === null ? 'Ingredients' : formatStepProgress(recipe, session.stepIndex)
}

/** Returns "340 g minced beef" or "salt, to taste". `amountOptions` are those of `formatAmount`. */
export function formatIngredientLabel(ingredient, amountOptions) {
  const amount = formatAmount(ingredient, amountOptions)
  return ingredient.quantity === null ? `${ingredient.name}, ${amount}` : `${amount} ${ingredient.name}`
}
