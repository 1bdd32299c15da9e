import { DEFAULT_DISH_ILLUSTRATION } from './illustrations.js'
import { getIngredientCategory, getIngredientKey } from './ingredientCatalog.js'
import { memoizeByRecord } from './memoizeByRecord.js'
import { memoizeByText } from './memoizeByText.js'

const TIME_LIMITS = [20, 30, 50].map(minutes => ({ minutes, within: `time:<=${minutes}`, over: `time:>${minutes}` }))
const COOKING_OIL = /\boil\b/i

/** Staples, descriptions and connectives, which say nothing about taste. */
const STOP_WORDS = new Set(
  `salt pepper water kosher sea black fresh freshly ground large medium small whole chopped diced sliced minced grated
  fine finely thinly dried plain all purpose unsalted taste optional and for from into the with`.split(/\s+/),
)

const getWords = text =>
  getIngredientKey(text)
    .split(' ')
    .filter(word => word.length > 2 && !STOP_WORDS.has(word))

// Titles and names vary but their words repeat, so these caches are keyed by word.
const getDishFeatures = memoizeByText(text => getWords(text).map(word => `dish:${word}`))
const getIngredientWordFeatures = memoizeByText(text => getWords(text).map(word => `ingredient:${word}`))

// One feature per word, so that "boneless chicken thighs" and "chicken breast" have a feature in common.
const getIngredientFeatures = memoizeByText(name =>
  COOKING_OIL.test(name) ? [] : name.split(' ').flatMap(getIngredientWordFeatures),
)

const isMeatOrFish = ({ name, category = 'other' }) =>
  (category === 'other' ? getIngredientCategory(name) : category) === 'meat-fish'

/** Returns the distinct features of `recipe`, such as "dish:noodle", "ingredient:tofu" and "difficulty:2". */
export const getRecipeFeatures = memoizeByRecord(({ title, illustration, ingredients, totalMinutes, difficulty }) => {
  const features = []
  for (const word of title.split(' ')) features.push(...getDishFeatures(word))
  if (illustration && illustration !== DEFAULT_DISH_ILLUSTRATION) features.push(...getDishFeatures(illustration))
  for (const { name } of ingredients) features.push(...getIngredientFeatures(name))
  if (ingredients.some(isMeatOrFish)) features.push('category:meat-fish')
  if (totalMinutes) {
    for (const { minutes, within, over } of TIME_LIMITS) features.push(totalMinutes <= minutes ? within : over)
  }
  if (difficulty) features.push(`difficulty:${difficulty}`)
  return [...new Set(features)]
})

/** Returns the ingredient names of `recipe` without staples such as salt, oil and water. */
export const getNonStapleNames = memoizeByRecord(({ ingredients }) =>
  ingredients.map(({ name }) => name).filter(name => getIngredientFeatures(name).length > 0),
)
