import { parseIngredientLine } from '../ingredientParser.js'
import { parseLine, startsWithNumber } from './lines.js'
import { NUMBER_PATTERN, UPPER_BOUND_PATTERN } from './numbers.js'
import { findIngredientsStart, findStepsStart } from './sectionBoundaries.js'

/** Matches a heading, and captures its qualifier ("for the sauce", "(serves 4)") and the text after its colon. */
const createHeadingPattern = names =>
  new RegExp(
    String.raw`^[^\p{L}\p{N}]{0,4}(?:${names})( \([^)]{1,40}\)| for [^:.]{1,40})?(?: ?: ?(.+)|[^\p{L}\p{N}]{0,4})$`,
    'iu',
  )

/** The labels of a web recipe card's buttons, which are copied with its heading: "Ingredients 1x 2x 3x". */
const SCALE_BUTTONS = String.raw`(?: ?(?:[\d./]{1,3}x|US Customary|Metric)){0,8}`

const BUTTON_LINE = new RegExp(`^(?:${SCALE_BUTTONS}|cook mode\\b.{0,50}|prevent your screen from going dark)$`, 'i')

const SECTION_HEADINGS = Object.entries({
  ingredients: createHeadingPattern(`ingredients?(?: list)?${SCALE_BUTTONS}|(?:what )?you(?:['’]ll| will)? need`),
  steps: createHeadingPattern(
    '(?:cooking )?(?:instructions?|directions?)|method|steps|preparation|procedure|how to make(?: it)?|what to do',
  ),
  notes: createHeadingPattern(
    "(?:recipe |cook['’]s |chef['’]s )?(?:notes?|tips?)|nutrition(?:al)?(?: facts| info| information)?|equipment|source",
  ),
})

const YIELD_LABEL = 'serves|servings?|portions|yields?|makes|feeds'
const TIME_LABEL = '(?:prep|preparation|cook|cooking|active|total) time|(?:prep|total|time)(?=:)|ready in'
const DETAIL_LABEL = new RegExp(`^(?:${YIELD_LABEL}|${TIME_LABEL}):?$`, 'i')
const DETAIL_LINE = new RegExp(
  `^\\(?(?:(?:this |original )?recipe (?:\\(1x\\) )?)?` +
    `(?:(?:${YIELD_LABEL}|${TIME_LABEL}):? ?(?:about )?${NUMBER_PATTERN}.{0,80}` +
    `|(?:for )?${NUMBER_PATTERN}${UPPER_BOUND_PATTERN} (?:servings?|portions?|people)[.)]?|for \\d{1,2})$`,
  'i',
)
const COOK_TIME_LINE = /^(?:cook|bake): ?\d.{0,40}$/i
const URL_LINE = /^https?:\/\/\S+$/i
const HASHTAG_LINE = /^#\w+(?: #\w+)+$/
const PLAIN_NOTES_HEADING = /^notes?:?$/i
const LIST_SEPARATOR = /[,;] (?![^()]{0,80}\))/

const isListItem = line => line.marker === 'bullet' || line.marker === 'ordinal'

function matchHeading(line) {
  if (isListItem(line)) return null
  for (const [section, pattern] of SECTION_HEADINGS) {
    const match = pattern.exec(line.content)
    if (match) return { section, qualifier: match[1]?.trim(), inlineText: match[2] }
  }
  return null
}

/** Joins "Servings:" and "4", which a web page's table puts on two lines when copied. */
function joinDetailLabels(lines) {
  const isLabelAt = index =>
    DETAIL_LABEL.test(lines[index]?.content ?? '') && startsWithNumber(lines[index + 1]?.content ?? '')
  return lines.flatMap((line, index) => {
    if (isLabelAt(index - 1) && !isListItem(line)) return []
    if (!isLabelAt(index) || isListItem(lines[index + 1])) return [line]
    return [parseLine(`${line.content} ${lines[index + 1].content}`, line.startsBlock)]
  })
}

function startsWithTitle([firstLine, ...otherLines]) {
  if (!firstLine) return false
  const heading = matchHeading(firstLine)
  if (heading && !heading.qualifier && !heading.inlineText) return DETAIL_LINE.test(otherLines[0]?.text ?? '')
  if (heading?.section === 'ingredients') return false
  if (otherLines.some(line => matchHeading(line)?.section === 'ingredients')) return true
  if (isListItem(firstLine) || DETAIL_LINE.test(firstLine.content)) return false
  if (!startsWithNumber(firstLine.content) || firstLine.marker === 'heading') return true

  // "3 Bean Chili" is a title, while "3 eggs" and "2 Cups Flour" are ingredients.
  const isSetApart = otherLines[0]?.startsBlock || /^\d+(?:-\p{L}| \p{Lu})/u.test(firstLine.content)
  return isSetApart && parseIngredientLine(firstLine.content).unit === ''
}

function isDetail(line, section) {
  if (section === 'unassigned') return DETAIL_LINE.test(line.content) || COOK_TIME_LINE.test(line.content)
  return section !== 'notes' && !isListItem(line) && DETAIL_LINE.test(line.content)
}

/** Returns the lines that the qualifier and the inline text of an ingredients or steps heading stand for. */
function expandHeading({ section, qualifier, inlineText }) {
  const texts = []
  if (qualifier) texts.push(DETAIL_LINE.test(qualifier) ? qualifier : `${qualifier}:`)
  if (inlineText) texts.push(...(section === 'ingredients' ? inlineText.split(LIST_SEPARATOR) : [inlineText]))
  return texts.map(text => parseLine(text))
}

function groupByHeading(lines) {
  const groups = { unassigned: [], details: [], ingredients: [], steps: [], notes: [] }
  let section = 'unassigned'
  const addLine = line => groups[isDetail(line, section) ? 'details' : section].push(line)

  for (const line of lines) {
    const heading = matchHeading(line)
    const isSingleNote =
      URL_LINE.test(line.text) ||
      HASHTAG_LINE.test(line.text) ||
      BUTTON_LINE.test(line.text) ||
      (heading?.section === 'notes' && heading.inlineText)
    const isInFinalNotes = section === 'notes' && groups.ingredients.length > 0 && groups.steps.length > 0
    if (isSingleNote || isInFinalNotes) {
      groups.notes.push(line)
    } else if (heading?.section === 'notes') {
      section = 'notes'
      if (!PLAIN_NOTES_HEADING.test(line.content)) addLine(line)
    } else if (heading) {
      section = heading.section
      expandHeading(heading).forEach(addLine)
    } else {
      addLine(line)
    }
  }
  return groups
}

/**
 * Assigns the result of `parseLines` to the parts of a recipe, by headings where the text has them and otherwise by
 * the form of its lines.
 *
 * @returns `{ titleLine, details, description, ingredients, steps, notes }`. `titleLine` may be undefined, and the
 *   others are arrays of lines. `details` holds the yield and the times.
 */
export function splitSections(sourceLines) {
  const lines = joinDetailLabels(sourceLines)
  const leadingLinks = URL_LINE.test(lines[0]?.text ?? '') ? lines.splice(0, 1) : []
  const titleLine = startsWithTitle(lines) ? lines.shift() : undefined
  const { unassigned, ...sections } = groupByHeading([...leadingLinks, ...lines])

  if (sections.ingredients.length === 0) sections.ingredients = unassigned.splice(findIngredientsStart(unassigned))
  if (sections.steps.length === 0) sections.steps = sections.ingredients.splice(findStepsStart(sections.ingredients))
  return { titleLine, description: unassigned, ...sections }
}
