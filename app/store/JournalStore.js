import { action, compareShallow, computed, makeObservable } from 'mobx'
import { createTimestamp, sortByNewest } from '../../domain/time.js'
import { JournalCalendarStore } from './JournalCalendarStore.js'

/** The CookLogs, and the rating and cover photo that they give their recipes. */
export class JournalStore {
  #database
  #services
  #photoStore
  #recipeStore

  constructor({ database, services, photoStore, recipeStore }) {
    this.#database = database
    this.#services = services
    this.#photoStore = photoStore
    this.#recipeStore = recipeStore
    this.calendar = new JournalCalendarStore({ journalStore: this, recipeStore })
    makeObservable(this, {
      cookLogs: computed,
      // Shallow comparison keeps an edit of a note from re-rendering every cover.
      newestPhotoPathsByRecipeId: computed({ equals: compareShallow }),
      addCookLog: action,
      setRating: action,
      deleteCookLog: action,
    })
  }

  /** Newest first. */
  get cookLogs() {
    return sortByNewest(this.#database.cookLogs.records, 'finishedAt')
  }

  get newestPhotoPathsByRecipeId() {
    const photoPaths = new Map()
    for (const { recipeId, photoPath } of this.cookLogs) {
      if (photoPath && !photoPaths.has(recipeId)) photoPaths.set(recipeId, photoPath)
    }
    return photoPaths
  }

  /** Returns the URI of the recipe's newest CookLog photo, or else of its own photo, or `null`. Needs an `observer`. */
  getCoverUri(recipe) {
    return this.#photoStore.getPhotoUri(this.newestPhotoPathsByRecipeId.get(recipe.id) ?? recipe.photoPath)
  }

  getCookLog(cookLogId) {
    return this.#database.cookLogs.getRecord(cookLogId)
  }

  getRecipeCookLogs(recipeId) {
    return this.cookLogs.filter(cookLog => cookLog.recipeId === recipeId)
  }

  getCookLogsWithNotes(recipeId) {
    return this.getRecipeCookLogs(recipeId).filter(cookLog => cookLog.note.trim() !== '')
  }

  addCookLog({ recipe, servings, mood, startedAt }) {
    this.calendar.clearSelection()
    return this.#database.cookLogs.saveRecord({
      id: this.#services.createId(),
      recipeId: recipe.id,
      recipeTitle: recipe.title,
      mood,
      servings,
      rating: 0,
      note: '',
      photoPath: null,
      startedAt,
      finishedAt: createTimestamp(),
    })
  }

  setNote(cookLogId, note) {
    this.#database.cookLogs.updateRecord(cookLogId, { note })
  }

  setMood(cookLogId, mood) {
    this.#database.cookLogs.updateRecord(cookLogId, { mood })
  }

  /** A `rating` of 0 clears it. The recipe takes the rating of its newest rated CookLog. */
  setRating(cookLogId, rating) {
    const cookLog = this.getCookLog(cookLogId)
    if (!cookLog || cookLog.rating === rating) return
    this.#database.cookLogs.updateRecord(cookLogId, { rating })
    this.#database.recipes.updateRecord(cookLog.recipeId, { rating: this.#getNewestRating(cookLog.recipeId) })
  }

  setPhotoPath(cookLogId, photoPath) {
    this.#database.cookLogs.updateRecord(cookLogId, { photoPath })
  }

  /** Opens the picker for `source`, 'camera' or 'library', and stores its photo. Rejects if either step fails. */
  async attachPhoto(cookLogId, source) {
    const { files, imagePicker } = this.#services
    const pickedUri = await imagePicker.pickPhoto(source)
    if (!pickedUri) return
    try {
      const photoPath = await this.#photoStore.savePhoto(pickedUri)
      if (!photoPath) return
      if (this.getCookLog(cookLogId)) this.setPhotoPath(cookLogId, photoPath)
      else files.deleteDocument(photoPath)
    } finally {
      // The picker's file still has its EXIF data, which can include the location.
      files.deleteFile(pickedUri)
    }
  }

  /** Adds the CookLog's recipe to the cookbook or takes it out. */
  setRecipeSaved(cookLogId, isSaved) {
    const recipe = this.#recipeStore.getRecipe(this.getCookLog(cookLogId)?.recipeId)
    if (recipe && (recipe.status === 'saved') !== isSaved) this.#recipeStore.toggleSaved(recipe.id)
  }

  /** The recipe takes the rating of its newest remaining rated CookLog, and keeps its rating if there is none. */
  deleteCookLog(cookLogId) {
    const cookLog = this.getCookLog(cookLogId)
    if (!cookLog) return
    this.#database.cookLogs.deleteRecord(cookLogId)

    const rating = this.#getNewestRating(cookLog.recipeId)
    if (cookLog.rating > 0 && rating > 0) this.#database.recipes.updateRecord(cookLog.recipeId, { rating })
  }

  repairReferences() {
    const { cookLogs, recipes } = this.#database
    for (const cookLog of cookLogs.records) {
      if (cookLog.recipeId && !recipes.getRecord(cookLog.recipeId)) cookLogs.putRecord({ ...cookLog, recipeId: null })
    }
  }

  handleErase() {
    this.calendar.clearSelection()
  }

  /** Returns 0 if no CookLog of the recipe is rated. */
  #getNewestRating(recipeId) {
    return this.getRecipeCookLogs(recipeId).find(cookLog => cookLog.rating > 0)?.rating ?? 0
  }
}
