import { softenSassLevel } from './sass.js'
import { MOOD_MESSAGES } from './moods.js'

export const RECIPE_REQUEST_FAILED = 'The chef is sulking. Try again.'

const FAILURE_DESCRIPTIONS = {
  timeout: 'The answer took too long to arrive.',
  network: 'The kitchen could not be reached. Check your connection.',
  'rate-limited': 'The kitchen has too many orders. Give it a little while.',
  'invalid-response': 'Something else answered. This Wi-Fi may need you to sign in.',
}

const FINISHED_REMARKS = {
  none: {
    off: 'Another round may suit you better.',
    mild: 'Tough crowd. I have more.',
    spicy: 'Not one? I trained for this.',
  },
  few: {
    off: 'They are in your liked list.',
    mild: 'Picky. I respect it.',
    spicy: 'All that swiping. Now find a pan.',
  },
  many: {
    off: 'They are in your liked list.',
    mild: 'Good. Now for the hard part: choosing.',
    spicy: 'Easily impressed. I’ll take it.',
  },
}
const MAX_FEW_LIKES = 3

const REASON_FORMATTERS = {
  dish: subject => `You keep saying yes to ${subject}`,
  ingredient: subject => `You keep saying yes to ${subject}`,
  quick: () => 'You tend to like quick ones',
  pantry: () => 'You have most of this already',
}

/** Returns `undefined` for a `failureCode` that the user can do nothing about, except try again. */
export function getFailureDescription(failureCode) {
  return FAILURE_DESCRIPTIONS[failureCode]
}

export function getLoadingMessages(mood, sassLevel) {
  if (sassLevel === 'off') return { title: 'Finding recipes for you', remark: 'This takes a few seconds.' }
  return { title: MOOD_MESSAGES[mood].loadingTitle, remark: MOOD_MESSAGES[mood].loadingLine }
}

export function getFinishedMessages({ likedCount, mood, sassLevel }) {
  const softenedSassLevel = softenSassLevel(sassLevel, mood)
  if (likedCount === 0) return { title: 'That’s the lot.', remark: FINISHED_REMARKS.none[softenedSassLevel] }
  const remarks = likedCount <= MAX_FEW_LIKES ? FINISHED_REMARKS.few : FINISHED_REMARKS.many
  return { title: `That’s the lot. You liked ${likedCount}.`, remark: remarks[softenedSassLevel] }
}

export function formatRankingReason({ kind, subject }) {
  return REASON_FORMATTERS[kind](subject)
}
