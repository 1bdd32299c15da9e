const COMBINING_MARKS = /[\u0300-\u036f]/g
const APOSTROPHES = /['’]/g
const NON_ALPHANUMERIC_RUNS = /[^\p{L}\p{N}]+/gu

/** Returns `text` as lowercase words without accents or punctuation: "Crème-Brûlée!" becomes "creme brulee". */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(NON_ALPHANUMERIC_RUNS, ' ')
    .trim()
}

/** Returns `text` unchanged if it fits `maxLength`, and otherwise cut at a word boundary with an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength - 1)
  return `${text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : maxLength - 1)}…`
}
