import { parseAllergies } from './allergyText.js'
import { DIET_GROUPS, FOOD_GROUPS, isWithinGroups } from './catalog/groups.js'
import { findPhrases, selectLongestRanges } from './foodText/phrases.js'
import { analyzeIngredient, analyzeRecipe } from './foodText/recipeFoods.js'
import { createRelatedFoodPredicate } from './foodText/relatedFoods.js'
import { containsPhrase } from './foodText/tokens.js'
import { getIngredientKey } from './ingredientCatalog.js'
import { memoizeByText } from './memoizeByText.js'

function createRestriction({ label, groups = [], foodNames = [], typedPhrases = [] }) {
  const excludedGroups = new Set(FOOD_GROUPS.filter(group => isWithinGroups(group, groups)))
  const isExcludedGroup = group => excludedGroups.has(group)
  const isExcluded =
    foodNames.length > 0 ? createRelatedFoodPredicate(foodNames) : match => match.groups.some(isExcludedGroup)
  return { label, isExcluded, typedPhrases: new Set(typedPhrases) }
}

const getAllergyRestrictions = memoizeByText(text => parseAllergies(text).map(createRestriction))

const getDietRestriction = memoizeByText(diet => createRestriction({ label: diet, groups: DIET_GROUPS[diet] }))

function getRestrictions(allergies = '', diets = []) {
  return [...getAllergyRestrictions(allergies), ...diets.map(getDietRestriction)]
}

function getFoodText({ text, tokens, isIngredientName }, { startIndex, endIndex }) {
  return isIngredientName ? text.trim() : text.slice(tokens[startIndex].start, tokens[endIndex - 1].end).toLowerCase()
}

/** Returns the foods in `passages` that a restriction excludes, in the recipe's own words. */
function findExcludedFoods(passages, { isExcluded, typedPhrases }) {
  const foods = []
  for (const passage of passages) {
    const ranges = passage.matches.filter(isExcluded)
    if (typedPhrases.size > 0) ranges.push(...selectLongestRanges(findPhrases(passage.tokens, typedPhrases)))
    if (ranges.length > 0) foods.push(...ranges.map(range => getFoodText(passage, range)))
  }
  return foods
}

function findRestrictionConflicts(passages, restriction) {
  const conflicts = []
  for (const food of findExcludedFoods(passages, restriction)) {
    const isDuplicate = conflicts.some(conflict =>
      containsPhrase(getIngredientKey(conflict.food), getIngredientKey(food)),
    )
    if (!isDuplicate) conflicts.push({ food, restriction: restriction.label })
  }
  return conflicts
}

/**
 * Returns a `{ food, restriction }` for each food in the title, ingredients or steps of `recipe` that the free text
 * `allergies` or one of `diets` excludes. `food` is worded as in the recipe. `restriction` is the label from
 * parseAllergies or the diet.
 */
export function findConflicts(recipe, { allergies, diets }) {
  const restrictions = getRestrictions(allergies, diets)
  if (restrictions.length === 0) return []
  const hasTypedPhrases = restrictions.some(({ typedPhrases }) => typedPhrases.size > 0)
  const passages = analyzeRecipe(recipe).filter(({ matches }) => hasTypedPhrases || matches.length > 0)
  return restrictions.flatMap(restriction => findRestrictionConflicts(passages, restriction))
}

/** Returns whether `findConflicts` finds anything. It stops at a conflicting ingredient, without reading the steps. */
export function hasConflicts(recipe, { allergies, diets }) {
  const restrictions = getRestrictions(allergies, diets)
  if (restrictions.length === 0) return false
  const isExcludedIngredient = ingredient => {
    const passages = analyzeIngredient(ingredient)
    return restrictions.some(restriction => findExcludedFoods(passages, restriction).length > 0)
  }
  return recipe.ingredients.some(isExcludedIngredient) || findConflicts(recipe, { allergies, diets }).length > 0
}

/** Returns `recipe.dietTags` without the tags that the recipe's foods contradict. */
export function getSupportedDietTags(recipe) {
  const diets = recipe.dietTags ?? []
  const conflicts = findConflicts(recipe, { diets })
  return diets.filter(diet => !conflicts.some(conflict => conflict.restriction === diet))
}
