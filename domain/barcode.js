const BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/
const ZEROS_BEFORE_LAST_12_DIGITS = /^0+(?=\d{12})/

function hasValidCheckDigit(code) {
  const weightedSum = [...code].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0)
  return weightedSum % 10 === 0
}

/** Restores the zeros that UPC-E omits. The sixth data digit encodes their position. */
function expandUpcE(code) {
  const [numberSystem, d1, d2, d3, d4, d5, d6, checkDigit] = code
  if (d6 <= '2') return `${numberSystem}${d1}${d2}${d6}0000${d3}${d4}${d5}${checkDigit}`
  if (d6 === '3') return `${numberSystem}${d1}${d2}${d3}00000${d4}${d5}${checkDigit}`
  if (d6 === '4') return `${numberSystem}${d1}${d2}${d3}${d4}00000${d5}${checkDigit}`
  return `${numberSystem}${d1}${d2}${d3}${d4}${d5}0000${d6}${checkDigit}`
}

/** Eight digits are EAN-8 or UPC-E. Returns the possible readings, most likely first. */
function listEightDigitCandidates(code) {
  if (code.startsWith('0')) return [expandUpcE(code), code]
  if (code.startsWith('1')) return [code, expandUpcE(code)]
  return [code]
}

/**
 * Returns the canonical form of an EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14 `code`, so that one product has one code:
 * UPC-E is expanded to UPC-A, and zero padding beyond 12 digits is removed.
 * Returns `null` if the length, the characters or the check digit of `code` are invalid.
 */
export function normalizeBarcode(code) {
  if (!BARCODE_PATTERN.test(code)) return null
  const candidates =
    code.length === 8 ? listEightDigitCandidates(code) : [code.replace(ZEROS_BEFORE_LAST_12_DIGITS, '')]
  return candidates.find(hasValidCheckDigit) ?? null
}
