import { action, makeObservable, observable, runInAction } from 'mobx'
import { BackupStore } from './BackupStore.js'
import { CookbookStore } from './CookbookStore.js'
import { CookingStore } from './CookingStore.js'
import { DeckStore } from './DeckStore.js'
import { DeviceStore } from './DeviceStore.js'
import { JournalStore } from './JournalStore.js'
import { MoodPickerStore } from './MoodPickerStore.js'
import { MoodSessionStore } from './MoodSessionStore.js'
import { PantryScanStore } from './PantryScanStore.js'
import { PantryStore } from './PantryStore.js'
import { Database } from './persistence/Database.js'
import { NewerFormatError } from './persistence/format.js'
import { PhotoStore } from './PhotoStore.js'
import { PreferencesStore } from './PreferencesStore.js'
import { RecipeEditorStore } from './RecipeEditorStore.js'
import { RecipeImportStore } from './RecipeImportStore.js'
import { RecipeStore } from './RecipeStore.js'
import { ShoppingStore } from './ShoppingStore.js'
import { SnackbarStore } from './SnackbarStore.js'
import { TimerStore } from './TimerStore.js'

/**
 * Constructs the feature stores and runs the operations that involve all of them. A feature store takes what it needs
 * from this object in its constructor, so it can depend only on the stores above it. It may implement:
 *
 * - `handleLaunch()`: called once, after the records are loaded.
 * - `repairReferences()`: called before `handleLaunch`, and after a recipe is edited, deleted or restored.
 * - `handleErase()`: called before all records are deleted. Stops running work and resets unstored state.
 */
export class AppStore {
  /** 'loading', 'ready', 'newer-format' or 'failed'. Screens that write are shown only when it is 'ready'. */
  loadStatus = 'loading'
  /** The number of records that this launch moved to `invalid:` keys, until the user dismisses the notice. */
  invalidRecordCount = 0

  #featureStores = []

  constructor(services) {
    this.services = services
    this.database = new Database(services.storage)

    this.snackbarStore = this.#createStore(SnackbarStore)
    this.deviceStore = this.#createStore(DeviceStore)
    this.preferencesStore = this.#createStore(PreferencesStore)
    this.recipeStore = this.#createStore(RecipeStore)
    this.photoStore = this.#createStore(PhotoStore)
    this.pantryStore = this.#createStore(PantryStore)
    this.moodPickerStore = this.#createStore(MoodPickerStore)
    this.moodSessionStore = this.#createStore(MoodSessionStore)
    this.deckStore = this.#createStore(DeckStore)
    this.shoppingStore = this.#createStore(ShoppingStore)
    this.pantryScanStore = this.#createStore(PantryScanStore)
    this.cookbookStore = this.#createStore(CookbookStore)
    this.recipeEditorStore = this.#createStore(RecipeEditorStore)
    this.journalStore = this.#createStore(JournalStore)
    this.timerStore = this.#createStore(TimerStore)
    this.cookingStore = this.#createStore(CookingStore)
    this.backupStore = this.#createStore(BackupStore)
    this.recipeImportStore = this.#createStore(RecipeImportStore)

    makeObservable(this, {
      loadStatus: observable,
      invalidRecordCount: observable,
      repairReferences: action,
      deleteRecipe: action,
      eraseAllData: action,
      dismissInvalidRecordNotice: action,
    })
  }

  async loadData() {
    try {
      const { invalidRecordCount } = await this.database.loadRecords()
      runInAction(() => {
        this.recipeStore.purgeExpiredSuggestions()
        this.repairReferences()
        this.#featureStores.forEach(store => store.handleLaunch?.())
        this.invalidRecordCount = invalidRecordCount
        this.loadStatus = 'ready'
      })
    } catch (error) {
      runInAction(() => (this.loadStatus = error instanceof NewerFormatError ? 'newer-format' : 'failed'))
    }
  }

  /** An arrow function, so that a feature store can take it in its constructor. */
  repairReferences = () => {
    this.#featureStores.forEach(store => store.repairReferences?.())
  }

  deleteRecipe(recipeId) {
    this.database.recipes.deleteRecord(recipeId)
    this.repairReferences()
  }

  eraseAllData() {
    this.#featureStores.forEach(store => store.handleErase?.())
    this.database.deleteAllRecords()
    this.invalidRecordCount = 0
  }

  dismissInvalidRecordNotice() {
    this.invalidRecordCount = 0
  }

  #createStore(StoreClass) {
    const store = new StoreClass(this)
    this.#featureStores.push(store)
    return store
  }
}
