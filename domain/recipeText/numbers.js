import { parseQuantity } from '../quantityParser.js'

const NUMBER_WORDS = new Map(
  Object.entries({
    'twenty-five': 25,
    'forty-five': 45,
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    ninety: 90,
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
  }),
)

const FRACTION = String.raw`(?:\d{1,3} )?\d[/⁄]\d|(?:\d{1,3} ?)?[¼½¾⅓⅔]`
const DECIMAL = String.raw`\d{1,5}(?:[.,]\d{1,2})?(?!\d)`
const WORD = String.raw`\b(?:${[...NUMBER_WORDS.keys()].join('|')})\b`

/** Regular expression source for a number inside a sentence: "20", "1.5", "1 1/2", "1½" or "ten". */
export const NUMBER_PATTERN = String.raw`(?<!\d)(?:${FRACTION}|${DECIMAL}|${WORD})`

/** Regular expression source for the optional upper bound after a number: "-25" or " to 25". */
export const UPPER_BOUND_PATTERN = `(?: ?(?:[-–—]|to|or) ?${NUMBER_PATTERN})?`

/** Returns the value of text that matches `NUMBER_PATTERN`, or 0 if it is not a positive number. */
export function parseNumber(text) {
  return NUMBER_WORDS.get(text.toLowerCase()) ?? parseQuantity(text)?.quantity ?? 0
}
