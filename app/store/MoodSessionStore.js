import { action, computed, makeObservable, observable, runInAction } from 'mobx'
import { rankRecipes } from '../../domain/ranking.js'
import { isSensitiveNote } from '../../domain/sensitiveNote.js'
import { getRecentlyRejectedTitles, isKeptRecipe, isPastRetention } from '../../domain/suggestions.js'
import { createTimestamp, sortByNewest } from '../../domain/time.js'
import { fetchSuggestions } from '../api/fetchSuggestions.js'

/** Creates MoodSessions and requests their recipes. `DeckStore` presents the current session as cards. */
export class MoodSessionStore {
  /** The `BackendError` code of the last failed request, or `null`. */
  failureCode = null

  #database
  #services
  #preferencesStore
  #recipeStore
  #pantryStore
  #moodPickerStore
  #abortController = null

  constructor({ database, services, preferencesStore, recipeStore, pantryStore, moodPickerStore }) {
    this.#database = database
    this.#services = services
    this.#preferencesStore = preferencesStore
    this.#recipeStore = recipeStore
    this.#pantryStore = pantryStore
    this.#moodPickerStore = moodPickerStore
    makeObservable(this, {
      failureCode: observable,
      session: computed,
      recipes: computed,
      likedRecipes: computed,
      sassLevel: computed,
      startSession: action,
      requestRecipes: action,
      cancelRequest: action,
    })
  }

  /** The newest MoodSession, or `undefined`. */
  get session() {
    return sortByNewest(this.#database.moodSessions.records, 'createdAt')[0]
  }

  /** The recipes of `session`, in deck order. */
  get recipes() {
    return (this.session?.recipeIds ?? []).map(recipeId => this.#database.recipes.getRecord(recipeId))
  }

  get likedRecipes() {
    return this.recipes.filter(isKeptRecipe)
  }

  /** The sass setting, or 'off' while the note of `session`, or the one on Mood Picker, is sensitive. */
  get sassLevel() {
    return this.#moodPickerStore.isNoteSensitive ? 'off' : this.#getSessionSassLevel(this.session)
  }

  /** Like `sassLevel`, and also 'off' for a recipe that came from an earlier session with a sensitive note. */
  getRecipeSassLevel(recipe) {
    if (this.sassLevel === 'off') return 'off'
    return this.#getSessionSassLevel(this.#database.moodSessions.getRecord(recipe.sessionId))
  }

  /** Returns the recipe's teaser, or an empty string if it was written to tease and sass is now off. */
  getTeaser(recipe) {
    const isTeasing = recipe.source === 'ai' && recipe.teaserSass !== 'off'
    return isTeasing && this.getRecipeSassLevel(recipe) === 'off' ? '' : recipe.teaser
  }

  /** The second argument of `rankRecipes` for `session`. */
  get rankingContext() {
    const { mood, usePantry } = this.session
    return {
      recipeHistory: this.#database.recipes.records,
      mood,
      pantryNames: usePantry ? this.#pantryStore.names : [],
    }
  }

  /** Does nothing while a request with the same choices is running, so that a double tap makes one request. */
  async startSession({ mood, intensity, note, usePantry }) {
    const choices = { mood, intensity, note: note.trim(), usePantry }
    const hasSameChoices = Object.entries(choices).every(([name, value]) => this.session?.[name] === value)
    if (this.#abortController && hasSameChoices) return

    this.cancelRequest()
    this.#database.moodSessions.saveRecord({
      ...choices,
      id: this.#services.createId(),
      status: 'requesting',
      recipeIds: [],
      seenTitles: [],
      exclusions: [],
      isSupportCardDismissed: false,
      createdAt: this.#createSessionTimestamp(),
    })
    await this.requestRecipes()
  }

  /** Adds a deck to `session`: its first, a new attempt after a failure, or "More like these". */
  async requestRecipes() {
    if (this.#abortController) return
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    this.failureCode = null
    this.updateSession({ status: 'requesting' })

    const request = this.#buildRequest()
    const savedTitles = this.#recipeStore.savedRecipes.map(recipe => recipe.title)
    const result = await fetchSuggestions(this.#services.backendClient, request, { signal, savedTitles })
    if (signal.aborted) return
    this.#abortController = null
    runInAction(() => this.#storeSuggestions(result, request.sass))
  }

  /** Aborts the running request. A session that has no cards yet is deleted. */
  cancelRequest() {
    if (!this.#abortController) return
    this.#abortController.abort()
    this.#abortController = null
    if (this.session.recipeIds.length > 0) this.updateSession({ status: 'ready' })
    else this.#database.moodSessions.deleteRecord(this.session.id)
  }

  updateSession(changes) {
    this.#database.moodSessions.updateRecord(this.session.id, changes)
  }

  handleLaunch() {
    const { moodSessions } = this.#database
    for (const session of moodSessions.records) {
      if (isPastRetention(session.updatedAt, Date.now())) moodSessions.deleteRecord(session.id)
      else if (session.status === 'requesting') moodSessions.updateRecord(session.id, { status: 'failed' })
    }
  }

  repairReferences() {
    const { moodSessions, recipes } = this.#database
    for (const session of moodSessions.records) {
      const recipeIds = session.recipeIds.filter(recipeId => recipes.getRecord(recipeId))
      if (recipeIds.length < session.recipeIds.length) moodSessions.putRecord({ ...session, recipeIds })
    }
  }

  handleErase() {
    this.cancelRequest()
  }

  /** Sorts after the current session even if the device clock was set back. */
  #createSessionTimestamp() {
    const earliestTime = this.session ? Date.parse(this.session.createdAt) + 1 : 0
    return new Date(Math.max(Date.now(), earliestTime)).toISOString()
  }

  #getSessionSassLevel(session) {
    return session && isSensitiveNote(session.note) ? 'off' : this.#preferencesStore.preferences.sass
  }

  #buildRequest() {
    const { mood, intensity, note, seenTitles } = this.session
    const { diets, allergies, skill } = this.#preferencesStore.preferences
    const { recipeHistory, pantryNames } = this.rankingContext
    return {
      mood,
      intensity,
      note,
      diets,
      allergies,
      skill,
      sass: this.sassLevel,
      pantryNames,
      avoidTitles: [...new Set([...seenTitles, ...getRecentlyRejectedTitles(recipeHistory, Date.now())])],
      likedTitles: this.likedRecipes.map(recipe => recipe.title).reverse(),
      measurementSystem: this.#preferencesStore.requestMeasurementSystem,
    }
  }

  #storeSuggestions({ recipes, exclusions, failureCode }, teaserSass) {
    const { session } = this
    const createdAt = createTimestamp()
    const rankedRecipes = rankRecipes(recipes, this.rankingContext).map(recipe =>
      this.#database.recipes.saveRecord({
        ...recipe,
        id: this.#services.createId(),
        sessionId: session.id,
        status: 'suggested',
        teaserSass,
        createdAt,
      }),
    )
    const receivedTitles = [...recipes, ...exclusions].map(({ title }) => title)
    this.failureCode = failureCode
    this.updateSession({
      status: recipes.length > 0 ? 'ready' : 'failed',
      recipeIds: [...session.recipeIds, ...rankedRecipes.map(recipe => recipe.id)],
      seenTitles: [...receivedTitles, ...session.seenTitles],
      exclusions: [...session.exclusions, ...exclusions],
    })
  }
}
