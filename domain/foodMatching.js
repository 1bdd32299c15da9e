import { getCatalogIndex } from './catalogIndex.js'

export const MAX_NAME_WORD_COUNT = 5

function findCandidates(tokens) {
  const { foodsByName, vocabulary } = getCatalogIndex()
  const candidates = []
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    let phrase = ''
    for (let index = startIndex; index < tokens.length && index < startIndex + MAX_NAME_WORD_COUNT; index++) {
      const { word, clauseIndex } = tokens[index]
      if (!vocabulary.has(word) || clauseIndex !== tokens[startIndex].clauseIndex) break
      phrase = phrase ? `${phrase} ${word}` : word
      const food = foodsByName.get(phrase)
      if (food) candidates.push({ food, phrase, startIndex, endIndex: index + 1 })
    }
  }
  return candidates
}

const getWordCount = match => match.endIndex - match.startIndex

/** Returns the `candidates` that remain when longer, then earlier, token ranges displace those that they overlap. */
export function selectLongestMatches(candidates) {
  const matches = []
  const sortedCandidates = [...candidates].sort(
    (a, b) => getWordCount(b) - getWordCount(a) || a.startIndex - b.startIndex,
  )
  for (const candidate of sortedCandidates) {
    const hasOverlap = matches.some(
      match => match.startIndex < candidate.endIndex && candidate.startIndex < match.endIndex,
    )
    if (!hasOverlap) matches.push(candidate)
  }
  return matches.sort((a, b) => a.startIndex - b.startIndex)
}

/**
 * Returns the catalog foods in `tokens` as `{ food, phrase, startIndex, endIndex }`, in text order and without
 * overlaps. The longest phrase wins, so "cream of tartar" is not cream. `endIndex` is exclusive.
 */
export function findFoods(tokens) {
  return selectLongestMatches(findCandidates(tokens))
}
