import { parseAllergies } from './allergyText.js'
import { findFoods } from './foodMatching.js'
import { tokenizeText } from './foodTokens.js'

const DIET_GROUPS = {
  vegetarian: ['meat', 'fish', 'crustacean'],
  vegan: ['meat', 'fish', 'crustacean', 'dairy', 'egg'],
  'gluten-free': ['wheat'],
  'dairy-free': ['dairy'],
  'nut-free': ['peanut'],
}

/** Returns a `{ food, restriction }` for each ingredient of `recipe` that `allergies` or `diets` exclude. */
export function findConflicts(recipe, { allergies = '', diets = [] }) {
  const restrictions = [
    ...parseAllergies(allergies),
    ...diets.map(diet => ({ label: diet, groups: DIET_GROUPS[diet] ?? [] })),
  ]
  return recipe.ingredients.flatMap(({ name }) => {
    const tokens = tokenizeText(name)
    const foodGroups = findFoods(tokens).flatMap(match => match.food.contains)
    return restrictions
      .filter(
        ({ groups, word }) =>
          groups.some(group => foodGroups.includes(group)) || tokens.some(token => token.word === word),
      )
      .map(({ label }) => ({ food: name, restriction: label }))
  })
}

/** Returns `recipe.dietTags` without the tags that the recipe's foods contradict. */
export function getSupportedDietTags(recipe) {
  return (recipe.dietTags ?? []).filter(diet => findConflicts(recipe, { diets: [diet] }).length === 0)
}
