import { findQualifiers } from './qualifiers.js'
import { createWordSet, getAdjacentWord } from './tokens.js'

/** Words that may accompany a qualifier in a clause of its own, as in "check that it is certified gluten-free". */
const LABEL_WORDS = createWordSet(`
  and certified labelled labeled use a must be brand version variety one friendly check ensure make sure choose that it
  is they theyre are your the label say
`)

/** Returns the groups that clauses such as "(gluten-free)" rule out. "Gluten-free, if needed" rules out none. */
export function findLabelGroups(tokens) {
  const qualifiers = findQualifiers(tokens)
  if (qualifiers.length === 0) return []
  if (tokens.some(({ word }, index) => word === 'if' && !getAdjacentWord(tokens, index, -1))) return []
  const isLabelToken = (token, index) =>
    LABEL_WORDS.has(token.word) ||
    qualifiers.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)
  const isLabelClause = clauseIndex =>
    tokens.every((token, index) => token.clauseIndex !== clauseIndex || isLabelToken(token, index))
  return qualifiers
    .filter(({ startIndex }) => isLabelClause(tokens[startIndex].clauseIndex))
    .flatMap(qualifier => qualifier.removedGroups)
}
