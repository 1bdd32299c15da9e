import { action, compareStructural, computed, makeObservable, observable, observableRef } from 'mobx'
import { applyDraft, findDietTagConflicts } from '../../domain/recipeDraft/applyDraft.js'
import { createDraft, getDraftContent } from '../../domain/recipeDraft/createDraft.js'
import {
  addRequiredRows,
  createBlankRow,
  createIngredientRows,
  getRowListName,
  removeBlankRows,
} from '../../domain/recipeDraft/rows.js'
import { validateDraft, validatePastedText } from '../../domain/recipeDraft/validateDraft.js'
import { parseIngredientList } from '../../domain/recipeText.js'
import { NEW_RECIPE_DRAFT_ID } from '../../domain/schemas/recipeDraft.js'
import { createTimestamp } from '../../domain/time.js'
import { formatSavedMessage, ROW_KIND_LABELS } from '../messages/recipeEditor.js'

const insertItem = (items, index, item) => [...items.slice(0, index), item, ...items.slice(index)]

/** The state of one open Recipe Editor. Each change is stored as a draft, and the recipe is written only on save. */
export class RecipeForm {
  draft = null
  /** The text of the "Paste a list" sheet, until it is added to `draft`. */
  pendingListText = ''
  hasSubmitted = false
  /** The id of the recipe once it is saved. */
  savedRecipeId = null

  #database
  #services
  #snackbarStore
  #repairReferences
  #unchangedDraft
  #undoMessage = null

  /** Without `recipeId` the form creates a recipe. It continues from the stored draft if there is one. */
  constructor({ database, services, snackbarStore, repairReferences }, recipeId) {
    this.#database = database
    this.#services = services
    this.#snackbarStore = snackbarStore
    this.#repairReferences = repairReferences
    this.#unchangedDraft = createDraft(database.recipes.getRecord(recipeId), services.createId)
    this.draft = database.recipeDrafts.getRecord(this.#unchangedDraft.id) ?? this.#unchangedDraft
    this.isNewRecipe = this.draft.id === NEW_RECIPE_DRAFT_ID
    makeObservable(this, {
      draft: observableRef,
      pendingListText: observable,
      hasSubmitted: observable,
      savedRecipeId: observable,
      hasChanges: computed,
      hasPendingList: computed,
      // Structural comparison keeps a keystroke from re-rendering every row.
      errors: computed({ equals: compareStructural }),
      dietTagConflicts: computed,
      updateDraft: action,
      setPendingListText: action,
      saveRecipe: action,
      discardChanges: action,
    })
  }

  get hasChanges() {
    if (this.savedRecipeId) return false
    return !compareStructural(getDraftContent(this.draft), getDraftContent(this.#unchangedDraft))
  }

  get hasPendingList() {
    return !this.savedRecipeId && this.pendingListText.trim() !== ''
  }

  /** The result of `validateDraft`. Empty until the first attempt to save. */
  get errors() {
    return this.hasSubmitted ? validateDraft(this.draft) : []
  }

  get dietTagConflicts() {
    return findDietTagConflicts(this.draft)
  }

  getErrorCode(field, rowId = null) {
    return this.errors.find(error => error.field === field && error.rowId === rowId)?.code
  }

  updateDraft(changes) {
    // A field can report one more change while the screen closes, such as an autocorrection.
    if (this.savedRecipeId) return
    this.draft = addRequiredRows({ ...this.draft, ...changes }, this.#services.createId)
    if (this.hasChanges) this.#database.recipeDrafts.saveRecord(this.draft)
    else this.#database.recipeDrafts.deleteRecord(this.draft.id)
  }

  /** Returns `{ index, isFirst, isLast }` of `row` within its list. */
  getRowPosition(row) {
    const rows = this.draft[getRowListName(row.kind)]
    const index = rows.findIndex(({ id }) => id === row.id)
    return { index, isFirst: index === 0, isLast: index === rows.length - 1 }
  }

  /** Inserts a blank row at `index`, by default at the end, and returns it. */
  addRow(kind, index) {
    const row = createBlankRow(kind, this.#services.createId())
    this.#updateRows(kind, rows => insertItem(rows, index ?? rows.length, row))
    return row
  }

  updateRow({ id, kind }, changes) {
    this.#updateRows(kind, rows => rows.map(row => (row.id === id ? { ...row, ...changes } : row)))
  }

  /** `offset` is -1 for up and 1 for down. */
  moveRow(row, offset) {
    const { index } = this.getRowPosition(row)
    this.#updateRows(row.kind, rows => {
      const otherRows = rows.filter(({ id }) => id !== row.id)
      return insertItem(otherRows, Math.max(index + offset, 0), rows[index])
    })
  }

  removeRow(row) {
    const { index } = this.getRowPosition(row)
    this.#updateRows(row.kind, rows => rows.filter(({ id }) => id !== row.id))
    this.#snackbarStore.showMessage(`${ROW_KIND_LABELS[row.kind]} removed.`, {
      label: 'Undo',
      onPress: () => this.#restoreRow(row, index),
    })
    this.#undoMessage = this.#snackbarStore.message
  }

  setPendingListText(text) {
    this.pendingListText = text
  }

  /** Appends the ingredients in `text`, in place of any blank rows. Returns an error code, or `null` on success. */
  pasteIngredients(text) {
    const errorCode = validatePastedText(text)
    if (errorCode) return errorCode
    const pastedRows = createIngredientRows(parseIngredientList(text), this.#services.createId)
    if (pastedRows.length === 0) return 'ingredientsMissing'
    this.#updateRows('ingredient', rows => [...removeBlankRows(rows), ...pastedRows])
    return null
  }

  /** Returns whether the draft was valid. If not, the recipe is not written and `errors` holds the reasons. */
  saveRecipe() {
    if (this.savedRecipeId) return true
    this.hasSubmitted = true
    if (this.errors.length > 0) return false

    const { recipes, recipeDrafts } = this.#database
    const options = { createId: this.#services.createId, timestamp: createTimestamp() }
    this.savedRecipeId = recipes.saveRecord(applyDraft(this.draft, recipes.getRecord(this.draft.id), options)).id
    recipeDrafts.deleteRecord(this.draft.id)
    this.#repairReferences()
    this.#snackbarStore.showMessage(formatSavedMessage(this.dietTagConflicts))
    return true
  }

  discardChanges() {
    this.hasSubmitted = false
    this.pendingListText = ''
    this.updateDraft(this.#unchangedDraft)
    // "Undo" would bring the draft back.
    if (this.#snackbarStore.message === this.#undoMessage) this.#snackbarStore.dismissMessage()
  }

  #restoreRow(row, index) {
    const isPresent = this.getRowPosition(row).index >= 0
    if (!isPresent) this.#updateRows(row.kind, rows => insertItem(rows, index, row))
  }

  #updateRows(kind, getNewRows) {
    const listName = getRowListName(kind)
    this.updateDraft({ [listName]: getNewRows(this.draft[listName]) })
  }
}
