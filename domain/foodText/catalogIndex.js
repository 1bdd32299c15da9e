import { CATALOG_SECTIONS } from '../catalog/index.js'

let catalogIndex = null

/** Returns the items of the comma-separated `list`. */
export function splitList(list) {
  return list ? list.split(/,\s+/) : []
}

function buildCatalogIndex() {
  const foodsByName = new Map()
  for (const [category, entries] of CATALOG_SECTIONS.flatMap(section => Object.entries(section))) {
    for (const { names, contains = [], illustration, kind } of entries) {
      for (const synonymList of splitList(names)) {
        const synonyms = synonymList.includes('=') ? synonymList.split(' = ') : [synonymList]
        const food = { name: synonyms[0], synonyms, category, contains, illustration, kind }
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

/** Returns the `{ name, synonyms, category, contains, illustration, kind }` that has the catalog name `name`. */
export function getFood(name) {
  return getCatalogIndex().foodsByName.get(name)
}
