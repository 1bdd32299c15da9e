import { getDishIllustration } from '../dishIllustration.js'
import { MAX_TITLE_LENGTH } from '../limits.js'
import { truncateText } from '../text.js'
import { parseTimeField } from './durations.js'
import { parseIngredientLines } from './ingredientList.js'
import { parseLines } from './lines.js'
import { splitSections } from './sections.js'
import { parseYield } from './servings.js'
import { parseStepLines } from './stepList.js'

const YIELD = /^\(?(?:for )?\d.*|\b(?:serves|servings?|portions|yields?|makes|feeds)[^|·]*[\p{L}\p{N}]|.* people/iu
const PLAIN_SERVINGS = /^\(?(?:(?:serves|servings):? \d+|\d+ servings?)\)?$/i

function getTitle(line) {
  if (!line) return ''
  return (line.marker === 'heading' ? line.content : line.text).replace(/^title: /i, '')
}

function getTotalMinutes(details) {
  const text = details.map(line => line.content).join('\n')
  const findMinutes = label =>
    parseTimeField(new RegExp(`\\b(?:${label})(?: time)?:? (.*)`, 'im').exec(text)?.[1] ?? '')
  return findMinutes('total|ready in|^time') || findMinutes('preparation|prep') + findMinutes('cooking|cook|bake')
}

function joinLines(lines) {
  return lines
    .map(line => (line.startsBlock ? `\n${line.text}` : line.text))
    .join('\n')
    .trim()
}

/**
 * Parses a recipe as people copy it: with or without headings, bullets, numbers and blank lines.
 *
 * The result is for review in the editor and may be incomplete: `title`, `ingredients` and `steps` may be empty.
 * Text that fits no other field is kept in `notes`.
 *
 * @returns `{ title, baseServings, totalMinutes, ingredients, steps, notes, illustration }`. `baseServings` is always
 *   valid, `totalMinutes` is 0 if unknown, `ingredients` are as from `parseIngredientList`, and each step is
 *   `{ text, minutes }`. Nothing has an id.
 * @throws {ImportError} `textTooLong` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`.
 */
export function parseRecipeText(text) {
  const { titleLine, details, description, ingredients, steps, notes } = splitSections(parseLines(text))
  const fullTitle = getTitle(titleLine)
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH)
  const yieldLine = details.find(line => YIELD.test(line.content))
  const { baseServings, yieldNotice } = parseYield(yieldLine ? YIELD.exec(yieldLine.content)[0] : '')
  const isYieldInServings = yieldNotice === null && PLAIN_SERVINGS.test(yieldLine.content)

  const parsedIngredients = parseIngredientLines(ingredients)
  const noteParagraphs = [
    title === fullTitle ? '' : fullTitle,
    joinLines(description),
    joinLines(isYieldInServings ? details.filter(line => line !== yieldLine) : details),
    parsedIngredients.length === 0 ? joinLines(ingredients) : '',
    joinLines(notes),
  ]
  return {
    title,
    baseServings,
    totalMinutes: getTotalMinutes(details),
    ingredients: parsedIngredients,
    steps: parseStepLines(steps),
    notes: noteParagraphs.filter(Boolean).join('\n\n'),
    illustration: getDishIllustration(title),
  }
}
