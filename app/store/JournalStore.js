import { action, computed, makeObservable } from 'mobx'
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
      addCookLog: action,
      setRating: action,
      setPhotoPath: action,
      deleteCookLog: action,
    })
  }

  /** Newest first. */
  get cookLogs() {
    return sortByNewest(this.#database.cookLogs.records, 'finishedAt')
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

    const newestRated = this.getRecipeCookLogs(cookLog.recipeId).find(other => other.rating > 0)
    this.#database.recipes.updateRecord(cookLog.recipeId, { rating: newestRated?.rating ?? 0 })
  }

  /** A new photo becomes the recipe's cover. When `null` removes the cover, the newest remaining photo replaces it. */
  setPhotoPath(cookLogId, photoPath) {
    const cookLog = this.getCookLog(cookLogId)
    if (!cookLog || cookLog.photoPath === photoPath) return
    this.#database.cookLogs.updateRecord(cookLogId, { photoPath })

    const { recipeId } = cookLog
    if (photoPath) {
      this.#database.recipes.updateRecord(recipeId, { photoPath })
    } else if (this.#recipeStore.getRecipe(recipeId)?.photoPath === cookLog.photoPath) {
      const newestWithPhoto = this.getRecipeCookLogs(recipeId).find(other => other.photoPath)
      this.#database.recipes.updateRecord(recipeId, { photoPath: newestWithPhoto?.photoPath ?? null })
    }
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

  /** Also takes the CookLog's rating and photo off its recipe. */
  deleteCookLog(cookLogId) {
    this.setRating(cookLogId, 0)
    this.setPhotoPath(cookLogId, null)
    this.#database.cookLogs.deleteRecord(cookLogId)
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
}
