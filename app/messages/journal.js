import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { isThisMonth } from 'date-fns/isThisMonth'
import { formatMonth } from './dates.js'
import { formatCount, formatMinutes } from './formatting.js'
import { softenSassLevel } from './sass.js'

/** A longer CookingSession was probably left open, so its duration is not a cooking time. */
const MAX_COOKING_MINUTES = 12 * 60

const NUMBER_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten']

const FINISH_MESSAGES = {
  off: { title: 'Nicely done.', remark: 'Enjoy your meal.', afterDuration: 'from start to finish.' },
  mild: { title: 'Look at you, cooking.', remark: 'And nobody got hurt.', afterDuration: 'and nobody got hurt.' },
  spicy: {
    title: 'Well, it’s food.',
    remark: 'The smoke alarm is as surprised as I am.',
    afterDuration: 'and no fire brigade.',
  },
}

/** Returns "28 minutes" or "1 h 30 min", or `null` if the duration is not a plausible cooking time. */
export function formatCookingDuration({ startedAt, finishedAt }) {
  const minutes = differenceInMinutes(finishedAt, startedAt)
  if (minutes < 1 || minutes > MAX_COOKING_MINUTES) return null
  return minutes < 60 ? formatCount(minutes, 'minute') : formatMinutes(minutes)
}

/** Returns the `title` and `remark` of the finish screen. */
export function getFinishMessages(cookLog, sassLevel) {
  const { title, remark, afterDuration } = FINISH_MESSAGES[softenSassLevel(sassLevel, cookLog.mood)]
  const duration = formatCookingDuration(cookLog)
  return { title, remark: duration ? `${duration} ${afterDuration}` : remark }
}

function formatPattern({ kind, mood, food, recipeTitle, repeatCount }, isPlain) {
  switch (kind) {
    case 'moodFood':
      return isPlain ? `You chose ${food} each time you felt ${mood}.` : `When you’re ${mood}, it’s always ${food}.`
    case 'repeatedRecipe':
      return isPlain
        ? `You made ${recipeTitle} ${repeatCount} times.`
        : `${recipeTitle}, ${repeatCount} times. I do know other recipes.`
    case 'majorityMood':
      // The chef never jokes about a mood itself.
      return `You mostly cooked when you felt ${mood}.`
    default:
      throw new Error(`kind must be moodFood, repeatedRecipe or majorityMood, received "${kind}"`)
  }
}

/** Formats a result of `findObservation` for the month at `monthStart`, which has `cookCount` CookLogs. */
export function formatObservation(observation, { cookCount, monthStart, sassLevel }) {
  const period = isThisMonth(monthStart) ? 'this month' : `in ${formatMonth(monthStart)}`
  return `${NUMBER_WORDS[cookCount] ?? cookCount} cooks ${period}. ${formatPattern(observation, sassLevel === 'off')}`
}

export function formatTimesCooked(cookCount) {
  return ['Not cooked here yet', 'Cooked once', 'Cooked twice'][cookCount] ?? `Cooked ${cookCount} times`
}

export function formatRating(rating) {
  return formatCount(rating, 'star')
}
