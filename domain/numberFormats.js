const MAX_WRITTEN_DECIMAL_COUNT = 4
const FLOATING_POINT_TOLERANCE = 1e-9
const THOUSANDS_LOOKALIKE = /^[1-9]\d{0,2}\.\d{3}$/

const numberFormatsByLocale = new Map()

function getNumberFormat(locale) {
  if (!numberFormatsByLocale.has(locale)) {
    numberFormatsByLocale.set(locale, new Intl.NumberFormat(locale, { maximumFractionDigits: 8 }))
  }
  return numberFormatsByLocale.get(locale)
}

export const roundToTwoFigures = value => Number(value.toPrecision(2))

/** Keeps a value that a person could have written (1.125), and shortens the result of a division (133.333…). */
export function roundForDisplay(value) {
  const writtenValue = Number(value.toFixed(MAX_WRITTEN_DECIMAL_COUNT))
  if (Math.abs(value - writtenValue) < FLOATING_POINT_TOLERANCE) return writtenValue
  return value >= 10 ? Math.round(value) : roundToTwoFigures(value)
}

/** Formats `value` with the digits and separators of `locale`. */
export function formatLocaleNumber(value, locale) {
  return getNumberFormat(locale).format(roundForDisplay(value))
}

/**
 * Formats `value` so that a reader in any locale gets the same number: ASCII digits, no grouping, and the decimal
 * separator of `locale`. Three decimals get a fourth, because "1,125" and "1.125" can both mean 1125.
 */
export function formatUnambiguousNumber(value, locale) {
  const text = String(roundForDisplay(value)).replace(THOUSANDS_LOOKALIKE, match => `${match}0`)
  const hasDecimalComma = getNumberFormat(locale).format(0.5).includes(',')
  return hasDecimalComma ? text.replace('.', ',') : text
}
