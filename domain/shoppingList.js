import pluralize from 'pluralize'
import { CATEGORIES } from './enums.js'
import { restoreThirds } from './fractions.js'
import { getIngredientCategory, getIngredientKey } from './ingredientCatalog.js'
import { splitTrailingUnit } from './ingredientLine/name.js'
import { parseIngredientLine } from './ingredientParser.js'
import { memoizeByText } from './memoizeByText.js'
import { findUnit, isMetricUnit, normalizeUnit } from './units.js'

pluralize.addPluralRule(/(chill?i)$/i, '$1es')

/** In "leg of lamb" and "eggs (large)", the last word is not the noun that takes the plural. */
const NAME_WITH_QUALIFIER = / (?:of|in|on|with|for|or|and) |[,(]|[^a-z]$/i

/** "garlic cloves" and "Garlic" have the same key. */
const getFoodKey = memoizeByText(name => getIngredientKey(splitTrailingUnit(name).name))

const getUnitKey = item => normalizeUnit(item.unit).toLowerCase() || splitTrailingUnit(item.name).unit

const haveSameUnit = (item, addition) => getUnitKey(item) === getUnitKey(addition)

/** Returns whether `addition` can join the row `item`. A checked row is already bought, and takes nothing. */
function canMergeItems(item, addition) {
  if (item.checked || getFoodKey(item.name) !== getFoodKey(addition.name)) return false
  return item.quantity === null || addition.quantity === null || haveSameUnit(item, addition)
}

function getCountedName({ name, unit }, quantity) {
  return unit === '' && quantity > 1 && !NAME_WITH_QUALIFIER.test(name) ? pluralize.plural(name) : name
}

/** Returns the `name`, `quantity` and `unit` of the merged row. "To taste" plus a number keeps the number. */
function sumAmounts(item, addition) {
  if (item.quantity === null || addition.quantity === null) {
    const { name, quantity, unit } = addition.quantity === null ? item : addition
    return { name, quantity, unit }
  }
  const quantity = item.quantity + addition.quantity
  return { name: getCountedName(item, quantity), quantity, unit: item.unit }
}

function mergeItem(item, addition, timestamp) {
  return {
    ...item,
    ...sumAmounts(item, addition),
    isScaled: item.isScaled || addition.isScaled,
    category: item.category === 'other' ? addition.category : item.category,
    recipeId: item.recipeId ?? addition.recipeId,
    sourceRecipeTitles: [...new Set([...item.sourceRecipeTitles, addition.recipeTitle])].filter(Boolean),
    updatedAt: timestamp,
  }
}

function createItem({ name, quantity, unit, isScaled, category, recipeId, recipeTitle }, id, timestamp) {
  return {
    id,
    name,
    quantity,
    unit,
    isScaled,
    category,
    recipeId,
    sourceRecipeTitles: recipeTitle ? [recipeTitle] : [],
    checked: false,
    haveIt: false,
    isHaveItOverridden: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  }
}

/** Returns a Map from each of `foodKeys` to the items of that food, by id. */
function indexItemsByFood(items, foodKeys) {
  const itemsByFood = new Map(foodKeys.map(foodKey => [foodKey, new Map()]))
  const keyPrefixes = new Set(foodKeys.map(foodKey => foodKey.slice(0, 2)))
  for (const item of items) {
    // Computing 500 uncached keys takes a whole frame, and the first two letters rule out most names.
    const namePrefix = item.name.slice(0, 2).toLowerCase()
    if (/^[a-z]{2}$/.test(namePrefix) && !keyPrefixes.has(namePrefix)) continue
    itemsByFood.get(getFoodKey(item.name))?.set(item.id, item)
  }
  return itemsByFood
}

/**
 * Merges `additions` into `existingItems` and into each other, without modifying either.
 *
 * @param additions Each is `{ name, quantity, unit, category, recipeId, recipeTitle }`, and optionally `isScaled`.
 * @param options.createId Returns a new unique id.
 * @param options.timestamp The current time as an ISO string.
 * @returns Only the ShoppingItem records that were created or changed.
 */
export function mergeShoppingItems(existingItems, additions, { createId, timestamp }) {
  const foodKeys = additions.map(addition => getFoodKey(addition.name))
  const itemsByFood = indexItemsByFood(existingItems, foodKeys)
  const changedItemsById = new Map()

  for (const fields of additions) {
    const addition = { isScaled: false, ...fields, unit: normalizeUnit(fields.unit) }
    const itemsById = itemsByFood.get(getFoodKey(addition.name))
    const candidates = [...itemsById.values()].filter(item => canMergeItems(item, addition))
    const target = candidates.find(item => haveSameUnit(item, addition)) ?? candidates[0]
    const item = target ? mergeItem(target, addition, timestamp) : createItem(addition, createId(), timestamp)
    itemsById.set(item.id, item)
    changedItemsById.set(item.id, item)
  }
  return [...changedItemsById.values()]
}

/** A range counts as its upper bound, and "bunch of parsley" as one bunch. */
function getQuantityToBuy({ quantity, maxQuantity, unit }) {
  if (quantity === null) return findUnit(unit)?.kind === 'count' ? 1 : null
  const upperBound = maxQuantity ?? quantity
  return isMetricUnit(unit) ? upperBound : restoreThirds(upperBound)
}

/** Returns the additions for cooking `recipe` at `servings`. Their quantities are not rounded. */
export function getRecipeAdditions(recipe, servings) {
  return recipe.ingredients.map(ingredient => {
    const baseQuantity = getQuantityToBuy(ingredient)
    const quantity = baseQuantity && (baseQuantity * servings) / recipe.baseServings
    return {
      name: baseQuantity > 1 ? ingredient.name : getCountedName(ingredient, quantity),
      quantity,
      unit: ingredient.unit,
      isScaled: quantity !== null && servings !== recipe.baseServings,
      category: ingredient.category === 'other' ? getIngredientCategory(ingredient.name) : ingredient.category,
      recipeId: recipe.id,
      recipeTitle: recipe.title,
    }
  })
}

/** A ShoppingItem has no note, so its name keeps all of `text` except the amount. */
function parseTypedItem(text) {
  const { name, note, quantity, maxQuantity, unit } = parseIngredientLine(text)
  if (quantity === null) return { name: text, quantity, unit: '' }

  const nameWithNote = text.includes(`${note} ${name}`) ? `${note} ${name}` : `${name}, ${note}`
  return { name: note ? nameWithNote : name, quantity: maxQuantity ?? quantity, unit }
}

const getProductName = ({ name, unit }) => (unit === 'can' || unit === 'tin' ? `canned ${name}` : name)

/** Returns non-blank `text` without its amount: "eggs" for "6 eggs", and "canned tomatoes" for "2 cans tomatoes". */
export function parseProductName(text) {
  return getProductName(parseTypedItem(text.trim()))
}

/** Returns the addition for typed text such as "2 lemons", or `null` for blank text. */
export function getTypedAddition(text) {
  if (text.trim() === '') return null

  const item = parseTypedItem(text.trim())
  return { ...item, category: getIngredientCategory(getProductName(item)), recipeId: null, recipeTitle: null }
}

/** Returns `[{ category, items }]` for the categories that have items, in aisle order. */
export function groupItemsByCategory(items) {
  const groups = CATEGORIES.map(category => ({ category, items: items.filter(item => item.category === category) }))
  return groups.filter(group => group.items.length > 0)
}
