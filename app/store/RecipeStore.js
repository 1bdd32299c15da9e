import { compareShallow, computed, makeObservable } from 'mobx'
import { isExpiredSuggestion } from '../../domain/suggestions.js'
import { createTimestamp, sortByNewest } from '../../domain/time.js'

export class RecipeStore {
  #collection

  constructor({ database }) {
    this.#collection = database.recipes
    // Shallow comparison keeps a swipe from re-rendering the Cookbook.
    makeObservable(this, { savedRecipes: computed({ equals: compareShallow }), likedRecipes: computed })
  }

  get recipes() {
    return this.#collection.records
  }

  get savedRecipes() {
    return this.#getRecipesByStatus('saved')
  }

  get likedRecipes() {
    return this.#getRecipesByStatus('liked')
  }

  getRecipe(recipeId) {
    return this.#collection.getRecord(recipeId)
  }

  setStatus(recipeId, status) {
    this.#collection.updateRecord(recipeId, { status, rejectedAt: status === 'rejected' ? createTimestamp() : null })
  }

  /** Makes a recipe liked unless it is saved, so that it is never purged. */
  keepRecipe(recipeId) {
    if (this.getRecipe(recipeId)?.status !== 'saved') this.setStatus(recipeId, 'liked')
  }

  toggleSaved(recipeId) {
    this.setStatus(recipeId, this.getRecipe(recipeId)?.status === 'saved' ? 'liked' : 'saved')
  }

  purgeExpiredSuggestions() {
    const now = Date.now()
    for (const recipe of this.recipes) {
      if (isExpiredSuggestion(recipe, now)) this.#collection.deleteRecord(recipe.id)
    }
  }

  #getRecipesByStatus(status) {
    const recipes = this.recipes.filter(recipe => recipe.status === status)
    return sortByNewest(recipes, 'createdAt')
  }
}
