import { action, makeObservable, observable, observableRef, runInAction } from 'mobx'
import { parseRecipeFile } from '../../../domain/recipeImport.js'
import { DEVICE_FAILURE_CODES, getFailureCode } from './failureCodes.js'
import { readPickedFile } from './readPickedFile.js'
import { yieldToEventLoop } from './yieldToEventLoop.js'

// Observers scan the whole collection after each batch. Batches that grow with it keep the total work linear.
const MIN_BATCH_SIZE = 25
const BATCH_SHARE_OF_COLLECTION = 0.25

/** One import, from the document picker to its summary. */
export class RecipeImportJob {
  /** 'picking', 'importing' or 'finished', or 'idle' after the user closes the picker. */
  status = 'picking'
  progress = { completedCount: 0, entryCount: 0, title: '' }

  /** Not observable: it is complete when `status` becomes 'finished'. */
  summary = {
    fileName: '',
    importedCount: 0,
    duplicateCount: 0,
    /** Each is `{ title, skipReason }`. */
    skippedEntries: [],
    /** Each is `{ recipeId, title, baseServings, yieldNotice }`. */
    yieldNotices: [],
    /** Each is the `{ recipeId, title }` of a recipe that was imported without its photo. */
    photoFailures: [],
    isCancelled: false,
    /** Why the file was refused, at its start or partway. */
    failureCode: null,
  }

  #collection
  #services
  #photoStore
  #pendingRecipesById = new Map()
  #batchSize = MIN_BATCH_SIZE
  #isCancelRequested = false
  #isDiscarded = false

  constructor({ database, services, photoStore }) {
    this.#collection = database.recipes
    this.#services = services
    this.#photoStore = photoStore
    makeObservable(this, { status: observable, progress: observableRef, setStatus: action })
  }

  /** Whether the file was refused before its first entry, so that there is nothing to summarize. */
  get isRefused() {
    return this.status === 'finished' && this.summary.failureCode !== null && this.progress.completedCount === 0
  }

  setStatus(status) {
    this.status = status
  }

  async runImport() {
    try {
      const file = await this.#services.documentPicker.pickFile()
      if (!file) return this.setStatus('idle')
      this.summary.fileName = file.name
      this.setStatus('importing')
      await this.#importEntries(parseRecipeFile(file.name, await readPickedFile(this.#services.files, file)))
    } catch (error) {
      this.summary.failureCode = getFailureCode(error, DEVICE_FAILURE_CODES.readFailed)
    }
    this.#storePendingRecipes()
    this.setStatus('finished')
  }

  /** Stops before the next entry, and keeps the recipes so far. */
  cancelImport() {
    this.#isCancelRequested = true
  }

  /** Stops, and stores nothing more. */
  discardImport() {
    this.cancelImport()
    this.#isDiscarded = true
  }

  async #importEntries(entries) {
    for (const entry of entries) {
      await yieldToEventLoop()
      if (this.#isCancelRequested) {
        this.summary.isCancelled = true
        return
      }
      const { recipe, title = recipe.title, skipReason, entryIndex, entryCount } = entry
      if (skipReason) this.summary.skippedEntries.push({ title, skipReason })
      else if (this.#hasRecipe(recipe.id)) this.summary.duplicateCount += 1
      else await this.#addRecipe(entry)
      runInAction(() => (this.progress = { completedCount: entryIndex + 1, entryCount, title }))
    }
  }

  #hasRecipe(recipeId) {
    return this.#pendingRecipesById.has(recipeId) || Boolean(this.#collection.getRecord(recipeId))
  }

  async #addRecipe({ recipe, photoBase64, yieldNotice }) {
    const { id: recipeId, title, baseServings } = recipe
    let photoPath = null
    try {
      // Image decoders go by the content, so the media type also serves for PNG and WebP.
      if (photoBase64) photoPath = await this.#photoStore.savePhoto(`data:image/jpeg;base64,${photoBase64}`)
    } catch {
      this.summary.photoFailures.push({ recipeId, title })
    }
    if (yieldNotice) this.summary.yieldNotices.push({ recipeId, title, baseServings, yieldNotice })

    this.#pendingRecipesById.set(recipeId, { ...recipe, photoPath })
    if (this.#pendingRecipesById.size >= this.#batchSize) this.#storePendingRecipes()
  }

  #storePendingRecipes() {
    if (this.#isDiscarded) return
    runInAction(() => this.#pendingRecipesById.forEach(recipe => this.#collection.putRecord(recipe)))
    this.summary.importedCount += this.#pendingRecipesById.size
    this.#pendingRecipesById.clear()
    this.#batchSize = Math.max(MIN_BATCH_SIZE, this.#collection.records.length * BATCH_SHARE_OF_COLLECTION)
  }
}
