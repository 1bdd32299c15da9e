import { isKeptRecipe } from '../suggestions.js'
import { listPhotoPaths } from './format.js'

/** Returns the counts that the user sees. Rejected and unswiped recipes are in a backup too, but are not counted. */
export function countRecords(records) {
  return {
    recipes: records.recipes.filter(isKeptRecipe).length,
    cookLogs: records.cookLogs.length,
    photos: listPhotoPaths(records).length,
    pantryItems: records.pantryItems.length,
    shoppingItems: records.shoppingItems.length,
  }
}
