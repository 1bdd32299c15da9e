export const MAX_PHRASE_WORD_COUNT = 5

/**
 * Returns a `{ phrase, startIndex, endIndex }` for every run of `tokens` within one clause that `phrases` has.
 * `endIndex` is exclusive. `vocabulary`, the Set of the words in `phrases`, is optional and ends the search early.
 */
export function findPhrases(tokens, phrases, vocabulary) {
  const ranges = []
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    if (vocabulary && !vocabulary.has(tokens[startIndex].word)) continue
    let phrase = ''
    for (let index = startIndex; index < tokens.length && index < startIndex + MAX_PHRASE_WORD_COUNT; index++) {
      const { word, clauseIndex } = tokens[index]
      if ((vocabulary && !vocabulary.has(word)) || clauseIndex !== tokens[startIndex].clauseIndex) break
      phrase = index === startIndex ? word : `${phrase} ${word}`
      if (phrases.has(phrase)) ranges.push({ phrase, startIndex, endIndex: index + 1 })
    }
  }
  return ranges
}

export function getTokenCount(range) {
  return range.endIndex - range.startIndex
}

export function hasOverlap(rangeA, rangeB) {
  return rangeA.startIndex < rangeB.endIndex && rangeB.startIndex < rangeA.endIndex
}

/** Returns, in text order, the `ranges` that remain when longer and then earlier ones displace those they overlap. */
export function selectLongestRanges(ranges) {
  if (ranges.length < 2) return ranges
  const selectedRanges = []
  for (const range of [...ranges].sort((a, b) => getTokenCount(b) - getTokenCount(a) || a.startIndex - b.startIndex)) {
    if (!selectedRanges.some(selectedRange => hasOverlap(selectedRange, range))) selectedRanges.push(range)
  }
  return selectedRanges.sort((a, b) => a.startIndex - b.startIndex)
}
