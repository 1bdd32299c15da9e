import { getRecipeFeatures } from './recipeFeatures.js'

const MAX_RECORD_COUNT = 60
const FEEDBACK_BY_STATUS = { rejected: -1, liked: 1, saved: 1.5 }
const FEEDBACK_BY_RATING = { 1: -2, 2: -1, 3: 0.5, 4: 2, 5: 3 }
const SAME_MOOD_FACTOR = 1.5
const PRIOR_WEIGHT = 4

function getFeedback({ status, rating }) {
  if (status === 'suggested') return 0
  return FEEDBACK_BY_RATING[rating] ?? FEEDBACK_BY_STATUS[status] ?? 0
}

const compareNewestFirst = (a, b) => (a.updatedAt < b.updatedAt) - (a.updatedAt > b.updatedAt)

/** Returns a Map from each feature in the recent `recipeHistory` to its `{ affinity, likeCount, dislikeCount }`. */
export function buildTasteProfile(recipeHistory, mood) {
  const newestFirst = [...recipeHistory].reverse().sort(compareNewestFirst)
  const likes = newestFirst.filter(recipe => getFeedback(recipe) > 0).slice(0, MAX_RECORD_COUNT)
  const dislikes = newestFirst.filter(recipe => getFeedback(recipe) < 0).slice(0, MAX_RECORD_COUNT)
  const profile = new Map()
  let totalFeedback = 0
  let totalWeight = PRIOR_WEIGHT
  for (const recipe of [...likes, ...dislikes]) {
    const feedback = getFeedback(recipe) * (recipe.moodTags?.includes(mood) ? SAME_MOOD_FACTOR : 1)
    totalFeedback += feedback
    totalWeight += Math.abs(feedback)
    for (const feature of getRecipeFeatures(recipe)) {
      if (!profile.has(feature)) profile.set(feature, { feedback: 0, weight: 0, likeCount: 0, dislikeCount: 0 })
      const entry = profile.get(feature)
      entry.feedback += feedback
      entry.weight += Math.abs(feedback)
      entry[feedback > 0 ? 'likeCount' : 'dislikeCount'] += 1
    }
  }
  for (const entry of profile.values()) {
    entry.affinity = (entry.feedback - (entry.weight * totalFeedback) / totalWeight) / (entry.weight + PRIOR_WEIGHT)
  }
  return profile
}
