import { action, computed, computedStruct, makeObservable, reaction } from 'mobx'
import {
  getRecipeAdditions,
  getTypedAddition,
  groupItemsByCategory,
  mergeShoppingItems,
} from '../../domain/shoppingList.js'
import { sortByName } from '../../domain/sortByName.js'
import { createTimestamp } from '../../domain/time.js'
import { formatCount } from '../messages/formatting.js'
import { formatShoppingListText } from '../messages/shopping.js'

const DOUBLE_TAP_INTERVAL_MS = 1000
const SHARED_FILE_NAME = 'shopping-list.txt'
const EDITABLE_MERGE_FIELDS = ['name', 'quantity', 'unit', 'category']

function haveSameLayout(items, otherItems) {
  const matchesOtherItem = ({ id, name, category }, index) =>
    id === otherItems[index].id && name === otherItems[index].name && category === otherItems[index].category
  return items.length === otherItems.length && items.every(matchesOtherItem)
}

function groupAndSortItems(items) {
  return groupItemsByCategory(items).map(group => ({ ...group, items: sortByName(group.items) }))
}

export class ShoppingStore {
  #collection
  #services
  #pantryStore
  #preferencesStore
  #recipeStore
  #snackbarStore
  #lastTap = null

  constructor({ database, services, pantryStore, preferencesStore, recipeStore, snackbarStore }) {
    this.#collection = database.shoppingItems
    this.#services = services
    this.#pantryStore = pantryStore
    this.#preferencesStore = preferencesStore
    this.#recipeStore = recipeStore
    this.#snackbarStore = snackbarStore
    makeObservable(this, {
      layoutItems: computed({ equals: haveSameLayout }),
      listRows: computed,
      counts: computedStruct,
      addRecipe: action,
      addTypedItem: action,
      removeItem: action,
      clearChecked: action,
      repairReferences: action,
    })
  }

  get items() {
    return this.#collection.records
  }

  /** `items` as of the last change that can move a row, so that checking an item does not sort the list again. */
  get layoutItems() {
    return this.items
  }

  /** A heading for each aisle, followed by its items. A row holds only an id, and observes its own item. */
  get listRows() {
    return groupAndSortItems(this.layoutItems).flatMap(({ category, items }) => [
      { type: 'heading', id: category },
      ...items.map(({ id }, index) => ({ type: 'item', id, isFirst: index === 0, isLast: index === items.length - 1 })),
    ])
  }

  get counts() {
    return {
      toBuyCount: this.items.filter(item => !item.checked && !item.haveIt).length,
      checkedCount: this.items.filter(item => item.checked).length,
    }
  }

  getItem(itemId) {
    return this.#collection.getRecord(itemId)
  }

