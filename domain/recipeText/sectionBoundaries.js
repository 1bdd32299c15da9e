import { countWords, startsWithNumber } from './lines.js'

const MIN_SENTENCE_WORD_COUNT = 4
const MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT = 12

/** Less than one line's score, so that a blank line only breaks ties. */
const BLANK_LINE_SCORE = 0.5

const INSTRUCTION_WORDS = `add allow arrange bake beat blend blitz boil bring broil chill chop combine cook cool cover
  crack cut dice divide drain drizzle enjoy finally first flip fold fry grate grill heat in knead leave let line make
  marinate mash meanwhile melt microwave mix next once peel place pour preheat prepare put reduce refrigerate remove
  rinse roll rub saute sauté sear season serve set shake sift simmer slice soak spread sprinkle steam stir strain take
  then toss transfer turn wash when whisk`.split(/\s+/)

/** A cooking verb, unless it is a measure ("drizzle of oil"), or any word before an object ("brown the beef"). */
const INSTRUCTION_START = new RegExp(
  `^(?:(?:${INSTRUCTION_WORDS.join('|')})(?:$|[.,!]| (?!of ))|(?!for )[a-z]+ (?:the|it|them|everything|until) )`,
  'i',
)
const NUMBERED_SENTENCE = /^\d{1,2} ?[:–-]? (\p{Lu}.*)$/u
const SERVING_NOTE = /\b(?:to taste|as needed|optional|for (?:serving|garnish|frying))\b/i

function isProse(text) {
  const wordCount = countWords(text)
  return wordCount >= (/[.!?]$/.test(text) ? MIN_SENTENCE_WORD_COUNT : MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT)
}

/** Returns 'ingredient', 'step' or, for a line that could be either, `null`. */
function classifyLine({ text, content, marker }, hasNumberedIngredients) {
  const numberedSentence = NUMBERED_SENTENCE.exec(content)?.[1]
  if (/^step ?\d/i.test(text) || INSTRUCTION_START.test(numberedSentence ?? content)) return 'step'
  if (/^\d{1,2}$/.test(text) || (marker === 'ordinal' && !hasNumberedIngredients)) return 'step'
  if (startsWithNumber(content) || SERVING_NOTE.test(content)) return 'ingredient'
  return isProse(content) ? 'step' : null
}

function classifyLines(lines) {
  const hasNumberedIngredients = startsWithNumber(lines.find(line => line.marker === 'ordinal')?.content ?? '')
  return lines.map(line => classifyLine(line, hasNumberedIngredients))
}

/** Returns the index at which ingredients start in `lines`, which may begin with a description. */
export function findIngredientsStart(lines) {
  const firstIngredientIndex = classifyLines(lines).findIndex(
    (kind, index) => kind === 'ingredient' || (kind === null && lines[index].marker === 'bullet'),
  )
  const precedingLines = lines.slice(0, Math.max(firstIngredientIndex, 0))
  return precedingLines.findLastIndex(({ content }) => isProse(content) || /[.!?]$/.test(content)) + 1
}

/**
 * Returns the index at which steps start in `lines`, which hold ingredients and then steps with no heading between.
 * It is the split that leaves the fewest lines on the wrong side, so one odd line does not move it.
 */
export function findStepsStart(lines) {
  const kinds = classifyLines(lines)
  let bestIndex = 0
  let bestScore = -Infinity
  let precedingScore = 0
  for (let index = 0; index <= lines.length; index += 1) {
    const score = precedingScore + (index > 0 && lines[index]?.startsBlock ? BLANK_LINE_SCORE : 0)
    const isBelowHeading = lines[index - 1]?.content.endsWith(':')
    if (score >= bestScore && !isBelowHeading) {
      bestIndex = index
      bestScore = score
    }
    if (kinds[index] === 'ingredient') precedingScore += 1
    if (kinds[index] === 'step') precedingScore -= 1
  }
  return bestIndex
}
