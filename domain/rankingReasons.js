import { createPantryCoverageGetter } from './pantryCoverage.js'
import { getReasonSubjects } from './reasonSubjects.js'
import { getRecentFeedback } from './tasteProfile.js'

const MIN_LIKE_COUNT = 2
const MIN_LIKES_PER_DISLIKE = 3
const MIN_PANTRY_COVERAGE = 0.6
const MAX_QUICK_MINUTES = 30

/** A subject's share of the likes must exceed its share of the dislikes by this much. */
const MIN_SHARE_DIFFERENCE = 0.15

/** Higher, because many recipes are quick by chance. */
const MIN_QUICK_SHARE_DIFFERENCE = 0.6

const isQuick = ({ totalMinutes }) => totalMinutes > 0 && totalMinutes <= MAX_QUICK_MINUTES

/** Returns the share of `likes` minus the share of `dislikes` that satisfy `predicate`, or 0 without enough likes. */
function getShareDifference({ likes, dislikes }, predicate) {
  const likeCount = likes.filter(predicate).length
  if (likeCount < MIN_LIKE_COUNT) return 0
  const dislikeCount = dislikes.filter(predicate).length
  if (likeCount < MIN_LIKES_PER_DISLIKE * dislikeCount) return 0
  return likeCount / likes.length - dislikeCount / Math.max(dislikes.length, 1)
}

function findSubjectReason(recipe, kind, feedback) {
  const subjects = getReasonSubjects(recipe)[kind]
  const [best] = subjects
    .map(subject => ({
      subject,
      shareDifference: getShareDifference(feedback, other => getReasonSubjects(other)[kind].includes(subject)),
    }))
    .sort((a, b) => b.shareDifference - a.shareDifference)
  return best?.shareDifference >= MIN_SHARE_DIFFERENCE ? { kind, subject: best.subject } : null
}

/**
 * Returns a Map from recipe id to `{ kind, subject }`, only for those `recipes` that have evidence in their favor.
 * `kind` is 'dish', 'ingredient', 'pantry' or 'quick', in that precedence. `subject` is a plural or mass noun.
 */
export function getRankingReasons(recipes, { recipeHistory = [], pantryNames } = {}) {
  const feedback = getRecentFeedback(recipeHistory)
  const getPantryCoverage = createPantryCoverageGetter(pantryNames)
  const prefersQuick =
    feedback.dislikes.length > 0 && getShareDifference(feedback, isQuick) >= MIN_QUICK_SHARE_DIFFERENCE

  function findReason(recipe) {
    const reason = findSubjectReason(recipe, 'dish', feedback) ?? findSubjectReason(recipe, 'ingredient', feedback)
    if (reason) return reason
    if (getPantryCoverage(recipe) >= MIN_PANTRY_COVERAGE) return { kind: 'pantry', subject: 'ingredients you have' }
    return prefersQuick && isQuick(recipe) ? { kind: 'quick', subject: 'quick recipes' } : null
  }

  return new Map(recipes.map(recipe => [recipe.id, findReason(recipe)]).filter(([, reason]) => reason))
}
