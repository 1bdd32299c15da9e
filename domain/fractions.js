const KITCHEN_FRACTIONS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 1 / 2, glyph: '½' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 7 / 8, glyph: '⅞' },
]

const FLOATING_POINT_TOLERANCE = 1e-9
const DECIMAL_THIRD = /\.(33+|6+[67])$/

/** Every Unicode vulgar fraction, as the body of a regular expression character class. */
export const FRACTION_GLYPHS = '¼-¾⅐-⅞'

const FRACTION_GLYPH = new RegExp(`[${FRACTION_GLYPHS}]`)

/** Returns `text` with its fraction in ASCII: "1½" becomes "1 1/2". */
export function expandFractionGlyph(text) {
  return text
    .replace(FRACTION_GLYPH, glyph => ` ${glyph.normalize('NFKD')}`)
    .replace('⁄', '/')
    .trim()
}

/** Returns `value` as a mixed number ("1½") if it ends in an exact half, third, quarter or eighth, otherwise `null`. */
export function formatKitchenFraction(value) {
  const integerPart = Math.floor(value)
  const fraction = KITCHEN_FRACTIONS.find(
    candidate => Math.abs(value - integerPart - candidate.value) < FLOATING_POINT_TOLERANCE,
  )
  return fraction ? `${integerPart || ''}${fraction.glyph}` : null
}

/** Returns the exact third that a decimal such as 0.33 or 1.667 stands for. Any other value is unchanged. */
export function restoreThirds(value) {
  return DECIMAL_THIRD.test(String(value)) ? Math.round(value * 3) / 3 : value
}
