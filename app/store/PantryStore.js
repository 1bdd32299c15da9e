import { action, computed, makeObservable } from 'mobx'
import { groupPantryItems, parsePantryEntries, removeDuplicateEntries } from '../../domain/pantryItems.js'
import { createPantryMatcher } from '../../domain/pantryMatching.js'
import { createTimestamp, sortByNewest } from '../../domain/time.js'

export class PantryStore {
  #collection
  #createId
  #snackbarStore

  constructor({ database, services, snackbarStore }) {
    this.#collection = database.pantryItems
    this.#createId = services.createId
    this.#snackbarStore = snackbarStore
    makeObservable(this, {
      names: computed,
      hasIngredient: computed,
      groups: computed,
      addEntries: action,
      removeItem: action,
    })
  }

  /** Newest first. */
  get names() {
    return sortByNewest(this.#collection.records, 'addedAt').map(item => item.name)
  }

  /** A function that returns whether the pantry holds the ingredient with the given name. */
  get hasIngredient() {
    return createPantryMatcher(this.names)
  }

  get groups() {
    return groupPantryItems(this.#collection.records)
  }

  /** Stores those of `entries`, each `{ name, source, barcode }`, that the pantry lacks. Returns the new records. */
  addEntries(entries) {
    const addedAt = createTimestamp()
    return removeDuplicateEntries(entries, this.#collection.records).map(entry =>
      this.#collection.saveRecord({ ...entry, id: this.#createId(), addedAt }),
    )
  }

  /** Like `addEntries`, for names separated by commas. */
  addTypedItems(text) {
    return this.addEntries(parsePantryEntries(text))
  }

  removeItem(itemId) {
    const item = this.#collection.getRecord(itemId)
    if (!item) return
    this.#collection.deleteRecord(itemId)
    this.#snackbarStore.showMessage(`Removed ${item.name}`, { label: 'Undo', onPress: () => this.#restoreItem(item) })
  }

  /** Does nothing if the name of `item` was added again in the meantime. */
  #restoreItem(item) {
    if (removeDuplicateEntries([item], this.#collection.records).length > 0) this.#collection.saveRecord(item)
  }
}
