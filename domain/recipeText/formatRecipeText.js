import { formatIngredientLine } from '../amounts.js'
import { convertTemperatures } from '../temperatures.js'
import { detectStepMinutes } from './durations.js'
import { UNTITLED_SECTION_HEADING } from './ingredientList.js'
import { collapseWhitespace } from './lines.js'
import { formatTimerSuffix } from './stepList.js'

function formatIngredients(ingredients, amountOptions) {
  return ingredients.flatMap((ingredient, index) => {
    const line = `• ${collapseWhitespace(formatIngredientLine(ingredient, amountOptions))}`
    const previousSectionTitle = ingredients[index - 1]?.sectionTitle ?? ''
    if (ingredient.sectionTitle === previousSectionTitle) return [line]
    return ['', `${ingredient.sectionTitle || UNTITLED_SECTION_HEADING}:`, line]
  })
}

function formatSteps(steps, measurementSystem) {
  return steps.map((step, index) => {
    const text = collapseWhitespace(convertTemperatures(step.text, measurementSystem))
    const needsTimerSuffix = step.minutes !== null && step.minutes !== detectStepMinutes(text)
    return `${index + 1}. ${text}${needsTimerSuffix ? formatTimerSuffix(step.minutes) : ''}`
  })
}

/**
 * Returns `recipe` as plain text for sharing. `parseRecipeText` reads it back to the same title, ingredients and steps.
 *
 * @param options.servings The servings to scale quantities to. Defaults to `recipe.baseServings`.
 * @param options.locale The BCP 47 tag that numbers are formatted for.
 * @param options.measurementSystem 'metric', 'us', or `null` for units and temperatures as written.
 */
export function formatRecipeText(recipe, { servings = recipe.baseServings, locale, measurementSystem = null } = {}) {
  const amountOptions = { scaleFactor: servings / recipe.baseServings, locale, measurementSystem }
  const blocks = [
    [recipe.title, `Serves ${servings}`],
    ['Ingredients', ...formatIngredients(recipe.ingredients, amountOptions)],
    ['Steps', ...formatSteps(recipe.steps, measurementSystem)],
  ]
  if (recipe.notes) blocks.push(['Notes', recipe.notes])
  return blocks.map(lines => lines.join('\n')).join('\n\n')
}
