import { CATALOG_SECTIONS } from './catalog/index.js'

let catalogIndex = null

function buildCatalogIndex() {
  const foodsByName = new Map()
  for (const [category, entries] of CATALOG_SECTIONS.flatMap(Object.entries)) {
    for (const { names, contains = [], illustration } of entries) {
      for (const synonymList of names.split(',')) {
        const synonyms = synonymList.trim().split(' = ')
        const food = { name: synonyms[0], synonyms, category, contains, illustration }
        for (const synonym of synonyms) foodsByName.set(synonym, food)
      }
    }
  }
  return { foodsByName, vocabulary: new Set([...foodsByName.keys()].join(' ').split(' ')) }
}

/**
 * Returns `foodsByName`, a Map from each catalog name to its food, and `vocabulary`, the Set of words in those names.
 * The index is built on the first call, so that importing the catalog does not delay app start.
 */
export function getCatalogIndex() {
  catalogIndex ??= buildCatalogIndex()
  return catalogIndex
}
