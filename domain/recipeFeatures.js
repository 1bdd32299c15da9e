import { DEFAULT_DISH_ILLUSTRATION } from './illustrations.js'
import { getIngredientKey } from './ingredientCatalog.js'
import { memoizeByText } from './memoizeByText.js'

const MAX_QUICK_MINUTES = 30
const MIN_LONG_MINUTES = 60
export const QUICK_FEATURE = 'time:quick'

/** Staples, descriptions and connectives, which say nothing about taste. */
const STOP_WORDS = new Set(
  `salt pepper oil water kosher sea black extra virgin fresh freshly ground large medium small whole chopped diced sliced
  minced grated finely thinly dried plain all purpose unsalted taste optional and for from into the with`.split(/\s+/),
)

const getWords = text =>
  getIngredientKey(text)
    .split(' ')
    .filter(word => word.length > 2 && !STOP_WORDS.has(word))

const getIngredientFeatures = memoizeByText(name =>
  /\boil\b/i.test(name) ? [] : getWords(name).map(word => `ingredient:${word}`),
)

function extractFeatures({ title, illustration, ingredients = [], totalMinutes, difficulty }) {
  const features = getWords(title).map(word => `dish:${word}`)
  for (const { name } of ingredients) features.push(...getIngredientFeatures(name))
  if (illustration && illustration !== DEFAULT_DISH_ILLUSTRATION)
    features.push(`dish:${getIngredientKey(illustration)}`)
  if (totalMinutes > 0 && totalMinutes <= MAX_QUICK_MINUTES) features.push(QUICK_FEATURE)
  if (totalMinutes >= MIN_LONG_MINUTES) features.push('time:long')
  if (difficulty) features.push(`difficulty:${difficulty}`)
  return [...new Set(features)]
}

const featuresByRecipe = new WeakMap()

/** Returns the distinct features of the immutable `recipe`, such as "dish:noodle", "ingredient:tofu" and "time:quick". */
export function getRecipeFeatures(recipe) {
  if (!featuresByRecipe.has(recipe)) featuresByRecipe.set(recipe, extractFeatures(recipe))
  return featuresByRecipe.get(recipe)
}
