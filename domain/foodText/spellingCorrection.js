import { distance } from 'fastest-levenshtein'

const MIN_WORD_LENGTH = 4

/** A shorter word is often one letter away from an unrelated one: "daisy" and "dairy", "tara" and "taro". */
export const MIN_LONG_WORD_LENGTH = 6

const sortLetters = word => [...word].sort().join('')
const removeDoubleLetters = word => word.replace(/(.)\1/g, '$1')

/** Returns the Levenshtein distance, with swapped letters ("diary") or misplaced double letters counted as one edit. */
function countEdits(word, candidate) {
  const editCount = distance(word, candidate)
  if (editCount !== 2) return editCount
  return [sortLetters, removeDoubleLetters].some(normalize => normalize(word) === normalize(candidate)) ? 1 : 2
}

function isShortWordSubstitution(word, candidate) {
  return word.length < MIN_LONG_WORD_LENGTH && word.length === candidate.length && distance(word, candidate) === 1
}

/** Returns the nearest of `candidates` that has the first letter of `word` and is within `maxEditCount` edits. */
export function findIntendedWord(word, candidates, maxEditCount) {
  if (word.length < MIN_WORD_LENGTH) return undefined
  return candidates
    .filter(candidate => candidate[0] === word[0] && Math.abs(candidate.length - word.length) <= maxEditCount)
    .filter(candidate => !isShortWordSubstitution(word, candidate))
    .map(candidate => ({ candidate, editCount: countEdits(word, candidate) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((a, b) => a.editCount - b.editCount)[0]?.candidate
}
