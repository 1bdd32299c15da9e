import { computed, makeObservable } from 'mobx'
import { createPantryMatcher } from '../../domain/pantryMatching.js'
import { sortByNewest } from '../../domain/time.js'

export class PantryStore {
  #collection

  constructor({ database }) {
    this.#collection = database.pantryItems
    makeObservable(this, { names: computed, hasIngredient: computed })
  }

  /** Newest first. */
  get names() {
    return sortByNewest(this.#collection.records, 'addedAt').map(item => item.name)
  }

  /** A function that returns whether the pantry holds the ingredient with the given name. */
  get hasIngredient() {
    return createPantryMatcher(this.names)
  }
}
