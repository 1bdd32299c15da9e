import { getRecipeFeatures } from './recipeFeatures.js'

/** Applies to likes and dislikes separately, so that a large import does not displace the rejections. */
const MAX_RECENT_COUNT = 50

const FEEDBACK_BY_STATUS = { rejected: -1, liked: 1, saved: 1.5 }
const FEEDBACK_BY_RATING = { 1: -2, 2: -1, 3: 0.5, 4: 2, 5: 3 }
const SAME_MOOD_FACTOR = 1.5

/** Added to each feature's evidence, so that a feature seen only once or twice stays close to neutral. */
const PRIOR_WEIGHT = 6

/** Returns a positive number for a like, a negative one for a dislike, and 0 otherwise. A rating overrides the status. */
function getFeedback({ status, rating }) {
  if (status === 'suggested') return 0
  return FEEDBACK_BY_RATING[rating] ?? FEEDBACK_BY_STATUS[status] ?? 0
}

function compareUpdatedAt(a, b) {
  if (a.updatedAt < b.updatedAt) return -1
  return a.updatedAt === b.updatedAt ? 0 : 1
}

/** Returns the most recently updated `likes` and `dislikes` among the Recipe records of `recipeHistory`. */
export function getRecentFeedback(recipeHistory) {
  const likes = []
  const dislikes = []
  for (const recipe of recipeHistory) {
    const feedback = getFeedback(recipe)
    if (feedback > 0) likes.push(recipe)
    if (feedback < 0) dislikes.push(recipe)
  }
  const selectRecent = recipes => recipes.sort(compareUpdatedAt).slice(-MAX_RECENT_COUNT)
  return { likes: selectRecent(likes), dislikes: selectRecent(dislikes) }
}

/** Returns the `total` feedback weight of `recipes`, and the part of it that has each feature. */
function sumWeights(recipes, mood) {
  const byFeature = new Map()
  let total = 0
  for (const recipe of recipes) {
    const weight = Math.abs(getFeedback(recipe)) * (recipe.moodTags?.includes(mood) ? SAME_MOOD_FACTOR : 1)
    for (const feature of getRecipeFeatures(recipe)) byFeature.set(feature, (byFeature.get(feature) ?? 0) + weight)
    total += weight
  }
  return { byFeature, total }
}

/**
 * Returns a Map from feature to affinity, between -1 and 1: the user's like rate for recipes with that feature minus
 * their overall like rate. An ingredient in most likes and also in most dislikes is omitted.
 */
export function getFeatureAffinities(recipeHistory, mood) {
  const { likes, dislikes } = getRecentFeedback(recipeHistory)
  const likeWeights = sumWeights(likes, mood)
  const dislikeWeights = sumWeights(dislikes, mood)
  // Laplace smoothing keeps a history of only likes, or only dislikes, informative.
  const overallLikeRate = (likeWeights.total + 1) / (likeWeights.total + dislikeWeights.total + 2)

  const affinities = new Map()
  for (const feature of new Set([...likeWeights.byFeature.keys(), ...dislikeWeights.byFeature.keys()])) {
    const likeWeight = likeWeights.byFeature.get(feature) ?? 0
    const dislikeWeight = dislikeWeights.byFeature.get(feature) ?? 0
    const isCommon = likeWeight > likeWeights.total / 2 && dislikeWeight > dislikeWeights.total / 2
    if (isCommon && feature.startsWith('ingredient:')) continue
    const weight = likeWeight + dislikeWeight
    affinities.set(feature, (likeWeight - weight * overallLikeRate) / (weight + PRIOR_WEIGHT))
  }
  return affinities
}
