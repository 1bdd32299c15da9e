import { getIngredientKey } from '../ingredientCatalog.js'
import { listPhotoPaths } from './format.js'
import { mergePreferences } from './mergePreferences.js'

const indexById = records => new Map(records.map(record => [record.id, record]))

const applyWrites = (records, writtenRecords) => [...indexById([...records, ...writtenRecords]).values()]

function selectNewerRecords(localRecords, backupRecords) {
  const localById = indexById(localRecords)
  return backupRecords.filter(
    ({ id, updatedAt }) => !localById.has(id) || Date.parse(updatedAt) > Date.parse(localById.get(id).updatedAt),
  )
}

/** Leaves out an item whose name belongs to another item on the phone. */
function selectPantryItems(localItems, backupItems) {
  const getNameKey = ({ name }) => getIngredientKey(name) || name
  const localIdsByKey = new Map(localItems.map(item => [getNameKey(item), item.id]))
  const items = selectNewerRecords(localItems, backupItems).filter(
    item => (localIdsByKey.get(getNameKey(item)) ?? item.id) === item.id,
  )
  // A renamed item frees its former name for an item that was left out.
  return items.length === 0 ? [] : [...items, ...selectPantryItems(applyWrites(localItems, items), backupItems)]
}

/**
 * Returns what a restore must write. It changes neither argument, and applying its result twice changes nothing.
 *
 * A backup record is written if the phone lacks its id or has an older `updatedAt`. No record is deleted. A `recipeId`
 * that neither side has becomes `null`. A backup holds no MoodSession, so a recipe keeps the phone's `sessionId`, or
 * gets `null`. Allergies and diets are the union of both sides.
 *
 * @param local The phone's `{ preferences, recipes, cookLogs, pantryItems, shoppingItems }`, with recipes of every
 *   status. Before onboarding, `preferences` is `DEFAULT_PREFERENCES`.
 * @param backup The `records` from `readBackup`.
 * @returns `{ preferences, recipes, cookLogs, pantryItems, shoppingItems, photoPaths, obsoletePhotoPaths }`.
 *   `preferences` is `null` if unchanged. Copy `photoPaths` out of the backup before writing the records, and delete
 *   `obsoletePhotoPaths`, which only replaced records referred to, afterwards.
 */
export function mergeBackup(local, backup) {
  const localRecipesById = indexById(local.recipes)
  const recipeIds = new Set([...local.recipes, ...backup.recipes].map(recipe => recipe.id))
  const keepLocalSession = recipe => ({ ...recipe, sessionId: localRecipesById.get(recipe.id)?.sessionId ?? null })
  const clearDanglingRecipeId = record => (recipeIds.has(record.recipeId) ? record : { ...record, recipeId: null })

  const recipes = selectNewerRecords(local.recipes, backup.recipes).map(keepLocalSession)
  const cookLogs = selectNewerRecords(local.cookLogs, backup.cookLogs).map(clearDanglingRecipeId)
  const usedPhotoPaths = new Set(
    listPhotoPaths({ recipes: applyWrites(local.recipes, recipes), cookLogs: applyWrites(local.cookLogs, cookLogs) }),
  )
  return {
    preferences: mergePreferences(local.preferences, backup.preferences),
    recipes,
    cookLogs,
    pantryItems: selectPantryItems(local.pantryItems, backup.pantryItems),
    shoppingItems: selectNewerRecords(local.shoppingItems, backup.shoppingItems).map(clearDanglingRecipeId),
    photoPaths: listPhotoPaths({ recipes, cookLogs }),
    obsoletePhotoPaths: listPhotoPaths(local).filter(photoPath => !usedPhotoPaths.has(photoPath)),
  }
}
