import { getIngredientKey } from '../ingredientCatalog.js'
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

/** Returns the phone's CookLogs that lost their `recipeId` to a deletion which the restore undoes, linked again. */
function relinkCookLogs(localCookLogs, backupCookLogs, recipeIds) {
  const backupById = indexById(backupCookLogs)
  return localCookLogs
    .filter(({ id, recipeId }) => recipeId === null && recipeIds.has(backupById.get(id)?.recipeId))
    .map(cookLog => ({ ...cookLog, recipeId: backupById.get(cookLog.id).recipeId }))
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
 * @returns `{ preferences, recipes, cookLogs, pantryItems, shoppingItems }`. `preferences` is `null` if unchanged.
 */
export function mergeBackup(local, backup) {
  const localRecipesById = indexById(local.recipes)
  const recipeIds = new Set([...local.recipes, ...backup.recipes].map(recipe => recipe.id))
  const keepLocalSession = recipe => ({ ...recipe, sessionId: localRecipesById.get(recipe.id)?.sessionId ?? null })
  const clearDanglingRecipeId = record => (recipeIds.has(record.recipeId) ? record : { ...record, recipeId: null })

  const newerCookLogs = selectNewerRecords(local.cookLogs, backup.cookLogs).map(clearDanglingRecipeId)
  const relinkedCookLogs = relinkCookLogs(local.cookLogs, backup.cookLogs, recipeIds)
  return {
    preferences: mergePreferences(local.preferences, backup.preferences),
    recipes: selectNewerRecords(local.recipes, backup.recipes).map(keepLocalSession),
    cookLogs: applyWrites(relinkedCookLogs, newerCookLogs),
    pantryItems: selectPantryItems(local.pantryItems, backup.pantryItems),
    shoppingItems: selectNewerRecords(local.shoppingItems, backup.shoppingItems).map(clearDanglingRecipeId),
  }
}
