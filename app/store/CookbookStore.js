import { action, computed, makeObservable, observableRef } from 'mobx'
import { getRankingReasons } from '../../domain/ranking.js'
import { getRecipePicks } from '../../domain/recipePicks.js'
import { createRecipeSearch, filterRecipes } from '../../domain/recipeSearch.js'
import { hasConflicts } from '../../domain/restrictions.js'
import { isKeptRecipe } from '../../domain/suggestions.js'

const NO_FILTERS = { query: '', mood: null, diets: [] }

/** Searches and filters the saved recipes, and chooses the recipe of "Pick for me". */
export class CookbookStore {
  filters = NO_FILTERS

  #database
  #recipeStore
  #preferencesStore
  #pantryStore
  #moodPickerStore
  #recipeSearch = createRecipeSearch()

  constructor({ database, recipeStore, preferencesStore, pantryStore, moodPickerStore }) {
    this.#database = database
    this.#recipeStore = recipeStore
    this.#preferencesStore = preferencesStore
    this.#pantryStore = pantryStore
    this.#moodPickerStore = moodPickerStore
    makeObservable(this, {
      filters: observableRef,
      matchingRecipes: computed,
      hasPicks: computed,
      updateFilters: action,
      clearFilters: action,
    })
  }

  /** The saved recipes that match `filters`: title matches first, then newest first. */
  get matchingRecipes() {
    const recipes = filterRecipes(this.#recipeStore.savedRecipes, this.filters)
    return this.#recipeSearch.searchRecipes(recipes, this.filters.query)
  }

  /** Whether `findPick` has a recipe to return. It ranks nothing and stops at the first recipe without a conflict. */
  get hasPicks() {
    return this.#recipeStore.recipes.some(
      recipe => isKeptRecipe(recipe) && !hasConflicts(recipe, this.#preferencesStore.preferences),
    )
  }

  /**
   * Returns `{ recipe, reason, moodTag }` for the best saved or liked recipe outside `skippedIds`, or `null`.
   * `moodTag` is `mood` if the recipe has that tag, and otherwise its first tag.
   */
  findPick({ mood, skippedIds = [] }) {
    const { allergies, diets } = this.#preferencesStore.preferences
    const recipeHistory = this.#recipeStore.recipes
    const pantryNames = this.#moodPickerStore.choices.usePantry ? this.#pantryStore.names : []
    const options = { mood, allergies, diets, pantryNames, cookLogs: this.#database.cookLogs.records, now: Date.now() }

    for (const recipe of getRecipePicks(recipeHistory, options)) {
      if (skippedIds.includes(recipe.id)) continue
      // A recipe is not evidence in its own favor.
      const otherRecipes = recipeHistory.filter(other => other !== recipe)
      const reasons = getRankingReasons([recipe], { recipeHistory: otherRecipes, pantryNames })
      const moodTag = recipe.moodTags.includes(mood) ? mood : recipe.moodTags[0]
      return { recipe, reason: reasons.get(recipe.id), moodTag }
    }
    return null
  }

  /** Builds the search index, so that the first query does not wait for it. */
  prepareSearch() {
    this.#recipeSearch.indexRecipes(this.#recipeStore.savedRecipes)
  }

  updateFilters(changes) {
    this.filters = { ...this.filters, ...changes }
  }

  clearFilters() {
    this.filters = NO_FILTERS
  }

  handleErase() {
    this.clearFilters()
    this.#recipeSearch = createRecipeSearch()
  }
}
