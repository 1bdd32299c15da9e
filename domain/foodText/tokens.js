import { SPELLING_VARIANTS } from '../catalog/spellings.js'
import { memoizeByText } from '../memoizeByText.js'
import { getCatalogIndex } from './catalogIndex.js'

const LETTERS = '[a-zA-Z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff]+'
const CLAUSE_SEPARATORS = '.,;:!?()+—–\n'
/** A ratio ("1:1") and a comparison ("bacon-like") are one token each. */
const TOKEN_PATTERN = new RegExp(`\\d:\\d|${LETTERS}(?:['’]${LETTERS})*(?:-like\\b)?|[&/${CLAUSE_SEPARATORS}]`, 'g')
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g
const SPELLINGS = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([spelling, variants]) => variants.map(variant => [variant, spelling])),
)

/** The first matching ending applies. The regular expressions of pluralize are too slow for a first deck. */
const SINGULAR_ENDINGS = Object.entries({
  ies: 'y',
  ves: 'f',
  oes: 'o',
  ches: 'ch',
  shes: 'sh',
  xes: 'x',
  sses: 'ss',
  uses: 'us',
  zes: 'z',
  ss: 'ss',
  us: 'us',
  his: 'his',
  s: '',
})

function singularizeWord(word) {
  if (!word.endsWith('s') || word.length < 3 || SPELLINGS.has(word)) return word
  const { vocabulary } = getCatalogIndex()
  if (vocabulary.has(word)) return word
  if (vocabulary.has(word.slice(0, -1))) return word.slice(0, -1)
  if (word.endsWith('ies') && vocabulary.has(word.slice(0, -2))) return word.slice(0, -2)
  const [pluralEnding, singularEnding] = SINGULAR_ENDINGS.find(([ending]) => word.endsWith(ending))
  return word.slice(0, -pluralEnding.length) + singularEnding
}

const normalizeWord = memoizeByText(text => {
  if (text === '&') return 'and'
  if (text === '/') return 'or'
  const word = singularizeWord(text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, ''))
  return SPELLINGS.get(word) ?? word
})

/**
 * Splits `source` into `{ text, word, start, end, clauseIndex }` tokens. `text` is the source between the offsets
 * `start` and `end`. `word` is its lowercase singular, without accents and in the catalog's spelling. Tokens share a
 * `clauseIndex` when no punctuation separates them.
 */
export function tokenizeText(source) {
  const tokens = []
  let clauseIndex = 0
  let end = 0
  for (const text of source.match(TOKEN_PATTERN) ?? []) {
    const start = source.indexOf(text, end)
    end = start + text.length
    if (CLAUSE_SEPARATORS.includes(text)) clauseIndex += 1
    else tokens.push({ text, word: normalizeWord(text), start, end, clauseIndex })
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

/** Returns whether the space-separated `words` contain the whole words of `phrase`. */
export function containsPhrase(words, phrase) {
  return words.includes(phrase) && ` ${words} `.includes(` ${phrase} `)
}

/** Returns the Set of the whitespace-separated words in `text`. */
export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/))
}
