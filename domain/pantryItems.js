import { getIngredientCategory, getIngredientKey } from './ingredientCatalog.js'
import { MAX_PANTRY_NAME_LENGTH } from './limits.js'
import { parseProductName } from './shoppingList.js'
import { sortByName } from './sortByName.js'
import { truncateText } from './text.js'

/** A comma between two digits is a decimal separator, as in "milk 1,5%". */
const NAME_SEPARATOR = /(?<!\d),|,(?!\d)|[;\n]/

/** The categories that have a section of their own, followed by the section for all others. */
const PANTRY_SECTIONS = ['produce', 'meat-fish', 'dairy-eggs', 'bakery', 'frozen', 'drinks', 'cupboard']

/** Returns `text` with single spaces and at most MAX_PANTRY_NAME_LENGTH characters. */
export function cleanPantryName(text) {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_PANTRY_NAME_LENGTH)
}

/** Returns an entry, `{ name, source, barcode }`, for each name in typed text such as "6 eggs, rice". */
export function parsePantryEntries(text) {
  const parts = text.split(NAME_SEPARATOR).filter(part => part.trim() !== '')
  return parts.map(part => ({ name: cleanPantryName(parseProductName(part)), source: 'manual', barcode: null }))
}

/** Returns the `entries` whose name, ignoring case and plurals, is neither in `existingItems` nor in an earlier entry. */
export function removeDuplicateEntries(entries, existingItems = []) {
  const seenKeys = new Set(existingItems.map(item => getIngredientKey(item.name)))
  return entries.filter(entry => {
    const key = getIngredientKey(entry.name)
    const isNew = !seenKeys.has(key)
    seenKeys.add(key)
    return isNew
  })
}

function getPantrySection(name) {
  const category = getIngredientCategory(name)
  return PANTRY_SECTIONS.includes(category) ? category : 'cupboard'
}

/** Returns `[{ section, items }]` for the sections that have items, each in alphabetical order. */
export function groupPantryItems(items) {
  const sortedItems = sortByName(items)
  return PANTRY_SECTIONS.map(section => ({
    section,
    items: sortedItems.filter(item => getPantrySection(item.name) === section),
  })).filter(group => group.items.length > 0)
}
