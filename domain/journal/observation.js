import { getReasonSubjects } from '../reasonSubjects.js'
import { groupCookLogs } from './groupCookLogs.js'

/** The number of CookLogs that a pattern needs. */
const MIN_SUPPORT_COUNT = 3

// Eggs count only in a title, because a cake or a meatball is not an egg dish.
const EGG_DISH_TITLE = /\b(eggs?|omelet(te)?s?|frittatas?|shakshuka)\b/i

/** Returns the groups of at least `MIN_SUPPORT_COUNT` CookLogs with one value of `fieldName`, largest first. */
function findFrequentGroups(cookLogs, fieldName) {
  return [...groupCookLogs(cookLogs, cookLog => cookLog[fieldName]).values()]
    .filter(group => group[0][fieldName] !== null && group.length >= MIN_SUPPORT_COUNT)
    .sort((first, second) => second.length - first.length)
}

function listFoods(cookLog, getRecipe) {
  const recipe = getRecipe(cookLog.recipeId) ?? { title: cookLog.recipeTitle, ingredients: [] }
  const { dish, ingredient } = getReasonSubjects(recipe)
  return [...dish, ...(EGG_DISH_TITLE.test(recipe.title) ? ['eggs'] : []), ...ingredient]
}

function findMoodFood(cookLogs, getRecipe) {
  for (const group of findFrequentGroups(cookLogs, 'mood')) {
    // One repeated recipe has all its ingredients in common, which shows no preference for any of them.
    if (group.every(({ recipeTitle }) => recipeTitle === group[0].recipeTitle)) continue
    const food = listFoods(group[0], getRecipe).find(candidate =>
      group.every(cookLog => listFoods(cookLog, getRecipe).includes(candidate)),
    )
    if (food) return { kind: 'moodFood', mood: group[0].mood, food }
  }
  return null
}

function findRepeatedRecipe(cookLogs) {
  const [group] = findFrequentGroups(cookLogs, 'recipeTitle')
  return group ? { kind: 'repeatedRecipe', recipeTitle: group[0].recipeTitle, repeatCount: group.length } : null
}

function findMajorityMood(cookLogs) {
  const [group] = findFrequentGroups(cookLogs, 'mood')
  return group?.length > cookLogs.length / 2 ? { kind: 'majorityMood', mood: group[0].mood } : null
}

/**
 * Returns the first of these patterns that `cookLogs` support, or `null`:
 * - `{ kind: 'moodFood', mood, food }`: every dish cooked in `mood` had `food`, a plural or mass noun.
 * - `{ kind: 'repeatedRecipe', recipeTitle, repeatCount }`
 * - `{ kind: 'majorityMood', mood }`: more than half were cooked in `mood`.
 *
 * @param getRecipe Returns the Recipe of a `recipeId`, or `undefined` if it was deleted.
 */
export function findObservation(cookLogs, getRecipe) {
  return findMoodFood(cookLogs, getRecipe) ?? findRepeatedRecipe(cookLogs) ?? findMajorityMood(cookLogs)
}
