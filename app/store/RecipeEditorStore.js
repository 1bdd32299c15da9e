import { computed, makeObservable } from 'mobx'
import { createDraft } from '../../domain/recipeDraft/createDraft.js'
import { parseRecipeText } from '../../domain/recipeText.js'
import { NEW_RECIPE_DRAFT_ID } from '../../domain/schemas/recipeDraft.js'
import { sortByNewest } from '../../domain/time.js'
import { RecipeForm } from './RecipeForm.js'

/** Keeps the unsaved drafts: at most one for each recipe, and one for a new recipe. */
export class RecipeEditorStore {
  #database
  #formDependencies

  constructor({ database, services, snackbarStore, repairReferences }) {
    this.#database = database
    this.#formDependencies = { database, services, snackbarStore, repairReferences }
    makeObservable(this, { latestDraft: computed })
  }

  /** The draft that changed last, or `undefined`. */
  get latestDraft() {
    return sortByNewest(this.#database.recipeDrafts.records, 'updatedAt')[0]
  }

  get newRecipeDraft() {
    return this.#database.recipeDrafts.getRecord(NEW_RECIPE_DRAFT_ID)
  }

  createForm(recipeId) {
    return new RecipeForm(this.#formDependencies, recipeId)
  }

  /** Replaces `newRecipeDraft` with the recipe in `text`, which must pass `validatePastedText`. */
  pasteRecipe(text) {
    const recipeFields = { ...parseRecipeText(text), illustration: null }
    this.#database.recipeDrafts.saveRecord(createDraft(recipeFields, this.#formDependencies.services.createId))
  }

  repairReferences() {
    const { recipeDrafts, recipes } = this.#database
    for (const { id } of recipeDrafts.records) {
      if (id !== NEW_RECIPE_DRAFT_ID && !recipes.getRecord(id)) recipeDrafts.deleteRecord(id)
    }
  }
}
