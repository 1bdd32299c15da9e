import MiniSearch from 'minisearch'
import { getIngredientKey } from './ingredientCatalog.js'

const MIN_TYPO_WORD_LENGTH = 4

/** Returns each spelling of `word` with two adjacent letters swapped, a typo that edit distance counts as two. */
const getTranspositions = word =>
  Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  )

/** Returns an index of normalized words that tolerates prefixes, plurals and a typo. */
export function createWordIndex() {
  const miniSearch = new MiniSearch({ idField: 'word', fields: ['word'], tokenize: text => text.split(' ') })
  const searchWords = (terms, options) => miniSearch.search(terms.join(' '), options).map(result => result.id)

  /** Returns the indexed words that `queryWord` stands for. A typo is assumed only if nothing else matches. */
  function findWords(queryWord) {
    const forms = [queryWord, getIngredientKey(queryWord)]
    const words = searchWords(forms, { prefix: term => term === queryWord })
    if (words.length > 0 || queryWord.length < MIN_TYPO_WORD_LENGTH) return words
    return [...searchWords(forms, { fuzzy: 1 }), ...searchWords(getTranspositions(queryWord), { prefix: true })]
  }

  return { addWord: word => miniSearch.add({ word }), removeWord: word => miniSearch.remove({ word }), findWords }
}
