import pluralize from 'pluralize'
import { getCatalogIndex } from './catalogIndex.js'
import { memoizeByText } from './memoizeByText.js'
import { normalizeText } from './text.js'

// Explicit ranges, because \p{L} is several times slower in an interpreter.
const LETTERS = '[a-zA-Z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff]+'
const CLAUSE_SEPARATORS = '.,;:!?()/+—–\n'
const TOKEN_PATTERN = new RegExp(`${LETTERS}(?:['’]${LETTERS})*|[&${CLAUSE_SEPARATORS}]`, 'g')
const ASCII_WORD = /^[a-z0-9]+$/

function singularizeWord(word) {
  const { vocabulary } = getCatalogIndex()
  if (!word.endsWith('s') || word.length < 3 || vocabulary.has(word)) return word
  // The vocabulary comes first, because pluralize turns "brownies" into "browny" and "quiches" into "quich".
  const candidates = word.endsWith('es') ? [word.slice(0, -1), word.slice(0, -2)] : [word.slice(0, -1)]
  return candidates.find(candidate => vocabulary.has(candidate)) ?? pluralize.singular(word)
}

const normalizeWord = memoizeByText(text => {
  if (text === '&') return 'and'
  const lowercaseText = text.toLowerCase()
  return singularizeWord(ASCII_WORD.test(lowercaseText) ? lowercaseText : normalizeText(text))
})

/**
 * Splits `text` into `{ word, start, end, clauseIndex }` tokens. `word` is lowercase, singular and without accents.
 * `start` and `end` are offsets into `text`. Tokens share a `clauseIndex` when no punctuation separates them.
 */
export function tokenizeText(text) {
  const tokens = []
  let clauseIndex = 0
  let end = 0
  for (const tokenText of text.match(TOKEN_PATTERN) ?? []) {
    const start = text.indexOf(tokenText, end)
    end = start + tokenText.length
    if (CLAUSE_SEPARATORS.includes(tokenText)) clauseIndex += 1
    else tokens.push({ word: normalizeWord(tokenText), start, end, clauseIndex })
  }
  return tokens
}

/** Returns the words of `tokens`, separated by spaces. */
export function joinWords(tokens) {
  return tokens.map(token => token.word).join(' ')
}

/** Returns the word `offset` positions from `tokens[index]`, or '' if that position is outside its clause. */
export function getAdjacentWord(tokens, index, offset) {
  const token = tokens[index + offset]
  return token?.clauseIndex === tokens[index].clauseIndex ? token.word : ''
}

/** Returns the Set of the whitespace-separated words in `text`. */
export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/))
}
