import { findFoods } from './foodMatching.js'
import { createWordSet, tokenizeText } from './foodTokens.js'

const FILLER_WORDS = createWordSet('i im am allergic allergy to and or no none intolerant')

/** Returns the allergies in the free text `text` as `{ label, examples, isKnown, groups, word }`, in typed order. */
export function parseAllergies(text) {
  return tokenizeText(text)
    .filter(token => !FILLER_WORDS.has(token.word))
    .map(token => {
      const [match] = findFoods([token])
      const label = text.slice(token.start, token.end).toLowerCase()
      return { label, examples: [], isKnown: Boolean(match), groups: [token.word], word: token.word }
    })
}