  /** Merges the ingredients for `servings` into the list and offers undo. A double tap adds once. */
  addRecipe(recipe, servings) {
    if (this.#detectDoubleTap(`add:${recipe.id}:${servings}`)) return
    const mergedItems = this.#mergeAdditions(getRecipeAdditions(recipe, servings))
    const previousItems = mergedItems.map(item => this.getItem(item.id))
    mergedItems.forEach(item => this.#saveItem(item))

    this.#offerUndo(`${formatCount(mergedItems.length, 'item')} added to your shopping list`, () => {
      this.#lastTap = null
      mergedItems.forEach((item, index) => this.#revertMerge(item, previousItems[index]))
    })
  }

  /**
   * Merges text such as "2 lemons" into the list.
   *
   * @returns The resulting item, or `null` if `text` adds nothing: it is blank, or a listed item without an amount.
   */
  addTypedItem(text) {
    const addition = getTypedAddition(text)
    if (!addition) return null
    const [item] = this.#mergeAdditions([addition])
    if (addition.quantity === null && this.getItem(item.id)) return null
    return this.#saveItem(item)
  }

  setChecked(itemId, checked) {
    this.#collection.updateRecord(itemId, { checked })
  }

  /** A changed `haveIt` becomes an override, which no longer follows the pantry. */
  updateItem(itemId, changes) {
    const item = this.getItem(itemId)
    if (!item) return
    const changedItem = { ...item, ...changes }
    const isHaveItOverridden = item.isHaveItOverridden || changedItem.haveIt !== item.haveIt
    this.#saveItem({ ...changedItem, isHaveItOverridden })
  }

  removeItem(itemId) {
    const item = this.getItem(itemId)
    if (item) this.#deleteItems([item], `Removed ${item.name}`)
  }

  clearChecked() {
    const items = this.items.filter(item => item.checked)
    if (items.length > 0) this.#deleteItems(items, `Cleared ${formatCount(items.length, 'item')}`)
  }

  /** The file stays until the next launch, because the receiving app may read it after the share sheet closes. */
  async shareList() {
    if (this.#detectDoubleTap('share')) return
    const { files, sharing } = this.#services
    const text = formatShoppingListText(groupAndSortItems(this.items), this.#preferencesStore.getAmountOptions())
    try {
      const uri = files.createTemporaryFile(SHARED_FILE_NAME)
      files.appendToFile(uri, text)
      await sharing.shareFile(uri, { mimeType: 'text/plain', title: 'Shopping list' })
    } catch {
      this.#snackbarStore.showMessage('The list could not be shared. Try again.')
    }
  }

  handleLaunch() {
    reaction(
      () => this.#pantryStore.hasIngredient,
      () => this.repairReferences(),
    )
  }

  /** Updates the fields that depend on other records. It keeps `updatedAt`, since the user did not edit the item. */
  repairReferences() {
    for (const item of this.items) {
      const recipeId = this.#recipeStore.getRecipe(item.recipeId) ? item.recipeId : null
      const haveIt = this.#resolveHaveIt(item)
      if (recipeId !== item.recipeId || haveIt !== item.haveIt) {
        this.#collection.putRecord({ ...item, recipeId, haveIt })
      }
    }
  }

  /** Records a tap on the control `tapKey`, and returns whether it repeats the previous one. */
  #detectDoubleTap(tapKey) {
    const time = Date.now()
    if (this.#lastTap?.tapKey === tapKey && Math.abs(time - this.#lastTap.time) < DOUBLE_TAP_INTERVAL_MS) return true
    this.#lastTap = { tapKey, time }
    return false
  }

  #resolveHaveIt(item) {
    return item.isHaveItOverridden ? item.haveIt : this.#pantryStore.hasIngredient(item.name)
  }

  #saveItem(item) {
    return this.#collection.saveRecord({ ...item, haveIt: this.#resolveHaveIt(item) })
  }

  #mergeAdditions(additions) {
    const { createId } = this.#services
    return mergeShoppingItems(this.items, additions, { createId, timestamp: createTimestamp() })
  }

  /** `previousItem` is `undefined` if the merge created the row. A row that was edited since is left as it is. */
  #revertMerge(mergedItem, previousItem) {
    const item = this.getItem(mergedItem.id)
    if (!item || EDITABLE_MERGE_FIELDS.some(field => item[field] !== mergedItem[field])) return
    const { checked, haveIt, isHaveItOverridden } = item
    if (previousItem) this.#saveItem({ ...previousItem, checked, haveIt, isHaveItOverridden })
    else this.#collection.deleteRecord(item.id)
  }

  #deleteItems(items, message) {
    items.forEach(item => this.#collection.deleteRecord(item.id))
    this.#offerUndo(message, () => items.forEach(item => this.#saveItem(item)))
  }

  #offerUndo(message, revertChange) {
    const onPress = action(() => {
      revertChange()
      // The recipe of a restored item may have been deleted in the meantime.
      this.repairReferences()
    })
    this.#snackbarStore.showMessage(message, { label: 'Undo', onPress })
  }
}
