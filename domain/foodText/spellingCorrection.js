import { distance } from 'fastest-levenshtein'

const MIN_WORD_LENGTH = 4
const MIN_WORD_LENGTH_FOR_TWO_EDITS = 7

const sortLetters = word => [...word].sort().join('')

/** Returns the Levenshtein distance, with two swapped letters ("diary" for "dairy") counted as one edit. */
function countEdits(word, candidate) {
  const editCount = distance(word, candidate)
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount
}

/** Returns the item of `candidates` that `word` most likely misspells, or undefined. The first letter must agree. */
export function findIntendedWord(word, candidates) {
  if (word.length < MIN_WORD_LENGTH) return undefined
  const maxEditCount = word.length < MIN_WORD_LENGTH_FOR_TWO_EDITS ? 1 : 2
  return candidates
    .filter(candidate => candidate[0] === word[0] && Math.abs(candidate.length - word.length) <= maxEditCount)
    .map(candidate => ({ candidate, editCount: countEdits(word, candidate) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((a, b) => a.editCount - b.editCount)[0]?.candidate
}
