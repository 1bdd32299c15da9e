import { getIngredientCategory } from '../ingredientCatalog.js'
import { readLeadingAmount } from '../ingredientLine/leadingAmount.js'
import { parseIngredientLine } from '../ingredientParser.js'
import { isPortionUnit } from '../units.js'
import { countWords, parseLine, parseLines, startsWithNumber } from './lines.js'

/** The heading that ends a section without starting another. */
export const UNTITLED_SECTION_HEADING = 'More ingredients'

const MAX_LABEL_WORD_COUNT = 5
const MAX_AMOUNT_LENGTH = 20
const UNTITLED_HEADING = new RegExp(`^(?:Ingredients|${UNTITLED_SECTION_HEADING})$`, 'i')
const INLINE_HEADING = /^(for [^:]{1,40}:) (.+)$/i
const PURPOSE_LABEL = /^(?:for |to (?:serve|finish|garnish|decorate|assemble)$)/i
const COMPONENT_LABEL =
  /^(?:batter|crust|dough|dressing|filling|frosting|garnish|glaze|icing|marinade|sauce|toppings?|(?:\w+ )?ingredients)$/i

const isUppercase = text => /\p{Lu}/u.test(text) && text === text.toUpperCase()

const isLabel = ({ marker, content }) =>
  marker === null && countWords(content) <= MAX_LABEL_WORD_COUNT && !/[\p{N},]/u.test(content)

function splitInlineHeading(line) {
  const match = line.marker === null && INLINE_HEADING.exec(line.content)
  return match ? [parseLine(match[1], line.startsBlock), parseLine(match[2])] : [line]
}

/** Returns whether `text` is an amount without a food. "8 cloves" names the spice. */
function isBareAmount(text) {
  if (text.length > MAX_AMOUNT_LENGTH || !startsWithNumber(text)) return false
  const { rest, unit } = readLeadingAmount(text)
  return rest === '' && !isPortionUnit(unit)
}

/** Joins "1 tbsp" and "oil", which a web page's table puts on two lines when copied. */
function joinBareAmounts(lines) {
  const isJoined = lines.map(
    (line, index) =>
      index + 1 < lines.length && !startsWithNumber(lines[index + 1].content) && isBareAmount(line.content),
  )
  return lines.flatMap((line, index) => {
    if (isJoined[index - 1]) return []
    return isJoined[index] ? [{ ...line, content: `${line.content} ${lines[index + 1].content}` }] : [line]
  })
}

/** Returns the traits of a whole list that tell an unmarked heading ("Cookies") from an ingredient ("Salt"). */
function describeLayout(lines) {
  const blockCount = lines.filter(line => line.startsBlock).length
  const labelledBlockCount = lines.filter(
    (line, index) => line.startsBlock && isLabel(line) && lines[index + 1]?.startsBlock === false,
  ).length
  return {
    hasLabelledBlocks: blockCount > 1 && labelledBlockCount === blockCount,
    // The first line alone proves nothing, because a copied list often loses its first bullet.
    hasLabelledBullets: lines.some(
      (line, index) => index > 0 && isLabel(line) && lines[index + 1]?.marker === 'bullet',
    ),
    isMixedCase: lines.some(line => !isUppercase(line.content)),
  }
}

function isHeading(line, nextLine, layout) {
  if (line.content.endsWith(':')) return line.marker !== 'bullet' || !startsWithNumber(line.content)
  if (line.marker === 'heading') return !startsWithNumber(line.content)
  if (!nextLine || !isLabel(line)) return false
  return (
    PURPOSE_LABEL.test(line.content) ||
    COMPONENT_LABEL.test(line.content) ||
    (layout.hasLabelledBullets && nextLine.marker === 'bullet') ||
    (layout.isMixedCase && isUppercase(line.content) && line.content !== 'MSG' && startsWithNumber(nextLine.content)) ||
    (layout.hasLabelledBlocks && line.startsBlock && startsWithNumber(nextLine.content))
  )
}

/** As `parseIngredientList`, for the result of `parseLines`. */
export function parseIngredientLines(sourceLines) {
  const lines = joinBareAmounts(sourceLines.filter(line => line.content)).flatMap(splitInlineHeading)
  const layout = describeLayout(lines)
  const ingredients = []
  let sectionTitle = ''
  let pendingHeadings = []

  lines.forEach((line, index) => {
    if (isHeading(line, lines[index + 1], layout)) {
      pendingHeadings.push(line.content.replace(/ ?:$/, ''))
      return
    }
    if (pendingHeadings.length > 0) {
      sectionTitle = pendingHeadings.filter(heading => !UNTITLED_HEADING.test(heading)).join(': ')
      pendingHeadings = []
    }
    const fields = parseIngredientLine(line.content)
    ingredients.push({ ...fields, sectionTitle, category: getIngredientCategory(fields.name) })
  })

  const lastIngredient = ingredients.at(-1)
  if (lastIngredient) lastIngredient.note = [lastIngredient.note, ...pendingHeadings].filter(Boolean).join(', ')
  return ingredients
}

/**
 * Parses one ingredient per line, with or without bullets, numbers and blank lines.
 *
 * A heading ("For the sauce:", "# Dough") becomes the `sectionTitle` of the ingredients below it. A heading with
 * nothing below it is kept in the `note` of the last ingredient.
 *
 * @returns An array of `{ name, quantity, maxQuantity, unit, note, sectionTitle, category }`, without ids.
 * @throws {ImportError} `textTooLong` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`.
 */
export function parseIngredientList(text) {
  return parseIngredientLines(parseLines(text))
}
